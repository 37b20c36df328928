import { hash } from 'node:crypto';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { STATE_CODES } from '#plss';
import { importFiles } from '../../src/survey/import/importFiles.js';
import { openPackShelf } from '../../src/packs/packShelf.js';
import { SECTION_LOOKUP } from '../support/apiClient.js';
import { collectionOf, sectionRow, surveyFolder } from '../support/surveyRows.js';
import { serverForAllTests } from '../support/testServer.js';

const BUILD_MS = 120_000;

const server = serverForAllTests();
let user;
let folder;
beforeAll(async () => (user = await server.newUser()));
beforeEach(() => (folder = surveyFolder()));
afterEach(() => folder.remove());

const download = (state, headers, token = user.accessToken) =>
  fetch(`${server.url}/packs/${state}`, {
    headers: { Authorization: `Bearer ${token}`, ...headers },
  });
const bytesOf = async (reply) => Buffer.from(await reply.arrayBuffer());
const kansas = async () =>
  (await user.get('/packs')).body.packs.find(({ state }) => state === 'KS');

test(
  'lookups are answered while the packs are first built',
  async () => {
    const listing = user.get('/packs');
    expect(await Promise.race([listing, user.get(SECTION_LOOKUP)])).toHaveProperty('body.mtrs');
    expect((await listing).body.packs.map(({ state }) => state)).toEqual(STATE_CODES);
  },
  BUILD_MS,
);

test('a pack has the listed size, and its version is its ETag and its hash', async () => {
  const { version, bytes } = await kansas();
  const reply = await download('ks', { 'Accept-Encoding': 'gzip' });
  const body = await bytesOf(reply);
  expect(reply.headers.get('ETag')).toBe(`"${version}"`);
  expect(reply.headers.get('Content-Length')).toBe(String(bytes));
  expect(hash('sha256', body).slice(0, 16)).toBe(version);
});

test('a download resumes only within the same version', async () => {
  const { version, bytes } = await kansas();
  const whole = await bytesOf(await download('KS'));
  const rest = await download('KS', { Range: 'bytes=1000-', 'If-Range': `"${version}"` });
  expect(rest.status).toBe(206);
  expect((await bytesOf(rest)).equals(whole.subarray(1000))).toBe(true);

  const statusOf = async (headers) => {
    const reply = await download('KS', headers);
    await bytesOf(reply);
    return reply.status;
  };
  expect(await statusOf({ Range: 'bytes=1000-', 'If-Range': '"old"' })).toBe(200);
  expect(await statusOf({ Range: 'bytes=1000-', 'If-Match': '"old"' })).toBe(412);
  expect(await statusOf({ Range: `bytes=${bytes}-` })).toBe(416);
  expect(await statusOf({ 'If-None-Match': `"${version}"`, 'Cache-Control': 'max-age=0' })).toBe(
    304,
  );
});

test('packs need a known state, a sign-in and active access', async () => {
  expect((await download('TX')).status).toBe(404);
  expect((await download('KS', {}, 'wrong')).status).toBe(401);
  const lapsed = await server.newUser();
  await server.services.subscriptions.apply((await lapsed.get('/me')).body.id, {
    status: 'expired',
  });
  expect((await lapsed.get('/packs')).status).toBe(402);
  expect((await download('KS', {}, lapsed.accessToken)).status).toBe(402);
});

test(
  'an import replaces the packs, on disk too',
  async () => {
    const before = await kansas();
    const { dataDir } = server.settings;
    await importFiles([folder.write(collectionOf([sectionRow(14)]))], { dataDir });
    expect((await kansas()).version).not.toBe(before.version);
    expect(readdirSync(path.join(dataDir, 'packs'))).toHaveLength(1);
  },
  BUILD_MS,
);

test(
  'in production only states with a survey have a pack',
  async () => {
    await folder.importRows([sectionRow(14)]);
    const shelf = openPackShelf({ dataDir: folder.dataDir, allowsEstimates: false });
    expect((await shelf.list()).map(({ state }) => state)).toEqual(['KS']);
  },
  BUILD_MS,
);

test('a server that stops ends its build, and leaves nothing behind', async () => {
  const shelf = openPackShelf({ dataDir: folder.dataDir, allowsEstimates: false });
  const outcome = shelf.list().catch((error) => error.name);
  await new Promise((resolve) => setTimeout(resolve, 50));
  await shelf.close();
  expect(await outcome).toBe('AbortError');
  expect(readdirSync(path.join(folder.dataDir, 'packs'))).toEqual([]);
});
