import { distanceMetres, METRES_PER_MILE } from '#plss';
import { readCode, readDirection } from './cells.js';
import { guessRoles } from './guessRoles.js';
import { answersTo, resultsOf } from './lookUpRows.js';
import { isOwnExport } from './ownExport.js';
import { guessQuarterOrder, partColumnsOf, QUARTER_ORDERS } from './quarterOrder.js';
import { namesLand } from './roles.js';
import { createRowReader } from './rowReader.js';
import { spread } from './sample.js';

const TRIED_ROWS = 40;
const ENOUGH_VOTES = 3;
const MOST_CODES = 4;

/** The value of nearly all the votes, if there are enough. */
function winnerOf(votes, enough = ENOUGH_VOTES) {
  const countOf = (value) => votes.filter((vote) => vote === value).length;
  return votes.find((vote) => countOf(vote) >= Math.max(enough, 0.8 * votes.length)) ?? null;
}

/** What each code in a direction's column means, from the rows that a county or coordinates place. */
async function settleCodes(table, plan, lookUp) {
  const codes = {};
  for (const role of ['townshipDir', 'rangeDir']) {
    const column = plan.roles.indexOf(role);
    const rowsByCode = new Map();
    for (const row of table.rows) {
      const code = readCode(row.cells[column]);
      if (!code || readDirection(code)) continue;
      if (!rowsByCode.has(code)) rowsByCode.set(code, []);
      rowsByCode.get(code).push(row);
    }
    codes[role] = { ...plan.codes?.[role] };
    for (const [code, rows] of [...rowsByCode].slice(0, MOST_CODES)) {
      if (codes[role][code]) continue;
      const read = createRowReader(table, plan);
      const answers = await answersTo(spread(rows, TRIED_ROWS), read, lookUp);
      codes[role][code] = winnerOf(answers.flatMap(resultsOf).map(({ tract }) => tract[role]));
    }
  }
  return codes;
}

function metresToCenter(answer, point) {
  const [result] = resultsOf(answer);
  return result ? distanceMetres({ lat: result.centerLat, lon: result.centerLon }, point) : NaN;
}

/** The order that brings the rows' land clearly nearer to their coordinates. */
async function orderByCoordinates(table, plan, lookUp) {
  if (!plan.roles.includes('latitude') || !plan.roles.includes('part')) return null;
  const readers = QUARTER_ORDERS.map((quarterOrder) =>
    createRowReader(table, { ...plan, quarterOrder, isOrderSure: true }),
  );
  const tells = ({ cells }) => {
    const [one, other] = readers.map((read) => read(cells).query);
    return one.point && one.text !== other.text;
  };
  const rows = spread(spread(table.rows, 10 * TRIED_ROWS).filter(tells), TRIED_ROWS);
  const [one, other] = await Promise.all(readers.map((read) => answersTo(rows, read, lookUp)));
  const votes = rows.flatMap(({ cells }, at) => {
    const { point } = readers[0](cells).query;
    const metres = [one[at], other[at]].map((answer) => metresToCenter(answer, point));
    const nearer = Math.min(...metres);
    const isClear = nearer < METRES_PER_MILE && nearer < 0.6 * Math.max(...metres);
    return isClear ? QUARTER_ORDERS[metres.indexOf(nearer)] : [];
  });
  return winnerOf(votes, plan.isOrderSure ? ENOUGH_VOTES : 1);
}

/** Whether rows fit several states, and the one state that every row fits, if there is one. */
async function settleState(table, plan, lookUp) {
  const read = createRowReader(table, plan);
  const answers = await answersTo(spread(table.rows, 2 * TRIED_ROWS), read, lookUp);
  const fits = answers
    .map((answer) => new Set((answer.error?.candidates ?? resultsOf(answer)).map((at) => at.state)))
    .filter(({ size }) => size > 0);
  const shared = [...(fits[0] ?? [])].filter((state) => fits.every((own) => own.has(state)));
  const isSettled = shared.length === 1 && fits.length >= ENOUGH_VOTES;
  return {
    needsState: fits.some(({ size }) => size > 1),
    likelyState: isSettled ? shared[0] : null,
  };
}

/**
 * How to read a table. `choices` are the user's, and may hold `roles`, `state`, `quarterOrder` and
 * `codes`; the rest is worked out by trying some rows. What cannot be settled is left null.
 */
export async function planTable(table, choices, lookUp) {
  if (!choices.roles && isOwnExport(table)) {
    return { isOwnExport: true, namesLists: table.header.includes('list'), roles: [], codes: {} };
  }
  const plan = { codes: {}, ...choices, roles: choices.roles ?? guessRoles(table) };
  if (!namesLand(plan.roles)) return plan;

  const guess = guessQuarterOrder(table, plan.roles);
  plan.partColumns = partColumnsOf(table.header, plan.roles).columns;
  plan.quarterOrder = choices.quarterOrder ?? guess.order;
  plan.isOrderSure = Boolean(choices.quarterOrder) || guess.isSure;
  // Either order gives the same section, which is all that the codes and the state need.
  const anyOrder = () => ({ ...plan, isOrderSure: true });
  plan.codes = await settleCodes(table, anyOrder(), lookUp);
  if (!plan.state) Object.assign(plan, await settleState(table, anyOrder(), lookUp));
  const proven = !choices.quarterOrder && (await orderByCoordinates(table, plan, lookUp));
  return proven ? { ...plan, quarterOrder: proven, isOrderSure: true } : plan;
}
