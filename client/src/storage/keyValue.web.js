import { openDB } from 'idb';

// AsyncStorage is localStorage on the web, whose 5 MB would hold about a thousand favourites.
const TABLE = 'entries';

async function inTransaction(mode, work) {
  const database = await openDB('land-locator', 1, {
    upgrade: (created) => created.createObjectStore(TABLE),
  });
  try {
    const transaction = database.transaction(TABLE, mode);
    const [answers] = await Promise.all([Promise.all(work(transaction.store)), transaction.done]);
    return answers;
  } finally {
    database.close();
  }
}

const under = (prefix) => IDBKeyRange.bound(prefix, `${prefix}\uffff`);

export const keysUnder = async (prefix) =>
  (await inTransaction('readonly', (table) => [table.getAllKeys(under(prefix))]))[0];

export async function readUnder(prefix) {
  const [keys, values] = await inTransaction('readonly', (table) => [
    table.getAllKeys(under(prefix)),
    table.getAll(under(prefix)),
  ]);
  return keys.map((key, index) => [key, values[index]]);
}

export const writeEntries = (entries) =>
  inTransaction('readwrite', (table) => entries.map(([key, value]) => table.put(value, key)));

export const removeUnder = (prefix) =>
  inTransaction('readwrite', (table) => [table.delete(under(prefix))]);
