import { randomUUID } from 'node:crypto';
import { offersOf, typeInFavorite } from '#plss';
import { favoriteBody } from '../support/apiClient.js';
import { serverForAllTests } from '../support/testServer.js';

const server = serverForAllTests();
const day = (number) => `2020-01-0${number}T00:00:00.000Z`;

let user;
beforeEach(async () => {
  user = await server.newUser();
});

const post = (favorites, since) =>
  server.call('POST', '/favorites', { token: user.accessToken, body: { favorites, since } });
const place = (fields) => ({ id: randomUUID(), createdAt: day(1), ...favoriteBody(fields) });
const type = (favorite, texts, number) =>
  typeInFavorite(favorite, texts, { at: day(number), newId: randomUUID });

test('changes to one favourite merge by field, and only those who ask get its history', async () => {
  const { body: saved } = await user.save(randomUUID());
  await post([type(saved, { note: 'Later', list: 'Farm' }, 3)]);
  const { body } = await post([type(saved, { note: 'Earlier', label: 'Hay' }, 2)]);
  const [{ history: _history, ...merged }] = body.favorites;
  expect(merged).toMatchObject({ label: 'Hay', note: 'Later', list: 'Farm' });
  expect(Date.parse(merged.updatedAt)).toBe(Date.parse(day(3)) + 1);
  expect(offersOf(body.favorites[0])).toEqual([{ field: 'note', text: 'Earlier' }]);
  expect((await user.pull()).favorites).toEqual([merged]);
  expect((await user.get('/favorites?history=true')).body.favorites).toEqual(body.favorites);
});

test('PUT leaves a list alone unless it names one', async () => {
  const id = randomUUID();
  await user.save(id, { list: 'Farm' });
  expect((await user.save(id, { label: 'Hay', updatedAt: day(2) })).body.list).toBe('Farm');
  expect((await user.save(id, { list: null, updatedAt: day(3) })).body.list).toBeUndefined();
});

test('a sender is not sent its own changes back, but misses none of another', async () => {
  const { body: first } = await post([place()]);
  expect((await user.pull(first.cursor)).favorites).toEqual([]);
  const { body: theirs } = await user.save(randomUUID());
  const { body: second } = await post([place()], first.cursor);
  expect((await user.pull(second.cursor)).favorites).toContainEqual(theirs);
});

test('a repeat changes nothing', async () => {
  const sent = [type(place(), { note: 'New lock' }, 2)];
  const { body: first } = await post(sent);
  expect((await post(sent, first.cursor)).body).toEqual(first);
});

test('a bad favourite is refused alone, with its field', async () => {
  const { result } = favoriteBody();
  const edits = [{ id: 'a', field: 'label', at: day(1), text: 'x'.repeat(61) }];
  const bad = [
    place({ result: { ...result, centerLat: 999 } }),
    place({ history: { edits } }),
    place({ history: { replaced: 'all' } }),
    place({ id: '7' }),
  ];
  const { body } = await post([...bad, place()]);
  expect(body.favorites).toHaveLength(1);
  expect(body.refused.map(({ id, error }) => [id, error.field])).toEqual(
    ['result.centerLat', 'history.edits.0', 'history.replaced', 'id'].map((field, index) => [
      bad[index].id,
      field,
    ]),
  );
  expect((await post(Array.from({ length: 251 }, place))).body.error.field).toBe('favorites');
});

test('a batch stops at a page of stored favourites, and leaves the rest unanswered', async () => {
  const result = { ...favoriteBody().result, padding: 'x'.repeat(400_000) };
  const small = [place(), place(), place()];
  for (const { id } of small) await user.save(id, { result });
  const { body } = await post(small);
  expect([body.favorites.length, body.refused]).toEqual([2, []]);
});

test('a full account takes the deletions of a batch, and refuses what does not fit', async () => {
  const { body: saved } = await user.save(randomUUID());
  const ledger = server.services.database.db.updateTable('favoriteLedger');
  await ledger.set({ liveCount: 20_000 }).where('userId', '=', saved.userId).execute();
  const [fits, extra] = [place(), place()];
  const { body } = await post([{ ...saved, deleted: true, updatedAt: day(2) }, fits, extra]);
  expect(body.refused).toMatchObject([{ id: extra.id, error: { code: 'limit_reached' } }]);
});

test.each(['1', '1.0123456789abcdef'])(
  'the cursor %s, which a restore undid, starts again',
  async (since) => {
    await post([place(), place()]);
    const { body } = await user.get(`/favorites?since=${since}`);
    expect([body.restarted, body.favorites.length]).toEqual([true, 2]);
    expect((await post([], since)).body).toMatchObject({
      restarted: true,
      cursor: expect.stringMatching(/^0\./),
    });
  },
);
