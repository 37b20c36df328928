/** Keyed by BLM's meridian code. Minnesota's fourth meridian is 46; BLM's 04 is in Illinois. */
export const MERIDIANS = {
  5: { name: 'Fifth Principal Meridian', shortName: '5th P.M.' },
  6: { name: 'Sixth Principal Meridian', shortName: '6th P.M.' },
  7: { name: 'Black Hills Meridian', shortName: 'Black Hills Meridian' },
  11: { name: 'Cimarron Meridian', shortName: 'Cimarron Meridian' },
  17: { name: 'Indian Meridian', shortName: 'Indian Meridian' },
  20: { name: 'Montana Principal Meridian', shortName: 'Montana P.M.' },
  23: { name: 'New Mexico Principal Meridian', shortName: 'New Mexico P.M.' },
  31: { name: 'Ute Meridian', shortName: 'Ute Meridian' },
  46: { name: 'Fourth Principal Meridian', shortName: '4th P.M.' },
};

export const STATES = {
  CO: { name: 'Colorado', fips: '08', meridians: [6, 23, 31] },
  IA: { name: 'Iowa', fips: '19', meridians: [5] },
  KS: { name: 'Kansas', fips: '20', meridians: [6] },
  MN: { name: 'Minnesota', fips: '27', meridians: [5, 46] },
  MT: { name: 'Montana', fips: '30', meridians: [20] },
  NE: { name: 'Nebraska', fips: '31', meridians: [6] },
  ND: { name: 'North Dakota', fips: '38', meridians: [5] },
  OK: { name: 'Oklahoma', fips: '40', meridians: [17, 11] },
  SD: { name: 'South Dakota', fips: '46', meridians: [5, 6, 7] },
};

export const STATE_CODES = Object.keys(STATES);

/** BLM's code for a meridian's number as people write it, or null. */
export function meridianCode(number) {
  if (number === 4) return 46;
  return MERIDIANS[number] ? number : null;
}

export const usesMeridian = (state, meridian) => STATES[state].meridians.includes(meridian);

const STATES_BY_MERIDIAN = Object.fromEntries(
  Object.keys(MERIDIANS).map((code) => [
    code,
    STATE_CODES.filter((state) => usesMeridian(state, Number(code))),
  ]),
);

export const statesOfMeridian = (meridian) => STATES_BY_MERIDIAN[meridian] ?? [];

const SOLE_DIRECTIONS = {
  'CO 6': { rangeDir: 'W' },
  'CO 23': { townshipDir: 'N' },
  'IA 5': { townshipDir: 'N' },
  'KS 6': { townshipDir: 'S' },
  'MN 5': { townshipDir: 'N', rangeDir: 'W' },
  'MN 46': { townshipDir: 'N' },
  'NE 6': { townshipDir: 'N' },
  'ND 5': { townshipDir: 'N', rangeDir: 'W' },
  'OK 11': { rangeDir: 'E' },
  'SD 5': { townshipDir: 'N', rangeDir: 'W' },
  'SD 6': { townshipDir: 'N', rangeDir: 'W' },
  'SD 7': { rangeDir: 'E' },
};

/** Directions that a form can fill in. A hint only: lookups never reject on it. */
export const soleDirections = (state, meridian) => SOLE_DIRECTIONS[`${state} ${meridian}`] ?? {};
