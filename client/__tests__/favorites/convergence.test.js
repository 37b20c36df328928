import { idOfKey, offersOf, placeKey } from '@land-locator/plss';
import fc from 'fast-check';
import { createWorld, HOUR, YEAR } from '../support/devices';
import { PUSH } from '../support/favoriteEdits';
import { realServerForAllTests } from '../support/realServer';
import { KANSAS_QUARTER, KANSAS_SECTION } from '../support/sections';

const createServer = realServerForAllTests();

// The Date header gives the time only to a second, so closer edits are a tie.
const STEP_MS = 2345;
const PLACES = [KANSAS_SECTION, KANSAS_QUARTER];
const FIELDS = ['label', 'note'];
// Set SYNC_RUNS for a longer search.
const RUNS = Number(process.env.SYNC_RUNS ?? 25);

const idOf = (result) => idOfKey(placeKey(result));
const liveOn = (device, result) => device.live().find(({ id }) => id === idOf(result));
const offeredBy = (favorite) => offersOf(favorite).map(({ text }) => text);
const textsOf = (favorite) =>
  [...FIELDS.map((field) => favorite[field]), ...offeredBy(favorite)].filter(Boolean);

/** `log` notes what was `typed`, and what was `replaced` or `deleted` by someone who could see it. */
const ACTIONS = {
  async type({ device, result, field, text, log }) {
    await device.run((app) => app.saveFavorite({ result }));
    log.replaced.add(liveOn(device, result)?.[field]);
    log.typed.push({ text, field, id: idOf(result) });
    await device.run((app) => app.saveFavorite({ result, [field]: text }));
  },
  star: ({ device, result }) => device.run((app) => app.saveFavorite({ result })),
  async delete({ device, result, log }) {
    const favorite = liveOn(device, result);
    if (!favorite) return;
    textsOf(favorite).forEach((text) => log.deleted.add(text));
    log.everDeleted.add(favorite.id);
    await device.run((app) => app.deleteWithUndo(favorite));
  },
  async deleteAndUndo({ device, result }) {
    const favorite = liveOn(device, result);
    if (!favorite) return;
    await device.run((app) => {
      app.deleteWithUndo(favorite);
      app.useToastStore.getState().toast.onAction();
    });
  },
  async dropOffer({ device, result, log }) {
    const [offer] = offersOf(liveOn(device, result) ?? {});
    if (!offer) return;
    log.replaced.add(offer.text);
    await device.run((app) => app.saveFavorite({ result }, { settled: [offer] }));
  },
  toggleSignal: ({ device }) => (device.offline = !device.offline),
  toggleOutage: ({ world }) => (world.server.stopped = !world.server.stopped),
  sync: ({ device }) => device.sync(),
  restart: ({ device }) => device.restart(),
  loseReply: ({ world }) => world.loseReply(/favorites/),
  async typeMidPush(step) {
    const release = step.world.holdReply(PUSH);
    await ACTIONS.type(step);
    step.world.pass(STEP_MS);
    await ACTIONS.type({ ...step, text: `${step.text} again` });
    await step.device.run(release);
  },
  async killMidPush(step) {
    const release = step.world.holdReply(PUSH);
    await ACTIONS.type(step);
    await step.device.restart();
    release();
  },
  backUp: ({ world }) => world.server.control('backUp', 'backup'),
  restore: ({ world }) => world.server.control('restore', 'backup'),
};

const OFTEN = ['type', 'type', 'type', 'type', 'toggleSignal', 'toggleSignal', 'sync', 'delete'];
const step = fc.record({
  action: fc.constantFrom(...OFTEN, ...Object.keys(ACTIONS)),
  deviceIndex: fc.integer({ min: 0, max: 2 }),
  place: fc.integer({ min: 0, max: 1 }),
  field: fc.constantFrom(...FIELDS),
});
const steps = fc.array(step, { minLength: 15, maxLength: 50, size: 'max' });
const clockError = fc.constantFrom(0, 700, HOUR, -HOUR, 20 * YEAR, -20 * YEAR);
const clockErrors = fc.tuple(clockError, clockError, clockError);

const everythingOn = (device) => device.app.useFavoritesStore.getState();

let accounts = 0;

async function playHistory(script, errors) {
  const world = createWorld({ createServer });
  const email = `history-${++accounts}@example.com`;
  const devices = [];
  while (devices.length < 3) devices.push(await world.addDevice({ email }));
  await ACTIONS.backUp({ world });
  // The clocks go wrong after signing in, so the app has not yet seen their errors.
  devices.forEach((device, index) => (device.clockError = errors[index]));
  const log = { typed: [], replaced: new Set(), deleted: new Set(), everDeleted: new Set() };
  for (const [index, { action, deviceIndex, place, field }] of script.entries()) {
    world.pass(STEP_MS);
    const device = devices[deviceIndex];
    const result = PLACES[place];
    await ACTIONS[action]({ world, device, result, field, text: `text ${index}`, log });
  }

  world.server.stopIntercepting();
  world.server.stopped = false;
  for (const device of [...devices, ...devices, ...devices]) {
    device.offline = false;
    await device.sync();
  }
  return { devices, log, onServer: everythingOn(await world.addDevice({ email })) };
}

test('three devices converge through outages, wrong clocks and restores, and lose no text', async () => {
  const property = fc.asyncProperty(steps, clockErrors, async (script, errors) => {
    const { devices, log, onServer } = await playHistory(script, errors);
    for (const device of devices) expect(everythingOn(device)).toEqual(onServer);

    const kept = Object.values(onServer).flatMap(textsOf);
    const isAccountedFor = ({ text }) =>
      kept.includes(text) || log.replaced.has(text) || log.deleted.has(text);
    expect(log.typed.filter((typed) => !isAccountedFor(typed))).toEqual([]);
    expect(kept.filter((text) => log.replaced.has(text))).toEqual([]);

    const latest = new Map(log.typed.map((typed) => [`${typed.id} ${typed.field}`, typed]));
    for (const { id, field, text } of latest.values()) {
      if (!log.everDeleted.has(id)) expect(onServer[id][field]).toBe(text);
    }
  });
  await fc.assert(property, { seed: 36, numRuns: RUNS, endOnFailure: true });
}, 600_000);
