import { keysUnder, readUnder, removeUnder, writeEntries } from './keyValue';

// An entry stays here until the phone has it, so a failed write is tried again with the next.
const unwritten = new Map();
const writeListeners = [];
let lastTask = Promise.resolve();

/** Tells `listener`, after each write, whether the phone has everything. */
export const onWrite = (listener) => void writeListeners.push(listener);

function inTurn(task) {
  const outcome = lastTask.then(task);
  lastTask = outcome.catch(() => {});
  return outcome;
}

async function writeUnwritten() {
  const entries = [...unwritten];
  try {
    if (entries.length > 0) await writeEntries(entries);
  } catch {
    return false;
  }
  for (const [key, text] of entries) {
    if (unwritten.get(key) === text) unwritten.delete(key);
  }
  return true;
}

/** Resolves to whether these entries, and all before them, are now on the phone. */
export function write(entries = []) {
  for (const [key, text] of entries) unwritten.set(key, text);
  return inTurn(async () => {
    const written = await writeUnwritten();
    for (const listener of writeListeners) listener(written);
    return written;
  });
}

const unwrittenUnder = (prefix) => [...unwritten].filter(([key]) => key.startsWith(prefix));

export const read = (prefix) =>
  inTurn(async () => new Map([...(await readUnder(prefix)), ...unwrittenUnder(prefix)]));

export const listKeys = (prefix) => inTurn(() => keysUnder(prefix));

export const erase = (prefix) =>
  inTurn(() => {
    for (const [key] of unwrittenUnder(prefix)) unwritten.delete(key);
    return removeUnder(prefix);
  });
