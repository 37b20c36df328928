import { invalidQuery } from '../../errors.js';
import { MERIDIANS, STATES, usesMeridian } from '../../states.js';
import { joinWithAnd } from '../../wording.js';
import { attach } from './attach.js';

const isTownshipRange = (item) => item.kind === 'townshipRange';

/**
 * Gives each township its state or meridian (`kind`). Returns the value that holds for all of them,
 * or null; where they differ, each township item gets its own under the key `kind`.
 */
export function shareRegion(items, kind, report) {
  const named = items.filter((item) => item.kind === kind);
  if (named.length === 0) return null;
  const other = named.find((item) => item.value !== named[0].value);
  if (!other) return named[0].value;
  const conflict = () =>
    invalidQuery(
      `The text names two ${kind}s, ${report.quote(named[0])} and ${report.quote(other)}. Keep one, or write each after its own township and range.`,
    );
  const families = attach(
    items,
    isTownshipRange,
    (item) => item.kind === kind,
    () => {
      throw conflict();
    },
  );
  const used = new Set(
    families.filter(({ children }) => children.length > 0).map(({ parent }) => parent.value),
  );
  if (named.some((item) => !used.has(item.value))) throw conflict();
  for (const { parent, children } of families) {
    for (const townshipRange of children) townshipRange[kind] = parent.value;
  }
  return null;
}

export function refuseForeignMeridian({ state, meridian }) {
  if (!state || !meridian || usesMeridian(state, meridian)) return;
  const own = STATES[state].meridians.map((code) => `the ${MERIDIANS[code].name} (${code})`);
  throw invalidQuery(
    `The ${MERIDIANS[meridian].name} is not used in ${STATES[state].name}, which has ${joinWithAnd(own)}. Check the meridian and the state.`,
  );
}
