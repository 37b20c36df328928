import { sql } from 'kysely';

/** `columns` maps each name to its SQL definition; `indexed` names those that get an index. */
export async function createTable(db, table, columns, indexed = []) {
  let builder = db.schema.createTable(table);
  for (const [name, definition] of Object.entries(columns)) {
    builder = builder.addColumn(name, sql.raw(definition));
  }
  await builder.execute();
  for (const column of indexed) {
    await db.schema.createIndex(`${table}_${column}_idx`).on(table).column(column).execute();
  }
}

export const KEY = 'text not null primary key';

/** A column whose row goes when the row that it names goes. */
export const belongsTo = (table, column = 'id') =>
  `text references "${table}" ("${column}") on delete cascade`;
