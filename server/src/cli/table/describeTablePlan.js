import { columnName } from '#locator/table';
import { STATES } from '#plss';

function codeLines({ header }, { roles, codes }) {
  return Object.entries(codes).flatMap(([role, meanings]) =>
    Object.entries(meanings).map(([code, letter]) => {
      const name = columnName(header, roles.indexOf(role));
      if (letter) return `${code} in ${name} is read as ${letter}.`;
      const example = `--code "${name}:${code}=${role === 'rangeDir' ? 'W' : 'N'}"`;
      return `Nothing shows what ${code} in ${name} means. Say so, as in ${example}.`;
    }),
  );
}

function orderLine({ header }, { partColumns = [], quarterOrder, isOrderSure }) {
  if (!quarterOrder) {
    return (
      partColumns.length > 0 && 'Nothing shows the order of the quarters. Give --quarter-order.'
    );
  }
  if (partColumns.length < 2) {
    return quarterOrder === 'largest-first' && 'The quarters are read largest first.';
  }
  const largest = columnName(header, partColumns.at(quarterOrder === 'largest-first' ? 0 : -1));
  const doubt = isOrderSure ? '' : ', which is a guess. Give --quarter-order to settle it';
  return `${largest} is read as the largest quarter${doubt}.`;
}

function stateLine({ needsState, likelyState }) {
  if (!needsState) return false;
  if (!likelyState) return 'Some rows fit more than one state. Give --state.';
  return `Rows that fit several states are put in ${STATES[likelyState].name}, where all rows fit. Give --state to settle it.`;
}

/** Everything that was guessed about a table, as lines for the operator. */
export function describeTablePlan(table, plan) {
  if (plan.isOwnExport) return ["Reading the app's own export."];
  const columns = plan.roles.flatMap((role, at) =>
    role ? `${columnName(table.header, at)}=${role}` : [],
  );
  return [
    table.sheets.length > 1 && `Sheet: ${table.sheet}, of ${table.sheets.join(', ')}`,
    `Columns: ${columns.join(', ') || 'none recognised'}`,
    ...codeLines(table, plan),
    orderLine(table, plan),
    stateLine(plan),
  ].filter(Boolean);
}
