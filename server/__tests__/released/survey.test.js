// survey-1.sqlite is what release 0.1.0 made of an invented plat and box-shaped counties, with
// Nebraska marked complete. survey-1.json holds what it located there. Neither is ever remade.
import fs from 'node:fs';
import path from 'node:path';
import { freshStorage } from '../support/storage.js';
import { startTestServer } from '../support/testServer.js';

const fixture = (name) => new URL(name, import.meta.url);
const LANDS = JSON.parse(fs.readFileSync(fixture('survey-1.json'), 'utf8'));

let storage;
let server;
let user;

beforeAll(async () => {
  storage = await freshStorage();
  fs.copyFileSync(fixture('survey-1.sqlite'), path.join(storage.env.DATA_DIR, 'survey.sqlite'));
  server = await startTestServer(storage.env);
  user = await server.newUser();
});

afterAll(async () => {
  await server?.close();
  await storage.remove();
});

const locate = async (q) => (await user.get(`/lookup/mtrs?${new URLSearchParams({ q })}`)).body;

test.each(LANDS)('$text is located as surveyed', async ({ text, ...land }) => {
  expect(await locate(text)).toMatchObject({ ...land, basis: 'surveyed' });
});

test.each([
  ['forty', 'lat=39.0131&lon=-97.8405', { tract: { section: 14 }, point: { parts: ['NE', 'NE'] } }],
  ['lot', 'lat=39.0438&lon=-97.8378', { tract: { section: 2 }, point: { lot: 1 } }],
])('a point is found in its surveyed %s', async (_piece, point, expected) => {
  const { body } = await user.get(`/lookup/point?${point}`);
  expect(body).toMatchObject({ ...expected, basis: 'surveyed' });
});

test('only the state marked complete is answered from the survey alone', async () => {
  expect(await locate('Sec 15 T12N R5W Nebraska')).toMatchObject({
    error: { code: 'section_not_found' },
  });
  expect(await locate('Sec 20 T20S R10W KS')).toMatchObject({ basis: 'estimated' });
});
