import { TABLE_LIMITS, tooLarge } from '@land-locator/locator/src/table/limits';
import { invalidQuery } from '@land-locator/plss';
import { getStringAsync } from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';
import { openPickedFile } from './pickedFile';

// A source is `{name, input}`, where the input is a file's bytes or pasted text.

/** Null if the user cancels. Any file may be picked, since phones label CSV files in many ways. */
export async function chooseFile() {
  const { assets } = await getDocumentAsync({ base64: false });
  if (!assets?.[0]) return null;
  const file = openPickedFile(assets[0]);
  try {
    if (file.size > TABLE_LIMITS.bytes) throw tooLarge();
    return { name: assets[0].name.replace(/\.\w+$/, ''), input: await file.bytes() };
  } finally {
    file.release();
  }
}

// Trimming would shift the cells of a first row that starts with an empty one.
export async function pasteCells() {
  const input = await getStringAsync().catch(() => '');
  if (input.trim()) return { name: 'Pasted places', input };
  throw invalidQuery('Nothing to paste. Copy the cells, and allow pasting if asked.');
}
