import { createApp } from '../../src/app.js';
import { createRateLimits } from '../../src/middleware/rateLimits.js';
import { checkAgainstOpenApi, openApi } from '../support/openApi.js';
import { serverForAllTests } from '../support/testServer.js';

const server = serverForAllTests();
const FIELDS = 'state=KS&meridianCode=6&township=12&townshipDir=S&range=5&rangeDir=W&section=14';
const mtrs = (text) => `/lookup/mtrs?q=${encodeURIComponent(text)}`;

let user;
beforeAll(async () => {
  user = await server.newUser();
});

test.each([
  [`/lookup/section?${FIELDS}`, { mtrs: '6 12S 5W 14', county: 'Ottawa' }],
  [`/lookup/quarter?${FIELDS}&quarter=NE&quarterQuarter=SW`, { mtrs: '6 12S 5W 14 SWNE' }],
  [mtrs('6-12n-5w-14 ne'), { mtrs: '6 12N 5W 14 NE', state: 'NE' }],
  [mtrs('6 12S 5W 4 L2,L3'), { state: 'KS' }],
  [mtrs('6 12S 5W 14 1350FNL 1280FWL'), { point: { parts: ['SW', 'NW'] } }],
  ['/lookup/point?lat=39.01&lon=-97.85', { state: 'KS', point: { lat: 39.01, lon: -97.85 } }],
  ['/sections?bbox=-98,39,-97.9,39.1', { truncated: false }],
  ['/sections?bbox=-110,35,-90,48', { truncated: true }],
  [
    '/lookup/point?lat=39.01&lon=-97.85&divisions=true',
    { divisions: { ten: { extent: 'exact' } } },
  ],
  ['/lookup/neighbors?lat=39.01&lon=-97.85', { cells: { length: 64 } }],
  ['/sections?bbox=-97.8,36.95,-97.7,37.05&quarterLines=true', { truncated: false }],
  ['/townships?bbox=-98,39,-97.5,39.5', { truncated: false }],
  ['/counties?bbox=-98,39,-97.9,39.1', { truncated: false }],
  ['/health', { status: 'ok' }],
])('%s answers as documented', async (path, expected) => {
  expect(await user.get(path)).toMatchObject({ status: 200, body: expected });
});

test.each([
  ['/lookup/point?lat=31&lon=-99', 404, 'outside_coverage'],
  [mtrs('6 199S 199W 1'), 404, 'section_not_found'],
  [mtrs('T12 R5 Sec 14'), 409, 'ambiguous'],
  [mtrs('Sections 14 and 15, T12S R5W, 6th PM'), 409, 'several_tracts'],
  [`/lookup/section?${FIELDS.replace('=14', '=37')}`, 400, 'invalid_query'],
  ['/lookup/mtrs?q=a&q=b', 400, 'invalid_query'],
  ['/lookup/mtrs?q=%E0%A4%A', 400, 'invalid_query'],
  ['/sections?bbox=1,2', 400, 'invalid_query'],
])('%s is refused with %i %s', async (path, status, code) => {
  expect(await user.get(path)).toMatchObject({ status, body: { error: { code } } });
});

const post = (path, body) => server.call('POST', path, { token: user.accessToken, body });

test('a text is located whole, and its place is chosen once', async () => {
  const text = 'Sections 14 and 15, T12N R5W';
  const { status, body } = await post('/lookup/text', { text });
  expect([status, body.error.code]).toEqual([409, 'ambiguous']);
  const { choice } = body.error.candidates.find(({ state }) => state === 'OK');
  expect((await post('/lookup/text', { text, choice })).body).toMatchObject({
    tracts: [{ mtrs: '17 12N 5W 14' }, { mtrs: '17 12N 5W 15' }],
    areaAcres: expect.closeTo(1280, -2),
  });
});

test('a batch answers each text by itself', async () => {
  const queries = [{ text: '6 12S 5W 14' }, { text: 'nonsense' }, null];
  expect((await post('/lookup/batch', { queries })).body.answers).toMatchObject([
    { tracts: [{ county: 'Ottawa' }] },
    { error: { code: 'invalid_query' } },
    { error: { code: 'invalid_query' } },
  ]);
});

test.each([
  ['/lookup/text', undefined, 400],
  ['/lookup/text', { text: 14 }, 400],
  ['/lookup/text', { text: '6 12S 5W 14', point: 'here' }, 400],
  ['/lookup/text', { text: '6 12S 5W 14 '.padEnd(20_001, 'x') }, 400],
  ['/lookup/text', { text: 'x'.repeat(200_000) }, 413],
  ['/lookup/text', { text: '6 199S 199W 1' }, 404],
  ['/lookup/batch', { queries: Array(101).fill({ text: '6 12S 5W 14' }) }, 400],
  ['/lookup/batch', { queries: Array(2).fill({ text: 'x'.repeat(10_001) }) }, 400],
])('POST %s, case %#, is refused', async (path, body, status) => {
  expect((await post(path, body)).status).toBe(status);
});

const operations = Object.entries(openApi.paths).flatMap(([path, item]) =>
  Object.entries(item)
    .filter(([, operation]) => operation.responses)
    .map(([method, operation]) => ({ method: method.toUpperCase(), path, ...operation })),
);

test('every operation that is documented as needing a token refuses to go without', async () => {
  const guarded = operations.filter(({ security }) => !security);
  expect(guarded.length).toBeGreaterThan(10);
  for (const { method, path } of guarded)
    expect((await server.call(method, path)).status).toBe(401);
});

test('openapi.yaml lists exactly the routes that are not pages', () => {
  const settings = { ...server.settings, subscriptionSecret: 'set' };
  const { services } = server;
  const limits = createRateLimits(settings.rateLimits, services.attempts);
  const app = createApp({ settings, origins: [], services, limits, lookup: {}, mail: {} });
  const routes = app.router.stack
    .flatMap((layer) => layer.handle.stack ?? [])
    .map(({ route }) => route)
    .filter(
      (route) =>
        typeof route?.path === 'string' &&
        !/^\/(account\/|(auth|privacy|support)$)/.test(route.path),
    )
    .map(({ path, stack }) => `${stack[0].method.toUpperCase()} ${path.replace(/:(\w+)/, '{$1}')}`);
  expect(routes.sort()).toEqual(operations.map(({ method, path }) => `${method} ${path}`).sort());
});

test('the check against openapi.yaml notices a wrong reply', async () => {
  const reply = await user.get(mtrs('6 12S 5W 14'));
  const check = (changes) => () =>
    checkAgainstOpenApi('GET', `${server.url}/lookup/mtrs`, { ...reply, ...changes });
  expect(check({ body: { ...reply.body, centerLat: '39' } })).toThrow('centerLat must be number');
  expect(check({ status: 418 })).toThrow('does not list');
});
