import { belongsTo, createTable } from './createTable.js';

export async function createFavoriteTable(db, { time }) {
  await createTable(db, 'favoriteLedger', {
    userId: `${belongsTo('user')} not null primary key`,
    sequence: 'bigint not null',
    liveCount: 'integer not null default 0',
    bytes: 'integer not null default 0',
  });

  await createTable(db, 'favorite', {
    userId: `${belongsTo('user')} not null`,
    id: 'text not null',
    sequence: 'bigint not null',
    bytes: 'integer not null',
    createdAt: `${time} not null`,
    updatedAt: `${time} not null`,
    futureWrite: 'text',
    // JSON text keeps the NULs and lone surrogates that text and jsonb columns would refuse or
    // alter. Null once deleted.
    content: 'text',
  });
  for (const column of ['id', 'sequence']) {
    await db.schema
      .createIndex(`favorite_userId_${column}_uidx`)
      .on('favorite')
      .columns(['userId', column])
      .unique()
      .execute();
  }
}
