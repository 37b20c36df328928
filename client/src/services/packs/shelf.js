// The files are the record of what is downloaded, so that a kill cannot leave the two at odds.
import { STATE_CODES } from '@land-locator/plss';
import { listFiles, removeFile, renameFile } from '../../storage/packFiles';
import { listedIn, updatePack, usePackNotesStore, usePacksStore } from '../../stores/packsStore';
import { reportError } from '../crashReports';

const FILE_NAME = /^([A-Z]{2})-(\w+)\.(pack|part)$/;

/** `kind` is 'pack', or 'part' until the file is whole and checked. */
export const fileNameOf = (state, version, kind) => `${state}-${version}.${kind}`;

// Loaded on first use, so that launch does not wait for it. import() would be fetched on the web.
export const locatorCode = () => require('@land-locator/locator');

export async function discard(state, kind) {
  const file = usePacksStore.getState()[state][kind];
  if (!file) return;
  await removeFile(file.name);
  updatePack(state, { [kind]: undefined });
}

/** Puts a state's checked download in use. The old pack goes only once the new one is in place. */
export async function shelve(state) {
  const { part, pack: old } = usePacksStore.getState()[state];
  const name = fileNameOf(state, part.version, 'pack');
  await renameFile(part.name, name);
  updatePack(state, { pack: { ...part, name }, part: undefined });
  if (old && old.name !== name) await removeFile(old.name);
}

async function readShelf() {
  const [files] = await Promise.all([listFiles(), usePackNotesStore.load()]);
  const { catalog, wanted } = usePackNotesStore.getState();
  for (const { name, size } of files) {
    const [, state, version, kind] = FILE_NAME.exec(name) ?? [];
    if (!STATE_CODES.includes(state)) continue;
    // A kill can leave two packs in the middle of an update, or a part that was being cancelled.
    const hasOther = usePacksStore.getState()[state][kind];
    const isOlder = hasOther && version !== listedIn(catalog, state)?.version;
    if (isOlder || (kind === 'part' && !wanted.includes(state))) {
      await removeFile(name);
    } else {
      await discard(state, kind);
      updatePack(state, { [kind]: { name, version, size } });
    }
  }
}

let loading = null;

/** Fills the stores, once. If the files cannot be read, the app goes on as if it had none. */
export function loadShelf() {
  loading ??= readShelf().catch((error) => {
    reportError(error);
    for (const state of STATE_CODES) updatePack(state, { pack: undefined, part: undefined });
    loading = null;
  });
  return loading;
}
