/** Where a state's answers come from, in words. */
export function coverageOf({ complete, sections }, { allowsEstimates }) {
  if (complete) return 'surveyed';
  const otherwise = allowsEstimates ? 'estimated' : 'not installed';
  return sections > 0 ? `partly surveyed, the rest ${otherwise}` : otherwise;
}

/** One line on which states are surveyed, and how to get the others. */
export function coverageLine(store, { allowsEstimates }) {
  const { states } = store.status();
  const statesByCoverage = new Map();
  for (const entry of states) {
    const coverage = coverageOf(entry, { allowsEstimates });
    statesByCoverage.set(coverage, [...(statesByCoverage.get(coverage) ?? []), entry.state]);
  }
  const groups = [...statesByCoverage].map(([words, codes]) => `${codes.join(', ')} ${words}`);
  const advice = states.every(({ complete }) => complete)
    ? ''
    : ' Run "land-locator survey download" to get the official survey.';
  return `Positions: ${groups.join('; ')}.${advice}`;
}
