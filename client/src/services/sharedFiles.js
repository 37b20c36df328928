import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const sharedFolder = () => new Directory(Paths.cache, 'exports');

/** The file stays afterwards, because the receiving app may read it later. */
export async function shareFile({ name, text, mimeType, uti }) {
  const file = new File(sharedFolder(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType, UTI: uti });
}

export async function removeSharedFiles() {
  const folder = sharedFolder();
  if (folder.exists) folder.delete();
}
