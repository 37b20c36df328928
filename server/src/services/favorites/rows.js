import { isoTime } from '../../database/times.js';

// Charged for each row, so that deleted favourites cannot pile up without end.
const ROW_BYTES = 200;
// A history of the usual size is free, so that a full account can still be edited.
const FREE_HISTORY_BYTES = 500;
const NO_CONTENT = JSON.stringify({ label: '', note: null, result: null });

const headOf = (row) => ({
  id: row.id,
  userId: row.userId,
  createdAt: isoTime(row.createdAt),
  updatedAt: isoTime(row.updatedAt),
  deleted: row.content === null,
});

/** A row as the API gives it. Its stored text is spliced in, since parsing a large one is slow. */
export function toJson(row, { withHistory = false } = {}) {
  const head = JSON.stringify(headOf(row)).slice(0, -1);
  const history = withHistory && row.history ? `"history":${row.history},` : '';
  return `${head},${history}${(row.content ?? NO_CONTENT).slice(1)}`;
}

export const toFavorite = (row) => JSON.parse(toJson(row, { withHistory: true }));

export function toRow({ id, label, note, list, result, createdAt, updatedAt, deleted, history }) {
  const texts = {
    content: deleted ? null : JSON.stringify({ label, note, list: list || undefined, result }),
    history: history ? JSON.stringify(history) : null,
  };
  const historyBytes = Math.max(0, Buffer.byteLength(texts.history ?? '') - FREE_HISTORY_BYTES);
  const bytes = ROW_BYTES + Buffer.byteLength(texts.content ?? '') + historyBytes;
  return { id, createdAt, updatedAt, ...texts, bytes };
}
