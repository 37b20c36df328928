import { Directory, File, FileMode, Paths } from 'expo-file-system';

// Not the cache, which the phone may empty before a trip. native/withPacksOutOfBackups.js names it too.
const folder = () => new Directory(Paths.document, 'packs');
const fileNamed = (name) => new File(folder(), name);

/** Each file's `{name, size}`. */
export async function listFiles() {
  const files = folder().exists ? folder().list() : [];
  return files.map(({ name, size }) => ({ name, size }));
}

export async function writeAt(name, offset, bytes) {
  const file = fileNamed(name);
  if (!file.exists) file.create({ intermediates: true });
  // On a full iPhone a handle throws, where File.write's append raises a native exception.
  const handle = file.open(FileMode.WriteOnly);
  try {
    handle.offset = offset;
    handle.writeBytes(bytes);
  } finally {
    handle.close();
  }
}

export async function removeFile(name) {
  const file = fileNamed(name);
  if (file.exists) file.delete();
}

export async function renameFile(name, newName) {
  await removeFile(newName);
  fileNamed(name).rename(newName);
}

/** `{name, size, read(offset, length), close()}`, where reading is synchronous. */
export async function openFile(name) {
  const handle = fileNamed(name).open(FileMode.ReadOnly);
  function read(offset, length) {
    handle.offset = offset;
    return handle.readBytes(length);
  }
  return { name, size: handle.size, read, close: () => handle.close() };
}

export const freeBytes = async () => Paths.availableDiskSpace ?? Infinity;
