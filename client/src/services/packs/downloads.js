import { STATE_CODES } from '@land-locator/plss';
import { listFiles, removeFile } from '../../storage/packFiles';
import { accessStatus } from '../../stores/accessStore';
import {
  downloadedStates,
  updatePack,
  usePackNotesStore,
  usePacksStore,
} from '../../stores/packsStore';
import { ApiError, isUnanswered } from '../apiError';
import { currentSession } from '../auth/session';
import { reportError } from '../crashReports';
import { checkCatalog } from './catalog';
import { discard, loadShelf } from './shelf';
import { transferPack } from './transfer';

/** A weak signal can come back without any event. */
const RETRY_MS = 15_000;
/** These end a download. After any other problem it waits, and goes on by itself. */
const FINAL_PROBLEMS = ['full', 'damaged', 'newer', 'unlisted'];

let running = null;
let retryTimer;

const wantedStates = () => usePackNotesStore.getState().wanted;
const forget = (state) =>
  usePackNotesStore.save({ wanted: wantedStates().filter((other) => other !== state) });
const mayDownload = () => Boolean(currentSession()) && accessStatus() !== 'ended';

function problemOf(error) {
  if (FINAL_PROBLEMS.includes(error.code)) return error.code;
  if (!(error instanceof ApiError)) {
    reportError(error);
    return 'unsaved';
  }
  return isUnanswered(error) ? 'offline' : 'server';
}

async function attempt(state, signal) {
  let problem;
  try {
    await transferPack(state, signal);
  } catch (error) {
    if (signal.aborted) return;
    problem = problemOf(error);
  } finally {
    updatePack(state, { phase: undefined, problem });
  }
  if (problem === 'offline' || problem === 'server') {
    clearTimeout(retryTimer);
    retryTimer = setTimeout(resumeDownloads, RETRY_MS);
    return;
  }
  await Promise.all([forget(state), discard(state, 'part').catch(reportError)]);
}

/** One state at a time, so that a weak signal finishes one rather than none. */
function startNext() {
  const state = wantedStates().find((wanted) => !usePacksStore.getState()[wanted].problem);
  if (running || !state || !mayDownload()) return;
  const controller = new AbortController();
  const ended = attempt(state, controller.signal).then(() => {
    running = null;
    startNext();
  });
  running = { state, controller, ended };
}

function resumeDownloads() {
  clearTimeout(retryTimer);
  for (const state of wantedStates()) updatePack(state, { problem: undefined });
  startNext();
}

/** Downloads or updates a state now, or as soon as there is a signal. */
export async function downloadPack(state) {
  await loadShelf();
  usePackNotesStore.save({ wanted: [...new Set([...wantedStates(), state])] });
  resumeDownloads();
}

/** Drops what has arrived. A pack that was being updated stays in use. */
export async function cancelDownload(state) {
  if (wantedStates().includes(state)) forget(state);
  if (running?.state === state) {
    running.controller.abort();
    await running.ended;
  }
  if (wantedStates().includes(state)) return;
  updatePack(state, { problem: undefined });
  await discard(state, 'part');
}

export async function removePack(state) {
  await cancelDownload(state);
  await discard(state, 'pack');
}

export async function removeAllPacks() {
  await loadShelf();
  // Which states someone searched in is their data too.
  await usePackNotesStore.save({ wanted: [], offered: [] });
  await Promise.all(STATE_CODES.map(removePack));
  // A pack of a newer format is set aside, and no longer listed.
  for (const { name } of await listFiles()) await removeFile(name);
}

/** For launch, foreground and reconnection. With nothing downloaded it asks the server nothing. */
export async function catchUpPacks() {
  await loadShelf();
  if (!mayDownload()) return;
  resumeDownloads();
  if (downloadedStates().length > 0) checkCatalog();
}

/** Resolves to true the first time that a state which is not downloaded is asked about. */
export async function claimOffer(state) {
  await loadShelf();
  const { offered } = usePackNotesStore.getState();
  if (offered.includes(state) || downloadedStates().includes(state)) return false;
  usePackNotesStore.save({ offered: [...offered, state] });
  return true;
}
