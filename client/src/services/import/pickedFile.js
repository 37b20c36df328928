import { File } from 'expo-file-system';

/** The picker's copy is removed, since it is the user's data and sign-out would not find it. */
export const openPickedFile = ({ uri }) => {
  const file = new File(uri);
  return { size: file.size, bytes: () => file.bytes(), release: () => file.delete() };
};
