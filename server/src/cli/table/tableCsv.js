import Papa from 'papaparse';
import { BYTE_ORDER_MARK, IS_A_FORMULA, resultsOf } from '#locator/table';

const distinct = (values) => [...new Set(values)];
const each = (read) => (results) => distinct(results.flatMap(read)).join('; ');

/** A row's point, or else the centre of its largest tract. */
function destinationOf(results) {
  const point = results.find((result) => result.point)?.point;
  const largest = results.reduce((a, b) => (b.areaAcres > a.areaAcres ? b : a));
  return point ?? { lat: largest.centerLat, lon: largest.centerLon };
}

const RESULT_COLUMNS = {
  latitude: (results) => destinationOf(results).lat,
  longitude: (results) => destinationOf(results).lon,
  mtrs: each(({ mtrs }) => mtrs),
  state: each(({ state }) => state),
  county: each(({ counties }) => counties),
  acres: (_, answer) => answer.areaAcres,
  extent: (results) => (results.some(({ extent }) => extent === 'within') ? 'within' : 'exact'),
  basis: each(({ basis }) => basis),
  accuracy_m: (results) => Math.max(...results.map(({ accuracyM }) => accuracyM ?? 0)) || '',
  notices: (results, answer) =>
    distinct([...answer.notices, ...results.flatMap(({ notices }) => notices)]).join(' | '),
};

function describeError({ message, candidates = [] }) {
  const places = candidates.map(({ mtrs, state }) => (state ? `${mtrs} (${state})` : mtrs));
  return places.length > 0 ? `${message}: ${places.join('; ')}` : message;
}

const errorsOf = (answer) =>
  (answer.tracts ?? [answer]).flatMap(({ error }) => (error ? describeError(error) : []));

const toLines = (rows) =>
  `${Papa.unparse(rows, { escapeFormulae: IS_A_FORMULA, newline: '\n' })}\n`;

/** The input's header, and then the results' names, which never clash with an ordinary table's. */
export function csvHeader({ header, rows }) {
  const isAscii = (cells) => cells.every((cell) => !/[^\0-\x7f]/.test(cell));
  const mark = isAscii(header) && rows.every(({ cells }) => isAscii(cells)) ? '' : BYTE_ORDER_MARK;
  const names = [...Object.keys(RESULT_COLUMNS), 'error'].map((name) => `located_${name}`);
  return mark + toLines([[...header, ...names]]);
}

export const csvRows = ({ header }, rows) =>
  toLines(
    rows.map(({ cells, answer }) => {
      const results = resultsOf(answer);
      return [
        ...header.map((_, column) => cells[column] ?? ''),
        ...Object.values(RESULT_COLUMNS).map((read) => (answer.error ? '' : read(results, answer))),
        errorsOf(answer).join(' | '),
      ];
    }),
  );
