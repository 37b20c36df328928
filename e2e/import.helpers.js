import { readFile } from 'node:fs/promises';
import { button, openTab } from './support/accounts.js';

/** Three taps, and the choice of the file. Ends on the preview. */
export async function openTable(page, name, buffer) {
  await openTab(page, 'Favourites');
  await button(page, 'Import').click();
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (await choosing).setFiles({ name, mimeType: '', buffer: Buffer.from(buffer) });
}

export async function exportAs(page, format) {
  const downloading = page.waitForEvent('download');
  await button(page, 'Export').click();
  await button(page, format).click();
  const download = await downloading;
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}
