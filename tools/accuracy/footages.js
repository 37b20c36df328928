import path from 'node:path';
import {
  containsPoint,
  cornersOf,
  distanceMetres,
  formatMtrs,
  makeTract,
  METRES_PER_FOOT,
  METRES_PER_MILE,
  metresToEdge,
  polygonsOf,
} from '#plss';
import { acresOf } from '../../locator/src/geometry/measure.js';
import { parseSectionId } from '../../server/src/survey/import/rowIds.js';
import { attempt, centerOf, readCsv, readFeatures, share, withImported } from './reference.js';

const SIDE_ENDS = { N: ['NW', 'NE'], S: ['SW', 'SE'], E: ['SE', 'NE'], W: ['SW', 'NW'] };
const CALL_PAIRS = ['NE', 'NW', 'SE', 'SW'];
const positionOf = ({ lon, lat }) => [lon, lat];
const metresToLand = ({ polygon }, { lon, lat }) =>
  containsPoint(polygonsOf(polygon), lon, lat) ? 0 : metresToEdge(polygonsOf(polygon), lon, lat);

/** Each side's vertices, by the shorter way round the ring from corner to corner. */
function sidesOf([[ring]], corners) {
  const indexOf = ({ lon, lat }) => ring.findIndex(([x, y]) => x === lon && y === lat);
  const sideBetween = (ends) => {
    const [first, last] = ends.map((name) => indexOf(corners[name])).sort((a, b) => a - b);
    const holdsCorner = Object.values(corners).some(
      (at) => indexOf(at) > first && indexOf(at) < last,
    );
    return holdsCorner
      ? [...ring.slice(last), ...ring.slice(1, first + 1)]
      : ring.slice(first, last + 1);
  };
  return Object.fromEntries(
    Object.entries(SIDE_ENDS).map(([side, ends]) => [side, sideBetween(ends)]),
  );
}

/** Sections that fill the figure between their four corners, and are under 0.9 mile one way. */
function shortSections(file) {
  return readFeatures(file).flatMap(({ properties, geometry }) => {
    const polygons = polygonsOf(geometry);
    const corners = cornersOf(polygons);
    const ring = ['SW', 'SE', 'NE', 'NW', 'SW'].map((name) => positionOf(corners[name]));
    const metres = (side) => distanceMetres(...SIDE_ENDS[side].map((name) => corners[name]));
    const [width, height] = ['NS', 'EW'].map((sides) => [...sides].map(metres));
    const isEven = ([one, other]) => Math.abs(one - other) < 0.1 * METRES_PER_MILE;
    const isShort = (sides) => Math.max(...sides) < 0.9 * METRES_PER_MILE;
    const isFourSided =
      Math.abs(acresOf(polygons) / acresOf([[ring]]) - 1) < 0.02 && [width, height].every(isEven);
    if (!isFourSided || ![width, height].some(isShort)) return [];
    const mtrs = formatMtrs(makeTract(parseSectionId(properties.FRSTDIVID).tract));
    return [
      {
        mtrs,
        sides: sidesOf(polygons, corners),
        width: Math.min(...width),
        height: Math.min(...height),
      },
    ];
  });
}

/** Whether calls of a third of the way across, from each pair of lines, land that far from them. */
function takesFootages(lookup, { mtrs, sides, width, height }) {
  return CALL_PAIRS.every((pair) => {
    const calls = [height, width].map((metres, index) => ({
      feet: Math.round(metres / 3 / METRES_PER_FOOT),
      from: pair[index],
    }));
    const text = `${mtrs} ${calls.map(({ feet, from }) => `${feet}F${from}L`).join(' ')}`;
    const { point } = attempt(() => lookup.locateText(text));
    return (
      point &&
      calls.every(({ feet, from }) => {
        return (
          Math.abs(metresToEdge([[sides[from]]], point.lon, point.lat) / METRES_PER_FOOT - feet) <=
          20
        );
      })
    );
  });
}

function leadsBack(lookup, well) {
  const { tract, point } = attempt(() => lookup.locatePoint(well));
  if (!point?.footage) return false;
  const back = attempt(() =>
    lookup.locateText(formatMtrs({ ...tract, footage: point.footage }), tract),
  );
  return back.point && distanceMetres(back.point, well) <= 2;
}

function printShare(title, items, passes) {
  console.log(`  ${title}: ${share(items.filter(passes).length, items.length)}`);
}

export function report(referenceDir) {
  const sectionFile = path.join(referenceDir, 'sections/nd.geojson');
  const wells = readCsv(path.join(referenceDir, 'wells-nd.csv')).map((well) => ({
    mtrs: `5 ${well.township}N ${well.range}W ${well.section}`,
    call: well.call,
    lat: Number(well.lat),
    lon: Number(well.lon),
  }));
  const short = shortSections(sectionFile);

  console.log('\nFootages and lots, in North Dakota');
  return withImported([sectionFile], (lookup) => {
    const landsOf = (among, pattern) =>
      among
        .filter(({ call }) => pattern.test(call))
        .map((well) => ({
          well,
          land: attempt(() => lookup.locateText(`${well.mtrs} ${well.call.replace('LOT', 'L')}`)),
        }));
    printShare('Short four-sided sections that take footages within 20 ft', short, (section) =>
      takesFootages(lookup, section),
    );
    const inShort = wells.filter((well) => short.some(({ mtrs }) => mtrs === well.mtrs));
    printShare(
      'Wells in such sections within 30 m of their recorded forty',
      landsOf(inShort, /^([NS][EW]){2}$/),
      ({ well, land }) => land.extent === 'exact' && metresToLand(land, well) <= 30,
    );
    const inLots = landsOf(wells, /^LOT\d+$/);
    const drawn = inLots.filter(({ land }) => land.extent === 'exact');
    printShare('Wells in lots that the usual numbering places', inLots, (each) =>
      drawn.includes(each),
    );
    printShare(
      "Of those, wells within 300 m of the lot's centre",
      drawn,
      ({ well, land }) => distanceMetres(well, centerOf(land)) <= 300,
    );
    printShare('Wells whose footages lead back within 2 m', wells, (well) =>
      leadsBack(lookup, well),
    );
  });
}
