import { randomUUID } from 'node:crypto';
import pLimit from 'p-limit';
import { favoriteBody } from '../support/apiClient.js';
import { serverForAllTests } from '../support/testServer.js';

const server = serverForAllTests();
const newIds = (count) => Array.from({ length: count }, () => randomUUID());

test('a reader that follows the cursor among concurrent writers misses nothing', async () => {
  const user = await server.newUser();
  const ids = newIds(520);
  const seen = [];
  let writing = true;
  const writers = pLimit(12)
    .map(ids, (id) => user.save(id))
    .finally(() => (writing = false));
  for (let cursor, isLastPass = false; !isLastPass;) {
    isLastPass = !writing;
    const pulled = await user.pull(cursor);
    seen.push(...pulled.favorites.map((favorite) => favorite.id));
    cursor = pulled.cursor;
  }
  await writers;
  expect(seen.sort()).toEqual([...ids].sort());

  const { body: firstPage } = await user.get('/favorites');
  expect([firstPage.favorites.length, firstPage.hasMore]).toEqual([500, true]);
  expect((await user.pull(firstPage.cursor)).favorites).toHaveLength(20);
});

test('concurrent edits of one favourite end at the latest', async () => {
  const user = await server.newUser();
  const id = randomUUID();
  const years = [2003, 2009, 2001, 2012, 2005, 2011, 2002, 2008];
  await Promise.all(
    years.map((year) => user.save(id, { label: `${year}`, updatedAt: `${year}-01-01T00:00:00Z` })),
  );
  expect((await user.pull()).favorites).toMatchObject([{ label: '2012' }]);
});

test('large favourites come in smaller pages', async () => {
  const user = await server.newUser();
  const result = { ...favoriteBody().result, padding: 'x'.repeat(400_000) };
  for (const id of newIds(3)) await user.save(id, { result });
  expect((await user.get('/favorites')).body.favorites).toHaveLength(2);
  expect((await user.pull()).favorites).toHaveLength(3);
});

test('a cursor from before a restore starts again from the beginning', async () => {
  const user = await server.newUser();
  await user.save(randomUUID());
  expect((await user.pull('900')).favorites).toHaveLength(1);
});

test.each([{ liveCount: 19_999 }, { bytes: 200 * 1024 * 1024 - 500 }])(
  'an account that is nearly full (%j) takes one more, then only edits and deletes',
  async (usage) => {
    const user = await server.newUser();
    const [first, last, extra] = newIds(3);
    const { userId } = (await user.save(first)).body;
    const { db } = server.services.database;
    await db.updateTable('favoriteLedger').set(usage).where('userId', '=', userId).execute();

    expect((await user.save(last)).status).toBe(200);
    expect((await user.save(extra)).body.error.code).toBe('limit_reached');
    expect((await user.save(last, { updatedAt: '2021-01-01T00:00:00Z' })).status).toBe(200);
    for (const id of [first, last]) await user.remove(id, '2022-01-01T00:00:00Z');
    expect((await user.save(extra)).status).toBe(200);
  },
);
