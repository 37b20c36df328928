import { makeTract, numberFieldError, soleDirections, STATES } from '@land-locator/plss';
import { readCoordinates, readDescription } from './readings';

const NUMBER_FIELDS = ['township', 'range', 'section'];
const DIRECTION_FIELDS = ['townshipDir', 'rangeDir'];

const BLANK = {
  mode: 'section',
  state: null,
  meridian: null,
  township: '',
  townshipDir: null,
  range: '',
  rangeDir: null,
  section: '',
  quarter: null,
  quarterQuarter: null,
  lat: '',
  lon: '',
  text: '',
};

function soleMeridian(state) {
  const meridians = STATES[state]?.meridians ?? [];
  return meridians.length === 1 ? meridians[0] : null;
}

/**
 * The fields that change with the state or meridian. A direction that filled itself in goes with
 * its meridian; one that the user chose stays.
 */
export function meridianChange(values, state, meridian = soleMeridian(state)) {
  const before = soleDirections(values.state, values.meridian);
  const after = soleDirections(state, meridian);
  const change = { state, meridian };
  for (const field of DIRECTION_FIELDS) {
    if (!values[field] || values[field] === before[field]) change[field] = after[field] ?? null;
  }
  return change;
}

export const blankForm = (state = null, mode = BLANK.mode) => ({
  ...BLANK,
  ...meridianChange(BLANK, state),
  mode,
});

export const tractOfForm = (values) =>
  makeTract({
    state: values.state,
    meridian: values.meridian,
    townshipDir: values.townshipDir,
    rangeDir: values.rangeDir,
    ...Object.fromEntries(NUMBER_FIELDS.map((field) => [field, Number(values[field])])),
    parts: values.mode === 'quarter' ? [values.quarterQuarter, values.quarter].filter(Boolean) : [],
  });

const REQUIRED = {
  state: 'the state',
  meridian: 'the meridian',
  township: 'the township',
  townshipDir: 'N or S',
  range: 'the range',
  rangeDir: 'E or W',
  section: 'the section',
};

function checkTractFields(values, required) {
  const isBlank = (field) => !String(values[field] ?? '').trim();
  const errors = NUMBER_FIELDS.filter((field) => !isBlank(field))
    .map((field) => [field, numberFieldError(field, values[field])])
    .filter(([, error]) => error);
  const missing = Object.keys(required).filter(isBlank);
  if (errors.length === 0 && missing.length === 0) return undefined;
  return { errors: Object.fromEntries(errors), missing: missing.map((field) => required[field]) };
}

const CHECKS = {
  section: (values) => checkTractFields(values, REQUIRED),
  quarter: (values) => checkTractFields(values, { ...REQUIRED, quarter: 'the quarter' }),
  latlon({ lat, lon }) {
    const { point, error, field = 'lon' } = readCoordinates(lat, lon);
    return point ? undefined : { errors: { [field]: error } };
  },
  mtrs({ text }) {
    const { point, tracts, missing, error } = readDescription(text);
    return point || (tracts && !missing) ? undefined : { errors: { text: error } };
  },
  current: () => undefined,
};

/** Undefined when the form can be sent, and otherwise `{errors: {field: message}, missing}`. */
export const formProblems = (values) => CHECKS[values.mode](values);
