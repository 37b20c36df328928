import { phone } from '../__tests__/support/phone';

/** Like the real one, it copies the chosen file into the cache. `next` is `{name, bytes}`, or null. */
export const picker = { next: null };

export const getDocumentAsync = jest.fn(async () => {
  if (!picker.next) return { canceled: true, assets: null };
  const { name, bytes } = picker.next;
  const uri = `file:///cache/DocumentPicker/${name}`;
  phone.files.set(uri, bytes);
  return { canceled: false, assets: [{ name, uri, size: bytes.length }] };
});
