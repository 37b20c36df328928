import * as Clipboard from 'expo-clipboard';
import { showToast } from '../stores/toastStore';

/** Resolves to whether it worked, having told the user if not. */
export async function copyText(text, name) {
  const copied = await Clipboard.setStringAsync(text).catch(() => false);
  if (!copied) showToast(`${name} could not be copied`);
  return copied;
}

/** Hands the clipboard's text to `onText`, or says that there is none. */
export async function pasteText(onText) {
  const text = await Clipboard.getStringAsync().catch(() => '');
  if (text?.trim()) onText(text.trim());
  else showToast('Nothing to paste. Copy some text, and allow pasting if asked.');
}
