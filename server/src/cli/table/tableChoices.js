import { readCode, columnName, guessRoles, headerKey, ROLES, withRole } from '#locator/table';
import { STATE_CODES } from '#plss';
import { OperatorError } from '../../operatorError.js';

const DIRECTIONS = { townshipDir: 'NS', rangeDir: 'EW' };

/** A column by its header, or else by its letter or number. */
function findColumn({ header }, name) {
  const wanted = name.trim().toLowerCase();
  const ways = [
    (own) => own.trim().toLowerCase() === wanted,
    (own) => own !== '' && headerKey(own) === headerKey(name),
    (_, at) => columnName([], at).toLowerCase() === `column ${wanted}` || at + 1 === Number(name),
  ];
  const column = ways.map((way) => header.findIndex(way)).find((at) => at >= 0);
  if (column !== undefined) return column;
  const names = header.map((_, at) => columnName(header, at));
  throw new OperatorError(`There is no column “${name}”. The table has ${names.join(', ')}.`);
}

function applyColumn(table, roles, option) {
  const [, name, word] = /^(.+)=([^=]+)$/.exec(option) ?? [];
  const known = [...Object.keys(ROLES), 'ignore'];
  const role = known.find((each) => headerKey(each) === headerKey(word ?? ''));
  if (!role)
    throw new OperatorError(`--column takes COLUMN=ROLE, with one of ${known.join(', ')}.`);
  return withRole(roles, findColumn(table, name), role === 'ignore' ? null : role);
}

function readCodes(table, roles, options) {
  const codes = { townshipDir: {}, rangeDir: {} };
  for (const option of options) {
    const [, name, code, letter] = /^(.+):(.+)=([NSEW])$/.exec(option.toUpperCase()) ?? [];
    const role = name && roles[findColumn(table, name)];
    if (!DIRECTIONS[role]?.includes(letter)) {
      throw new OperatorError(
        "--code takes COLUMN:CODE=LETTER: N or S for the township's direction, E or W for the range's.",
      );
    }
    codes[role][readCode(code)] = letter;
  }
  return codes;
}

/** The command's options as the choices of `planTable`. */
export function tableChoices(table, { state, column = [], code = [], quarterOrder }) {
  const stateCode = state?.trim().toUpperCase();
  if (state && !STATE_CODES.includes(stateCode)) {
    throw new OperatorError(`state must be one of ${STATE_CODES.join(', ')}`);
  }
  const choices = { state: stateCode, quarterOrder };
  if (column.length + code.length === 0) return choices;
  const roles = column.reduce((all, option) => applyColumn(table, all, option), guessRoles(table));
  return { ...choices, roles, codes: readCodes(table, roles, code) };
}
