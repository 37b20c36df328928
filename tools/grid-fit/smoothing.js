// What is expected of the corrections where there is no control: each rule says that a pattern of
// neighbouring knots (south row first) sums to nothing, give or take so many metres.

const PATTERNS = {
  along: [[-1, 1]],
  bendAlong: [[1, -2, 1]],
  between: [[-1], [1]],
  twist: [[1, -1], [-1, 1]], // prettier-ignore
};

const LON_SIGMAS = { along: 150, bendAlong: 150, between: 150, twist: 50 };
const JOG_SIGMAS = { between: 3000, twist: 100 };
const LAT_SIGMAS = { along: 150, between: 100, twist: 50 };

/** Rules as `{terms: [{row, column, factor}], sigma}`. `sigmasOf(row)` gives those that start there. */
function rulesFor(table, sigmasOf) {
  return Object.entries(PATTERNS).flatMap(([name, pattern]) => {
    const rules = [];
    for (let row = 0; row + pattern.length <= table.length; row += 1) {
      for (let column = 0; column + pattern[0].length <= table[0].length; column += 1) {
        const terms = pattern.flatMap((factors, up) =>
          factors.map((factor, across) => ({ row: row + up, column: column + across, factor })),
        );
        const sigma = sigmasOf(row)[name];
        if (sigma) rules.push({ terms, sigma });
      }
    }
    return rules;
  });
}

export function lonRules({ layout: { lonRows }, lon }) {
  const atJog = { ...LON_SIGMAS, ...JOG_SIGMAS };
  return rulesFor(lon, (row) => (lonRows[row] === lonRows[row + 1] ? atJog : LON_SIGMAS));
}

export const latRules = ({ lat }) => rulesFor(lat, () => LAT_SIGMAS);
