/** Why a row is left out. Each reads on from a count of rows. */
export const SKIP_REASONS = {
  noId: 'with no FRSTDIVID or SECDIVID',
  malformedId: 'with a malformed id',
  conflictingIds: 'whose SECDIVID and FRSTDIVID name different sections',
  otherState: 'in a state that is not covered',
  strayMeridian: 'on a meridian that the state does not use',
  notSection: 'that are not sections (protraction blocks, tracts and the like)',
  undivided: 'from the layer of forties and lots, with no forty or lot in SECDIVID',
  wrongLayer: 'that belong to another state or layer than was asked for',
  noGeometry: 'with no geometry',
  notPolygon: 'whose geometry is not a polygon',
  notNumbers: 'with coordinates that are not pairs of numbers',
  noArea: 'whose polygon has no area',
  projected: 'with projected coordinates, not degrees (convert with ogr2ogr -t_srs EPSG:4326)',
  swappedAxes: 'with latitude before longitude (GeoJSON needs longitude first)',
  farAway: 'with coordinates far outside the nine states',
};

/** Skips are counted as `{[reason]: {count, example}}`. */
export function addSkips(skips, more) {
  for (const [reason, { count, example }] of Object.entries(more)) {
    skips[reason] ??= { count: 0, example };
    skips[reason].count += count;
  }
  return skips;
}

export const countSkips = (skips) =>
  Object.values(skips).reduce((total, { count }) => total + count, 0);

/** One phrase a reason, the commonest first. */
export const describeSkips = (skips) =>
  Object.entries(skips)
    .sort(([, first], [, second]) => second.count - first.count)
    .map(([reason, { count, example }]) => {
      const instance = example ? `, such as ${example}` : '';
      return `${count.toLocaleString('en-US')} ${SKIP_REASONS[reason]}${instance}`;
    });
