const DOWNLOAD_START_MS = 60_000;

export async function shareFile({ name, text, mimeType }) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
}

// A download is the user's own file, out of the app's reach.
export const removeSharedFiles = async () => {};
