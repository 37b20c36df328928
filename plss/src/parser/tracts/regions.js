import { invalidQuery } from '../../errors.js';
import { MERIDIANS, STATES, usesMeridian } from '../../states.js';
import { joinWithAnd } from '../../wording.js';
import { isSection, isTownshipRange } from '../items.js';
import { attach } from './attach.js';

/** A function from a township's phrase to its state or meridian (`kind`), or null. */
export function shareRegion(phrases, kind, report) {
  const named = phrases.filter((phrase) => phrase.kind === kind);
  const other = named.find((phrase) => phrase.value !== named[0].value);
  if (!other) return () => named[0]?.value ?? null;
  const refuse = () => {
    throw invalidQuery(
      `The text names two ${kind}s, ${report.quote(named[0])} and ${report.quote(other)}. Keep one, or write each after its own township and range.`,
    );
  };
  const values = new Map();
  const families = attach(phrases, isTownshipRange, (phrase) => phrase.kind === kind, refuse);
  for (const { parent, children } of families) {
    for (const township of children) values.set(township, parent.value);
  }
  const used = new Set(values.values());
  if (named.some((phrase) => !used.has(phrase.value))) refuse();
  return (township) => values.get(township) ?? null;
}

/** The phrases, with counties that are named together ("Weld and Adams") as one, a `counties`. */
function groupCounties(phrases) {
  const grouped = [];
  for (const phrase of phrases) {
    const last = grouped.at(-1);
    if (phrase.kind !== 'county') grouped.push(phrase);
    else if (last?.kind !== 'counties')
      grouped.push({ ...phrase, kind: 'counties', value: [phrase.value] });
    else if (!last.value.includes(phrase.value)) last.value.push(phrase.value);
  }
  return grouped;
}

/** A function from a tract's section and township phrases to the counties named for it. */
export function shareCounties(phrases) {
  if (!phrases.some((phrase) => phrase.kind === 'county')) return () => [];
  const grouped = groupCounties(phrases);
  const groups = grouped.filter((phrase) => phrase.kind === 'counties');
  if (groups.length === 1) {
    // A county that closes one description says nothing of the townships after it.
    const closes =
      phrases.find(isTownshipRange)?.start < groups[0].start &&
      phrases.find(isSection)?.start < groups[0].start;
    return (_section, township) =>
      closes && township?.start > groups[0].start ? [] : groups[0].value;
  }
  const counties = new Map();
  const families = attach(
    grouped,
    isSection,
    (phrase) => phrase.kind === 'counties',
    () => {},
  );
  for (const { parent, children } of families) {
    for (const section of children) counties.set(section, parent.value);
  }
  return (section) => counties.get(section) ?? [];
}

export function refuseForeignMeridian({ state, meridian }) {
  if (!state || !meridian || usesMeridian(state, meridian)) return;
  const own = STATES[state].meridians.map((code) => `the ${MERIDIANS[code].name} (${code})`);
  throw invalidQuery(
    `The ${MERIDIANS[meridian].name} is not used in ${STATES[state].name}, which has ${joinWithAnd(own)}. Check the meridian and the state.`,
  );
}
