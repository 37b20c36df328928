import { addPart } from './parts.js';

const QUARTERS = { a: 'NE', b: 'NW', c: 'SW', d: 'SE' };
// North Dakota's townships run from 129 to 164, and its ranges from 47 to 107.
const PACKED = /(1[2-6]\d)(0[4-9]\d|10\d)([0-3]\d)([a-d]{0,4})\d?\b/iy;
const CODE_AFTER_DASH = /\d\d?([a-d]{1,4})\d?(?![\w.])/iy;

/** The ABCD code of well logs runs largest first: "AB" is the NW¼ of the NE¼. */
function addCode(scan, at, next, code) {
  for (const letter of [...code.toLowerCase()].reverse()) addPart(scan, at, next, QUARTERS[letter]);
  const meaning = 'A = NE, B = NW, C = SW, D = SE, largest first';
  scan.notice(at, `Read ${scan.quote(at, at + 1)} as a well-log code (${meaning}).`);
  return next;
}

/** North Dakota's "15109622DA", or the "14add" of "154-097-14add". */
export function readWellLocation(scan, at) {
  const { text, kind } = scan.token(at);
  const packed = kind === 'number' && text.length === 8 && scan.matchPattern(at, PACKED);
  if (packed) {
    const [, township, range, section, code] = packed;
    const division = { direction: null, digits: 3 };
    Object.assign(scan.add('township', at, at + 1, Number(township)), division);
    Object.assign(scan.add('range', at, at + 1, Number(range)), division);
    scan.add('section', at, at + 1, [Number(section)]);
    return code ? addCode(scan, at + 1, scan.skipPattern(at, PACKED), code) : at + 1;
  }
  const isThird = scan.text(at - 1) === '-' && /^[-nsew]$/.test(scan.text(at - 3));
  const dashed = isThird && scan.matchPattern(at, CODE_AFTER_DASH);
  if (!dashed) return 0;
  scan.add('number', at, at + 1, Number(text)).digits = text.length;
  return addCode(scan, at + 1, scan.skipPattern(at, CODE_AFTER_DASH), dashed[1]);
}

/** A code after the numbers. One that spells a word ("add") must end the text or its line. */
export function readWellLogCode(scan, at, term) {
  const code = scan.text(at);
  if (code.length < 2 || !/^[a-d]{2,4}$/.test(code)) return 0;
  if (!['section', 'number', 'range'].includes(scan.lastItem?.kind)) return 0;
  const isLast = scan.token(at + 1).kind === 'end' || /^[,;]$/.test(scan.text(at + 1));
  const isWord = term.type !== null && (!isLast || scan.items.some(({ kind }) => kind === 'lots'));
  return isWord ? 0 : addCode(scan, at, at + 1, code);
}
