import { createWorld, HOUR } from '../support/devices';
import { gridLocator } from '../support/fakeLookups';
import { ok } from '../support/fakeReplies';
import { ID, saveNote } from '../support/favoriteEdits';

const SHIFT = 0.009;

let world;
let phone;

beforeEach(async () => {
  world = createWorld();
  world.server.sections = [];
  phone = await world.addDevice();
});

const found = (text) => gridLocator().locateAll(text, { state: 'KS' }).tracts[0];
const atPoint = (lat, lon) => gridLocator().locatePoint({ lat, lon, divisions: true });

/** The result as a rougher grid gave it, a kilometer to the south. */
function rough(result, { pointMoves = false } = {}) {
  const { point } = result;
  return {
    ...result,
    divisions: undefined,
    centerLat: result.centerLat - SHIFT,
    accuracyM: 5000,
    point: pointMoves ? { ...point, lat: point.lat - SHIFT } : point,
  };
}

const save = (result) => phone.run((app) => app.saveFavorite({ id: ID, result, note: 'Gate' }));
const batches = () => world.server.requests.filter(({ line }) => line === 'POST /lookup/batch');

async function catchUp(version = 'one') {
  world.server.onNext(/GET \/packs/, () => ok({ packs: [{ state: 'KS', version, bytes: 1 }] }));
  await phone.run((app) => app.catchUpFavorites());
}

test('a favourite takes a better position, says so, and is not edited by that', async () => {
  const forty = found('6 12S 5W 14 NENE');
  await save(rough(forty));
  const { updatedAt } = phone.get(ID);
  const tablet = await world.addDevice();
  tablet.offline = true;
  world.pass(HOUR);
  await saveNote(tablet, 'New lock');
  world.pass(HOUR);

  await catchUp();
  expect(phone.get(ID)).toMatchObject({ note: 'Gate', updatedAt, syncState: 'synced' });
  expect(phone.get(ID).history.moved).toEqual({ meters: 1001 });

  tablet.offline = false;
  await tablet.sync();
  expect(tablet.get(ID)).toMatchObject({
    note: 'New lock',
    result: { centerLat: forty.centerLat },
  });
  await tablet.run((app) => app.acknowledgeMove(ID));
  await phone.sync();
  expect(phone.get(ID).history.moved).toBeUndefined();
});

test('a better position does not bring back a favourite that was deleted elsewhere', async () => {
  await save(rough(found('6 12S 5W 14')));
  const tablet = await world.addDevice();
  tablet.offline = true;
  await tablet.run((app) => app.deleteWithUndo({ id: ID }));
  world.pass(HOUR);
  await catchUp();
  tablet.offline = false;
  await tablet.sync();
  expect(world.saved()).toEqual([]);
});

test('a saved point keeps its point, in the land that really holds it', async () => {
  const point = { lat: 39.0145, lon: -97.8378 };
  const { forty } = atPoint(point.lat, point.lon).divisions;
  const wrong = { ...found('6 12S 5W 22 SWSW'), point };
  await save(rough(wrong));
  await catchUp();
  expect(phone.get(ID).result).toMatchObject({ mtrs: forty.mtrs, point });
  expect(phone.get(ID).history.moved).toEqual({ meters: 0, from: wrong.mtrs });
});

const firstReleaseLot = () => ({
  ...found('6 12S 5W 2'),
  extent: undefined,
  notices: ['Lot 1 is not in the survey data; showing the section'],
});

test.each([
  ['6 12S 5W 14 330FNL 660FEL', (result) => rough(result, { pointMoves: true })],
  ['6 12S 5W 2 L1', rough],
  ['6 12S 5W 2 L1', firstReleaseLot],
  ['the north 40 acres of the NE/4 of 14-12S-5W', rough],
])('%s is still recognised as saved, before and after it moves', async (text, asSaved) => {
  const result = found(text);
  const starAgain = () => phone.run((app) => app.saveFavorite({ result }));
  await save(asSaved(result));
  await starAgain();
  await catchUp();
  await starAgain();
  expect(phone.live()).toMatchObject([{ note: 'Gate', result: { centerLat: result.centerLat } }]);
  expect(phone.get(ID).result.point).toEqual(result.point);
});

test('many are checked a hundred at a time, once for each survey, going on after a failure', async () => {
  const [estimate, surveyed] = [
    found('6 12S 5W 14'),
    { ...found('6 12S 5W 15'), basis: 'surveyed' },
  ];
  const wells = Array.from({ length: 600 }, (_, index) => ({
    label: `Well ${index}`,
    result: index % 2 ? estimate : surveyed,
  }));
  await phone.run((app) => app.saveMany(wells));
  const rest = () => phone.run(() => jest.advanceTimersByTime(50));

  await catchUp();
  expect(batches()).toHaveLength(1);
  phone.offline = true;
  await rest();
  phone.offline = false;
  await phone.restart();
  await catchUp();
  await rest();
  await catchUp();
  expect(batches()).toHaveLength(3);

  await catchUp('two');
  expect(batches()).toHaveLength(4);
});
