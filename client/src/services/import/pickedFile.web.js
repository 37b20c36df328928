export const openPickedFile = ({ file, uri }) => ({
  size: file.size,
  bytes: async () => new Uint8Array(await file.arrayBuffer()),
  release: () => URL.revokeObjectURL(uri),
});
