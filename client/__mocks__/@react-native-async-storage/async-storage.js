import { phone } from '../../__tests__/support/phone';

// Android reads a row through a cursor window of 2 MB.
const ROW_BYTES = 2 * 1024 * 1024;

export default {
  getAllKeys: async () => [...phone.storage.keys()],
  async multiGet(keys) {
    if (phone.readsFail) throw new Error('Database Error');
    const entries = keys.map((key) => [key, phone.storage.get(key) ?? null]);
    if (entries.some(([, text]) => Buffer.byteLength(text ?? '') > ROW_BYTES)) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return entries;
  },
  async multiSet(entries) {
    if (phone.writesFail) throw new Error('database or disk is full');
    for (const [key, text] of entries) phone.storage.set(key, text);
  },
  multiRemove: async (keys) => keys.forEach((key) => phone.storage.delete(key)),
};
