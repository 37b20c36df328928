import { AxiosError } from 'axios';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createWorld } from './devices';

const BUILDER = require.resolve('../../../server/src/packs/buildPacks.js');

let built;

/** The real server's packs for the built-in grid, as `{state, version, content}` by state. */
function gridPacks() {
  if (!built) {
    const folder = mkdtempSync(path.join(tmpdir(), 'packs-'));
    const job = { dataDir: folder, folder, allowsEstimates: true };
    execFileSync(process.execPath, [BUILDER, JSON.stringify(job)]);
    const read = (name) => readFileSync(path.join(folder, name));
    built = JSON.parse(read('packs.json')).map((pack) => [pack, read(`${pack.state}.pack`)]);
    rmSync(folder, { recursive: true });
  }
  return Object.fromEntries(
    built.map(([pack, content]) => [pack.state, { ...pack, content: Uint8Array.from(content) }]),
  );
}

/** Adds the pack routes to an adapter. `beforePiece(offset)` may wait, throw or give another reply. */
const withPacks = (adapter, shelf) => async (config) => {
  const reply = await adapter(config);
  const [, route, state] = config.url.split('/');
  if (route !== 'packs') return reply;
  if (!state) {
    const packs = Object.values(shelf.packs).map(({ content: _content, ...listed }) => listed);
    return { ...reply, data: JSON.stringify({ packs }) };
  }
  const [first, last] = config.headers.Range.match(/\d+/g).map(Number);
  const other = await shelf.beforePiece(first, config);
  if (other) return { ...reply, ...other };
  const { version, content } = shelf.packs[state];
  if (config.headers['If-Match'] !== `"${version}"`) {
    throw new AxiosError('Refused', 'ERR_BAD_REQUEST', config, null, { status: 412 });
  }
  shelf.offsets.push(first);
  return { ...reply, status: 206, data: content.slice(first, last + 1).buffer };
};

/** A world (see `createWorld`) whose server has `shelf.packs`, and one phone in it. */
export async function phoneWithPackServer() {
  const world = createWorld();
  const shelf = { packs: gridPacks(), offsets: [], beforePiece: () => {} };
  world.server.adapter = withPacks(world.server.adapter, shelf);
  const device = await world.addDevice();
  // Each launch has its own modules.
  const packsApp = () => ({
    ...device.app,
    ...require('../../src/services/locating'),
    ...require('../../src/services/packs/downloads'),
    ...require('../../src/stores/packsStore'),
  });
  const run = (work) => device.run(() => work(packsApp()));
  return {
    world,
    shelf,
    device,
    run,
    packOf: (state) => packsApp().usePacksStore.getState()[state],
    fileNames: () => [...device.phone.files.keys()].map((uri) => uri.split('/').at(-1)),
    async relaunch() {
      await device.restart();
      await run((app) => app.catchUpPacks());
    },
    /** Lets time pass, for timers and the clock alike. */
    async wait(milliseconds) {
      world.pass(milliseconds);
      await run(() => jest.advanceTimersByTime(milliseconds));
    },
  };
}
