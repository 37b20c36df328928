import BottomSheet from '@gorhom/bottom-sheet';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { gps } from 'expo-location';
import { useSettingsStore } from '../../src/stores/settingsStore';
import { ok } from './fakeReplies';
import { press, settle } from './renderApp';

/** The requests that a search makes, as against those that fill in its Result. */
export const SEARCH = /\/lookup\/(?!neighbors)/;

/** The form's button, which comes before the tab of the same name. */
export const searchButton = () => screen.getAllByLabelText('Search')[0];

/** A text field, as against the mode of the same name. */
export const field = (label) => screen.getAllByLabelText(label).at(-1);

export async function type(label, text) {
  fireEvent.changeText(field(label), text);
  await settle();
}

export async function pressSearch() {
  fireEvent.press(searchButton());
  await settle();
}

export async function searchText(text) {
  await press('MTRS');
  await type('Land description', text);
  await pressSearch();
}

/** Opens Result on exactly this LandResult. */
export function openResult(server, result) {
  server.onNext(SEARCH, () => ok({ tracts: [result] }));
  return searchText('6 12S 5W 14');
}

export async function choose(field, option) {
  await press(new RegExp(`^${field}:`));
  fireEvent.press(screen.getByRole('radio', { name: option }));
  await settle();
}

export async function pullSheetUp() {
  act(() => screen.UNSAFE_getAllByType(BottomSheet).at(-1).props.animatedIndex.set(1));
  await settle();
}

export async function moveTo({ lat, lon }, { accuracy = 5, ageMs = 0 } = {}) {
  const coords = { latitude: lat, longitude: lon, accuracy };
  act(() => gps.watchers.forEach((watcher) => watcher({ coords, timestamp: Date.now() - ageMs })));
  await settle();
}

export const changeSettings = (patch) => act(() => void useSettingsStore.getState().update(patch));

export const lookupsOf = (server) => server.requests.filter(({ line }) => SEARCH.test(line));

/** Holds the next lookup's reply until the returned function is called. */
export function holdNextLookup(server) {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  server.onNext(SEARCH, (answer) => held.then(answer));
  return () => {
    release();
    return settle();
  };
}

export async function searchPoint({ lat, lon }) {
  await press('Lat/Long');
  await type('Latitude', String(lat));
  await type('Longitude', String(lon));
  await pressSearch();
}

/** The first stop of the sheet that is in view. */
export const summary = () => within(screen.getByTestId('summary'));
