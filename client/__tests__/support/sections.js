import { describeTract, formatMtrs, makeTract, MERIDIANS } from '@land-locator/plss';

const HALF_MILE = { lat: 0.00725, lon: 0.00935 };

function landResult(fields, county, centerLat, centerLon, extras = {}) {
  const tract = makeTract({ meridian: 6, range: 5, rangeDir: 'W', section: 14, ...fields });
  const scale = 0.5 ** tract.parts.length;
  const corner = ([east, north]) => [
    centerLon + east * scale * HALF_MILE.lon,
    centerLat + north * scale * HALF_MILE.lat,
  ];
  // prettier-ignore
  const ring = [[-1, -1], [1, -1], [1, 1], [-1, 1], [-1, -1]].map(corner);
  return {
    description: describeTract(tract),
    mtrs: formatMtrs(tract),
    state: tract.state,
    county,
    counties: [county],
    meridianName: MERIDIANS[tract.meridian].name,
    centerLat,
    centerLon,
    polygon: { type: 'Polygon', coordinates: [ring] },
    areaAcres: 640 * scale * scale,
    basis: 'surveyed',
    tract,
    notices: [],
    ...extras,
  };
}

const KANSAS = { state: 'KS', township: 12, townshipDir: 'S' };
const NEBRASKA = { state: 'NE', township: 12, townshipDir: 'N' };
const ESTIMATED = { basis: 'estimated', accuracyM: 180 };

export const KANSAS_SECTION = landResult(KANSAS, 'Ottawa', 39.009, -97.8445);
export const KANSAS_QUARTER = landResult(
  { ...KANSAS, parts: ['NE'] },
  'Ottawa',
  39.012625,
  -97.839825,
);
export const NEBRASKA_SECTION = landResult(NEBRASKA, 'Hamilton', 41.0105, -97.8535, ESTIMATED);
export const NEBRASKA_QUARTER = landResult(
  { ...NEBRASKA, parts: ['NE'] },
  'Hamilton',
  41.014125,
  -97.848825,
  ESTIMATED,
);

export const SECTIONS = [KANSAS_SECTION, KANSAS_QUARTER, NEBRASKA_SECTION, NEBRASKA_QUARTER];

/** Inside the coverage box, so only the backend can refuse it. */
export const TEXAS_POINT = { lat: 35.2, lon: -101.8 };
