import { randomUUID } from 'node:crypto';
import { favoriteBody, SECTION_LOOKUP } from '../support/apiClient.js';
import { serverForAllTests } from '../support/testServer.js';

const server = serverForAllTests();
const day = (number) => `2020-01-0${number}T00:00:00.000Z`;

let user;
let id;
beforeEach(async () => {
  user = await server.newUser();
  id = randomUUID();
});

test('a favourite comes back exactly as saved, whatever its text', async () => {
  const result = (await user.get(SECTION_LOOKUP)).body;
  const fields = {
    label: '🌾'.repeat(60),
    note: "NUL \0, halves \ud83d and \udc00, \\u0000, '); drop table favorite; --\r\n ",
    result: { ...result, fromLaterRelease: { text: '\0' } },
    createdAt: day(1),
    updatedAt: day(2),
  };
  const { body: saved } = await user.save(id, fields);
  const userId = (await user.get('/me')).body.id;
  expect(saved).toEqual({ id, userId, ...fields, deleted: false });
  expect((await user.pull()).favorites).toEqual([saved]);
});

test('the latest updatedAt wins, a tie keeps what is stored, and the winner is returned', async () => {
  const labelAfter = async (label, updatedAt) =>
    (await user.save(id, { label, updatedAt })).body.label;
  expect(await labelAfter('first', day(2))).toBe('first');
  const { cursor } = await user.pull();
  expect(await labelAfter('older', day(1))).toBe('first');
  expect(await labelAfter('tie', '2020-01-01T18:00:00-06:00')).toBe('first');
  expect((await user.remove(id, day(1))).body.deleted).toBe(false);
  expect((await user.pull(cursor)).favorites).toEqual([]);
  expect(await labelAfter('newer', day(3))).toBe('newer');
});

test('a delete reaches other devices, and a later save restores the favourite', async () => {
  await user.save(id, { updatedAt: day(1) });
  const before = await user.pull();
  const { body: tombstone } = await user.remove(id, day(2));
  expect(tombstone).toMatchObject({ deleted: true, note: null, result: null, createdAt: day(1) });
  const after = await user.pull(before.cursor);
  expect(after.favorites).toEqual([tombstone]);

  await user.save(id, { updatedAt: day(3), deleted: false });
  expect((await user.pull(after.cursor)).favorites).toMatchObject([
    { ...favoriteBody({ updatedAt: day(3) }), deleted: false },
  ]);
});

test('a delete that overtakes its own save still holds', async () => {
  await user.save(id, { deleted: true, result: null, updatedAt: day(2) });
  expect((await user.save(id, { updatedAt: day(1) })).body.deleted).toBe(true);
});

test('a clock far in the future cannot freeze a favourite or undo a later edit', async () => {
  const fromFuture = { createdAt: '2999-01-01T00:00:00Z', updatedAt: '2999-01-01T00:00:00Z' };
  const { body: saved } = await user.save(id, fromFuture);
  expect(Date.parse(saved.updatedAt)).toBeLessThanOrEqual(Date.now());
  expect(saved.createdAt).toBe(saved.updatedAt);

  const updatedAt = new Date(Date.parse(saved.updatedAt) + 1).toISOString();
  expect((await user.save(id, { label: 'later', updatedAt })).body.label).toBe('later');
  expect((await user.save(id, fromFuture)).body.label).toBe('later');
});

test('a clock before 1970 is accepted', async () => {
  const { body } = await user.save(id, { updatedAt: '0000-01-01T00:00:00Z' });
  expect(body.updatedAt).toBe('1970-01-01T00:00:00.000Z');
});

test("one account cannot read or change another's favourite, even with its ids", async () => {
  const { body: mine } = await user.save(id, { label: 'mine' });
  const other = await server.newUser();
  expect((await other.pull()).favorites).toEqual([]);
  const stale = { label: 'theirs', userId: mine.userId, updatedAt: '2019-01-01T00:00:00Z' };
  expect((await other.save(id, stale)).body.label).toBe('theirs');
  await other.remove(id, day(5));
  expect((await user.pull()).favorites).toEqual([mine]);
});

test('an id means the same in either case', async () => {
  await user.save(id.toUpperCase());
  await user.remove(id, day(2));
  expect((await user.pull()).favorites).toMatchObject([{ id, deleted: true }]);
});

test('bad input names its field and changes nothing', async () => {
  const { body: saved } = await user.save(id);
  const deep = JSON.parse(`${'['.repeat(40)}${']'.repeat(40)}`);
  const faults = [
    ['label', { label: 'x'.repeat(61) }],
    ['label', { label: undefined }],
    ['note', { note: 'x'.repeat(2001) }],
    ['result', { result: null }],
    ['result', { result: { ...saved.result, deep } }],
    ['result.centerLat', { result: { ...saved.result, centerLat: '39' } }],
    ['result.centerLat', { result: { ...saved.result, centerLat: 999 } }],
    ['result.point.lon', { result: { ...saved.result, point: { lat: 39, lon: -999 } } }],
    ['list', { list: 'x'.repeat(61) }],
    ['updatedAt', { updatedAt: 'yesterday' }],
    ['updatedAt', { updatedAt: '2020-02-30T00:00:00Z' }],
    ['deleted', { deleted: 'yes' }],
  ];
  for (const [field, fields] of faults) {
    expect((await user.save(id, { updatedAt: day(9), ...fields })).body.error.field).toBe(field);
  }
  expect((await user.save('7')).body.error.field).toBe('id');
  expect((await user.remove(id, '')).body.error.field).toBe('updatedAt');
  expect((await user.get(`/favorites?since=${day(1)}`)).body.error.field).toBe('since');

  const put = (body) => server.call('PUT', `/favorites/${id}`, { token: user.accessToken, body });
  expect((await put('{"label":')).body.error.message).toBe('The body is not valid JSON');
  expect((await put([])).body.error.field).toBe('body');
  expect((await put({ note: 'x'.repeat(600_000) })).body.error.code).toBe('too_large');
  expect((await user.pull()).favorites).toEqual([saved]);
});
