import fc from 'fast-check';
import { createWorld, HOUR, YEAR } from '../support/devices';
import { remove, saveNote } from '../support/favoriteEdits';

const IDS = ['north', 'south', 'east'];
// The Date header gives the time only to a second, so closer edits are a tie.
const STEP_MS = 2345;

const ACTIONS = {
  async edit({ device, id, note, latest }) {
    await saveNote(device, note, id);
    latest[id] = note;
  },
  async delete({ device, id, latest }) {
    if (!device.live().includes(device.get(id))) return;
    await remove(device, id);
    delete latest[id];
  },
  toggleSignal: ({ device }) => (device.offline = !device.offline),
  sync: ({ device }) => device.sync(),
  restart: ({ device }) => device.restart(),
  loseReply: ({ world }) => world.loseReply(/PUT|DELETE|token/),
  expireTokens: ({ world }) => world.server.expireAccessTokens(),
  async editMidPush({ world, device, id, note, latest }) {
    const release = world.holdReply(/PUT|DELETE/);
    await ACTIONS.edit({ device, id, note, latest });
    world.pass(STEP_MS);
    await ACTIONS.edit({ device, id, note: `${note} again`, latest });
    await device.run(release);
  },
  async killMidPush({ world, device, id, note, latest }) {
    const release = world.holdReply(/PUT|DELETE/);
    await ACTIONS.edit({ device, id, note, latest });
    await device.restart();
    release();
  },
};

const step = fc.record({
  action: fc.constantFrom('edit', 'edit', 'delete', ...Object.keys(ACTIONS)),
  deviceIndex: fc.integer({ min: 0, max: 1 }),
  id: fc.constantFrom(...IDS),
});
const steps = fc.array(step, { minLength: 10, maxLength: 40, size: 'max' });
const clockError = fc.constantFrom(0, 700, HOUR, -HOUR, 20 * YEAR, -20 * YEAR);

const notesById = (favorites) => Object.fromEntries(favorites.map(({ id, note }) => [id, note]));

test('two devices converge on the latest write of every favourite', async () => {
  const property = fc.asyncProperty(steps, clockError, clockError, async (script, ...errors) => {
    const world = createWorld();
    const devices = [await world.addDevice(), await world.addDevice()];
    // The clocks go wrong after signing in, so the app has not yet seen their errors.
    devices.forEach((device, index) => (device.clockError = errors[index]));
    const latest = {};
    for (const [index, { action, deviceIndex, id }] of script.entries()) {
      world.pass(STEP_MS);
      const device = devices[deviceIndex];
      await ACTIONS[action]({ world, device, id, note: `note ${index}`, latest });
    }

    world.server.stopIntercepting();
    for (const device of [...devices, ...devices]) {
      device.offline = false;
      await device.sync();
    }
    expect(notesById(world.saved())).toEqual(latest);
    for (const device of devices) {
      expect(notesById(device.live())).toEqual(latest);
      expect(device.app.unsyncedFavorites()).toEqual([]);
    }
  });
  await fc.assert(property, { seed: 36, numRuns: 60 });
});
