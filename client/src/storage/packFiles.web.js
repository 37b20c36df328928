import { openDB } from 'idb';

// A file is `{name, id, size}` in one table, and its pieces by `[id, offset]` in another.
const TABLES = ['files', 'pieces'];

async function inTransaction(mode, work) {
  const database = await openDB('land-locator-packs', 1, {
    upgrade(created) {
      created.createObjectStore('files', { keyPath: 'name' });
      created.createObjectStore('pieces');
    },
  });
  try {
    const transaction = database.transaction(TABLES, mode);
    const tables = TABLES.map((table) => transaction.objectStore(table));
    const [outcome] = await Promise.all([work(...tables), transaction.done]);
    return outcome;
  } finally {
    database.close();
  }
}

const piecesOf = ({ id }) => IDBKeyRange.bound([id, 0], [id, Infinity]);

async function remove(name, files, pieces) {
  const file = await files.get(name);
  if (file) await Promise.all([files.delete(name), pieces.delete(piecesOf(file))]);
}

export const listFiles = () => inTransaction('readonly', (files) => files.getAll());

export const writeAt = (name, offset, bytes) =>
  inTransaction('readwrite', async (files, pieces) => {
    const { id = crypto.randomUUID() } = (await files.get(name)) ?? {};
    await pieces.put({ offset, bytes }, [id, offset]);
    await files.put({ name, id, size: offset + bytes.length });
  });

export const removeFile = (name) =>
  inTransaction('readwrite', (files, pieces) => remove(name, files, pieces));

export const renameFile = (name, newName) =>
  inTransaction('readwrite', async (files, pieces) => {
    await remove(newName, files, pieces);
    await files.put({ ...(await files.get(name)), name: newName });
    await files.delete(name);
  });

// IndexedDB cannot be read synchronously, so an open file is held in memory.
export const openFile = (name) =>
  inTransaction('readonly', async (files, pieces) => {
    const file = await files.get(name);
    const whole = new Uint8Array(file.size);
    for (const { offset, bytes } of await pieces.getAll(piecesOf(file))) whole.set(bytes, offset);
    const read = (offset, length) => whole.subarray(offset, offset + length);
    return { name, size: file.size, read, close() {} };
  });

export async function freeBytes() {
  const { quota = Infinity, usage = 0 } = (await navigator.storage?.estimate()) ?? {};
  return quota - usage;
}
