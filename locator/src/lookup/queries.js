import {
  invalidQuery,
  makeTract,
  meridianCode,
  MERIDIANS,
  numberFieldError,
  QUARTERS,
  STATE_CODES,
  STATES,
  usesMeridian,
} from '#plss';

const DECIMAL = /^\s*[-+]?(\d+\.?\d*|\.\d+)(e[-+]?\d+)?\s*$/i;

const isBlank = (value) => value === undefined || value === null || value === '';

function readChoice(field, value, choices) {
  if (choices.includes(value)) return value;
  const choice = String(value ?? '')
    .trim()
    .toUpperCase();
  if (choices.includes(choice)) return choice;
  throw invalidQuery(`${field} must be one of ${choices.join(', ')}`);
}

function readWholeNumber(field, value) {
  const problem = numberFieldError(field, value);
  if (problem) throw invalidQuery(problem);
  return Number(value);
}

function readDegrees(field, value, limit) {
  const degrees = typeof value === 'number' || DECIMAL.test(value) ? Number(value) : NaN;
  if (Math.abs(degrees) <= limit) return degrees;
  throw invalidQuery(`${field} must be a decimal number from -${limit} to ${limit}`);
}

function readMeridian(value) {
  if (isBlank(value)) return null;
  const code = meridianCode(Number(value));
  if (code) return code;
  throw invalidQuery(`meridianCode must be one of ${Object.keys(MERIDIANS).join(', ')}`);
}

export const readState = (value) =>
  isBlank(value) ? null : readChoice('state', value, STATE_CODES);

/** Puts a tract in the state that the caller chose, and checks that its meridian is used there. */
export function inState(tract, chosenState) {
  if (chosenState && tract.state && tract.state !== chosenState) {
    const [named, chosen] = [STATES[tract.state].name, STATES[chosenState].name];
    throw invalidQuery(`The text names ${named}, but the state chosen is ${chosen}`);
  }
  const state = tract.state ?? chosenState;
  if (state && tract.meridian && !usesMeridian(state, tract.meridian)) {
    const { name, meridians } = STATES[state];
    throw invalidQuery(
      `Meridian ${tract.meridian} is not used in ${name}; use ${meridians.join(' or ')}`,
    );
  }
  return state === tract.state ? tract : { ...tract, state };
}

/** The tract of a LandQuery's fields. */
export function readTractFields(query) {
  const readPart = (field) => readChoice(field, query[field], QUARTERS);
  const readDirection = (field, choices) =>
    isBlank(query[field]) ? null : readChoice(field, query[field], choices);
  const parts = query.mode === 'quarter' ? [readPart('quarter')] : [];
  if (parts.length > 0 && !isBlank(query.quarterQuarter)) parts.unshift(readPart('quarterQuarter'));
  const tract = makeTract({
    meridian: readMeridian(query.meridianCode),
    township: readWholeNumber('township', query.township),
    townshipDir: readDirection('townshipDir', ['N', 'S']),
    range: readWholeNumber('range', query.range),
    rangeDir: readDirection('rangeDir', ['E', 'W']),
    section: readWholeNumber('section', query.section),
    parts,
  });
  return inState(tract, readState(query.state));
}

export const readFlag = (value) => value === true || value === 'true';

export const readPoint = ({ lat, lon }) => ({
  lat: readDegrees('lat', lat, 90),
  lon: readDegrees('lon', lon, 180),
});

export function readBounds(bbox) {
  const sides = String(bbox ?? '').split(',');
  const bounds = sides.map(Number);
  const isValid = sides.length === 4 && sides.every((side) => DECIMAL.test(side));
  if (isValid && bounds[0] <= bounds[2] && bounds[1] <= bounds[3]) return bounds;
  throw invalidQuery('bbox must be west,south,east,north in decimal degrees');
}
