import { STATES } from '@land-locator/plss';
import { openFile } from '../../storage/packFiles';
import {
  downloadedStates,
  updatePack,
  usePackNotesStore,
  usePacksStore,
} from '../../stores/packsStore';
import { showToast } from '../../stores/toastStore';
import { ApiError } from '../apiError';
import { reportError } from '../crashReports';
import { discard, locatorCode } from './shelf';

const UNFIT_WORDS = {
  damaged: (name) => `The download of ${name} is damaged. Download it again in Settings.`,
  newer: (name) => `Update the app to use the download of ${name}.`,
};

/** The locators in use, by their packs' names. Each is a promise of `{locator, files}`. */
const opened = new Map();

const fileNameOf = (state) => usePacksStore.getState()[state].pack.name;
const nameOfGroup = (states) => states.map(fileNameOf).join();

/** The downloaded states, in groups whose packs were cut from the same data, the latest first. */
function groups() {
  const { editions, catalog } = usePackNotesStore.getState();
  const byEdition = new Map([[editions[catalog?.[0]?.version], []]]);
  for (const state of downloadedStates()) {
    const { version } = usePacksStore.getState()[state].pack;
    const edition = editions[version] ?? version;
    byEdition.set(edition, [...(byEdition.get(edition) ?? []), state]);
  }
  return [...byEdition.values()].filter((states) => states.length > 0);
}

const closeAll = (files) => files.forEach((file) => file.close());

async function open(names) {
  const { openPack, createPackLocator } = locatorCode();
  const files = [];
  try {
    for (const name of names) files.push(await openFile(name));
    return { files, locator: createPackLocator(files.map(openPack)) };
  } catch (error) {
    closeAll(files);
    throw error;
  }
}

function close(name) {
  opened.get(name)?.then(
    ({ files }) => closeAll(files),
    () => {},
  );
  opened.delete(name);
}

// A removed file keeps its space on the phone until it is closed.
function closeUnused() {
  const inUse = groups().map(nameOfGroup);
  for (const name of opened.keys()) if (!inUse.includes(name)) close(name);
}
usePacksStore.subscribe(closeUnused);

/** A damaged pack is deleted. A newer one is kept, for when the app is updated. */
async function setAside({ pack: name, code }) {
  const state = downloadedStates().find((held) => fileNameOf(held) === name);
  if (!state) return;
  const removal = code === 'damaged' && discard(state, 'pack').catch(reportError);
  updatePack(state, { pack: undefined, problem: code });
  showToast(UNFIT_WORDS[code](STATES[state].name));
  await removal;
}

// As over HTTP: nothing undefined, and nothing shared with the locator.
const asSent = (value) => JSON.parse(JSON.stringify(value));

async function askGroup(states, question) {
  const name = nameOfGroup(states);
  if (!opened.has(name)) opened.set(name, open(states.map(fileNameOf)));
  try {
    const { locator } = await opened.get(name);
    return { states, reply: asSent(question(locator)) };
  } catch (error) {
    if (error.name === 'BeyondPacks') return { missingState: error.state };
    if (error.name === 'LocatorError') {
      const { code, ...details } = asSent(error).error;
      return { states, refusal: new ApiError(code, details) };
    }
    close(name);
    if (error.name === 'UnfitPack') return { unfit: error };
    reportError(error);
    return {};
  }
}

/**
 * Puts `question(locator)` to the packs, and resolves to the `reply` or `refusal` of those of
 * `states`. Where no packs can say, it has neither, and `missingState` if one is known.
 */
export async function askPacks(question) {
  let missingState = null;
  for (let index = 0; index < groups().length; index += 1) {
    const outcome = await askGroup(groups()[index], question);
    if (outcome.states) return outcome;
    if (outcome.unfit) return setAside(outcome.unfit).then(() => askPacks(question));
    missingState ??= outcome.missingState;
  }
  return { missingState };
}
