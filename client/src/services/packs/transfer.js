import { freeBytes, openFile, writeAt } from '../../storage/packFiles';
import { listedIn, updatePack, usePacksStore } from '../../stores/packsStore';
import { api, ApiError } from '../api';
import { refreshCatalog } from './catalog';
import { discard, fileNameOf, locatorCode, shelve } from './shelf';

// A cut loses the piece under way, so pieces start small and grow only while they arrive quickly.
const PIECE_BYTES = { least: 32 * 1024, most: 2 * 1024 * 1024 };
const QUICK_PIECE_MS = 2000;
const PIECE_TIMEOUT_MS = 60_000;
/** Packs leave this much free, so that favourites can always be saved. */
const RESERVE_BYTES = 100e6;
const CHECK_SLICE_MS = 12;

const failure = (code) => Object.assign(new Error(`The download stopped: ${code}`), { code });

const nextLength = (length, tookMs) =>
  tookMs < QUICK_PIECE_MS
    ? Math.min(2 * length, PIECE_BYTES.most)
    : Math.max(length / 2, PIECE_BYTES.least);

async function fetchPiece({ state, version }, offset, length, signal) {
  const { status, data } = await api.get(`/packs/${state}`, {
    signal,
    timeout: PIECE_TIMEOUT_MS,
    responseType: 'arraybuffer',
    // With If-Range, a changed pack would arrive whole, in memory.
    headers: { Range: `bytes=${offset}-${offset + length - 1}`, 'If-Match': `"${version}"` },
  });
  // A Wi-Fi portal answers every request with its own page.
  if (status !== 206 || data.byteLength !== length) throw new ApiError('offline');
  return new Uint8Array(data);
}

async function fetchRest(listed, signal) {
  const { state, version, bytes } = listed;
  if (usePacksStore.getState()[state].part?.version !== version) await discard(state, 'part');
  const name = fileNameOf(state, version, 'part');
  let size = usePacksStore.getState()[state].part?.size ?? 0;
  updatePack(state, { part: { name, version, size } });
  for (let length = PIECE_BYTES.least; size < bytes;) {
    if ((await freeBytes()) < bytes - size + RESERVE_BYTES) throw failure('full');
    const askedAt = Date.now();
    const piece = await fetchPiece(listed, size, Math.min(length, bytes - size), signal);
    length = nextLength(length, Date.now() - askedAt);
    if (size === 0) locatorCode().readPackHeader(piece, name);
    await writeAt(name, size, piece).catch(() => Promise.reject(failure('full')));
    size += piece.length;
    updatePack(state, { part: { name, version, size } });
  }
  return name;
}

/** Reads the whole file, in slices that leave the screen responsive. */
async function checkWhole(name, state, signal) {
  const file = await openFile(name);
  try {
    const pack = locatorCode().openPack(file);
    if (pack.state !== state) throw failure('damaged');
    let pauseAt = Date.now() + CHECK_SLICE_MS;
    for (const _done of pack.tables.checkBlocks()) {
      if (Date.now() < pauseAt) continue;
      await new Promise((resolve) => setTimeout(resolve));
      if (signal.aborted) break;
      pauseAt = Date.now() + CHECK_SLICE_MS;
    }
  } finally {
    file.close();
  }
  if (signal.aborted) throw new ApiError('cancelled');
}

/** Brings a state's current pack onto the phone, going on from whatever has already arrived. */
export async function transferPack(state, signal) {
  updatePack(state, { phase: 'downloading' });
  const listed = listedIn(await refreshCatalog(signal), state);
  if (!listed) throw failure('unlisted');
  if (usePacksStore.getState()[state].pack?.version === listed.version) return;
  const name = await fetchRest(listed, signal);
  updatePack(state, { phase: 'checking' });
  await checkWhole(name, state, signal);
  await shelve(state);
}
