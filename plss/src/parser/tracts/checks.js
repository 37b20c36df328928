import { invalidQuery } from '../../errors.js';
import { LIMITS } from '../../limits.js';

// BLM's ids have room for three digits, and a few real sections are numbered above 36.
const HIGHEST_NUMBER = 999;
const RULES = { section: 'a section is a number from 1 to 36', lots: 'lots are numbered from 1' };

const isNumbered = (number) => Number.isInteger(number) && number >= 1 && number <= HIGHEST_NUMBER;

function refuse(item, rule, report) {
  throw invalidQuery(`${report.quote(item)} is out of range: ${rule}.`);
}

function checkDivision(division, report) {
  if (!division) return;
  const { min, max } = LIMITS[division.kind];
  if (division.value < min || division.value >= max + 1 || division.digits > 3) {
    refuse(division, `a ${division.kind} is a number from ${min} to ${max}`, report);
  }
}

/** Refuses a township, range, section or lot that no land has. */
export function checkNumbers(phrases, report) {
  for (const phrase of phrases) {
    if (phrase.kind === 'townshipRange') {
      checkDivision(phrase.value.township, report);
      checkDivision(phrase.value.range, report);
    }
    const item = phrase.steps?.at(-1) ?? phrase;
    if (RULES[item.kind] && !item.value.every(isNumbered)) refuse(item, RULES[item.kind], report);
  }
}
