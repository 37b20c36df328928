import { zipSync } from 'fflate';
import { boundsOf, STATES } from '#plss';
import { loadBoundaries } from '../../src/builtIn/builtIn.js';

const POLYGON_SHAPE = 5;
const SHP_HEADER_BYTES = 100;
const COLUMNS = { STATEFP: 2, GEOID: 5, NAME: 100 };

const doubles = (values) => Buffer.from(new Float64Array(values).buffer);
const integers = (values) => Buffer.from(new Int32Array(values).buffer);
const bigEndianIntegers = (values) => integers(values).swap32();

/** us-atlas winds outer rings clockwise, as a shapefile does. */
function shapeRecord({ polygons }, index) {
  const rings = polygons.flat();
  const starts = rings.map((_, ring) => rings.slice(0, ring).flat().length);
  const content = Buffer.concat([
    integers([POLYGON_SHAPE]),
    doubles(boundsOf(polygons)),
    integers([rings.length, rings.flat().length, ...starts]),
    doubles(rings.flat(2)),
  ]);
  return Buffer.concat([bigEndianIntegers([index + 1, content.length / 2]), content]);
}

function shapeFile(counties) {
  const records = Buffer.concat(counties.map(shapeRecord));
  return Buffer.concat([
    bigEndianIntegers([9994, 0, 0, 0, 0, 0, (SHP_HEADER_BYTES + records.length) / 2]),
    integers([1000, POLYGON_SHAPE]),
    doubles([...boundsOf(counties.flatMap(({ polygons }) => polygons)), 0, 0, 0, 0]),
    records,
  ]);
}

function tableFile(counties) {
  const columns = Object.entries(COLUMNS).map(([name, width]) => {
    const column = Buffer.alloc(32);
    column.write(name);
    column.write('C', 11);
    column[16] = width;
    return column;
  });
  const rows = counties.map(({ state, name }, index) => {
    const { fips } = STATES[state];
    return ` ${fips}${fips}${String(index).padStart(3, '0')}${name.padEnd(COLUMNS.NAME)}`;
  });
  const header = Buffer.alloc(32);
  header[0] = 3;
  header.writeUInt32LE(rows.length, 4);
  header.writeUInt16LE(32 * (columns.length + 1) + 1, 8);
  header.writeUInt16LE(rows[0].length, 10);
  return Buffer.concat([header, ...columns, Buffer.from(`\r${rows.join('')}\x1a`)]);
}

/** A zipped shapefile shaped like the Census Bureau's, of `{state, name, polygons}` counties. */
export const censusZip = (counties = loadBoundaries().counties) =>
  zipSync({
    'cb_2024_us_county_500k.shp': shapeFile(counties),
    'cb_2024_us_county_500k.dbf': tableFile(counties),
    'cb_2024_us_county_500k.shp.iso.xml': Buffer.from('<metadata/>'),
  });
