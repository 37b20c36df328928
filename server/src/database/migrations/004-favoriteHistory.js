import { belongsTo, createTable } from './createTable.js';

export async function addFavoriteHistory(db) {
  // JSON text. Null in older rows, whose history follows from their content.
  await db.schema.alterTable('favorite').addColumn('history', 'text').execute();

  await createTable(db, 'favoriteWrite', {
    userId: `${belongsTo('user')} not null`,
    sequence: 'bigint not null',
    token: 'text not null',
  });
  for (const column of ['sequence', 'token']) {
    await db.schema
      .createIndex(`favoriteWrite_userId_${column}_uidx`)
      .on('favoriteWrite')
      .columns(['userId', column])
      .unique()
      .execute();
  }
}
