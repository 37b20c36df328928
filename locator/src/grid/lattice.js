import { containsPoint } from '#plss';
import { SECTIONS_PER_SIDE, townshipIndexOf } from './cells.js';
import { blend, latStencil, lonStencil, radiusBlock } from './knots.js';

const WIDEST_SECTION_DEGREES = 0.025;
const SMALLEST_TUCK_DEGREES = 1e-7;
const NEAR_FIRST = [0, -1, 1];

/** Solves `valueAt(x) = target` for a rising function that is straight between whole numbers. */
function invert(valueAt, target, first, last) {
  let [low, high] = [first, last];
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if (valueAt(middle) <= target) low = middle;
    else high = middle;
  }
  const start = valueAt(low);
  return low + (target - start) / (valueAt(high) - start);
}

/** One fitted zone's geometry, from cells to the ground and back. It knows nothing of states. */
export class Lattice {
  constructor({ layout, lon, lat, radius }) {
    this.layout = layout;
    this.tables = { lon, lat, radius };
    this.correctionLines = new Set(layout.lonRows.filter((v, at) => v === layout.lonRows[at + 1]));
    this.bounds = [
      Math.min(...lon.map((row) => row[0])),
      Math.min(...lat[0]),
      Math.max(...lon.map((row) => row.at(-1))),
      Math.max(...lat.at(-1)),
    ];
  }

  #lonAt(u, v, township) {
    return blend(this.tables.lon, lonStencil(this.layout, u, v, township));
  }

  #latAt(lon, v) {
    return blend(this.tables.lat, latStencil(this.layout, lon, v));
  }

  /** `[lon, lat]`. */
  positionAt(u, v, township) {
    const lon = this.#lonAt(u, v, township);
    return [lon, this.#latAt(lon, v)];
  }

  centerOf(column, row) {
    return this.positionAt((column + 0.5) / SECTIONS_PER_SIDE, (row + 0.5) / SECTIONS_PER_SIDE);
  }

  hasCell(column, row) {
    const { west, east, south, north } = this.layout;
    const u = townshipIndexOf(column);
    const v = townshipIndexOf(row);
    return u >= west && u < east && v >= south && v < north;
  }

  radiusOf(column, row) {
    const block = radiusBlock(this.layout, townshipIndexOf(column), townshipIndexOf(row));
    return this.tables.radius[block.row][block.column];
  }

  /** A closed ring: south-west, south-east, north-east, north-west. */
  ringOf(column, row) {
    const township = townshipIndexOf(row);
    const west = column / SECTIONS_PER_SIDE;
    const east = (column + 1) / SECTIONS_PER_SIDE;
    const south = row / SECTIONS_PER_SIDE;
    const north = (row + 1) / SECTIONS_PER_SIDE;
    const southWest = this.positionAt(west, south, township);
    const southEast = this.positionAt(east, south, township);
    const northEast = this.positionAt(east, north, township);
    const northWest = this.positionAt(west, north, township);
    if (this.correctionLines.has(north)) {
      northEast[1] += this.#tuck(northEast[0], north);
      northWest[1] += this.#tuck(northWest[0], north);
    }
    return [southWest, southEast, northEast, northWest, southWest];
  }

  // The two sides of a correction line have different corners, so their straight edges cut the
  // line's curve differently, by up to an eighth of its bend. Raising the southern side that much,
  // usually centimetres, leaves no crack between them.
  #tuck(lon, v) {
    const lats = [-2, -1, 0, 1, 2].map((step) =>
      this.#latAt(lon + step * WIDEST_SECTION_DEGREES, v),
    );
    const bends = [1, 2, 3].map((at) => Math.abs(lats[at - 1] - 2 * lats[at] + lats[at + 1]));
    return Math.max(...bends) / 8 + SMALLEST_TUCK_DEGREES;
  }

  /** The row at a point, to within a few metres. It may lie outside the lattice. */
  rowNear(lon, lat) {
    const { south, north } = this.layout;
    return Math.floor(invert((v) => this.#latAt(lon, v), lat, south, north) * SECTIONS_PER_SIDE);
  }

  /** The column at which a row's middle line crosses a longitude. It may lie outside the lattice. */
  columnNear(lon, row) {
    const { west, east } = this.layout;
    const v = (row + 0.5) / SECTIONS_PER_SIDE;
    return Math.floor(invert((u) => this.#lonAt(u, v), lon, west, east) * SECTIONS_PER_SIDE);
  }

  touches([west, south, east, north]) {
    const { bounds } = this;
    return east >= bounds[0] && north >= bounds[1] && west <= bounds[2] && south <= bounds[3];
  }

  /** The `{column, row}` whose ring holds a point, or null. */
  cellAt(lon, lat) {
    if (!this.touches([lon, lat, lon, lat])) return null;
    const nearRow = this.rowNear(lon, lat);
    for (const rowStep of NEAR_FIRST) {
      const row = nearRow + rowStep;
      const nearColumn = this.columnNear(lon, row);
      for (const columnStep of NEAR_FIRST) {
        const column = nearColumn + columnStep;
        if (this.hasCell(column, row) && containsPoint([[this.ringOf(column, row)]], lon, lat)) {
          return { column, row };
        }
      }
    }
    return null;
  }

  /** Every `[column, row]` that may touch the bounds, and a margin of those that do not. */
  *cellsAround(bounds) {
    if (!this.touches(bounds)) return;
    const { layout } = this;
    const west = Math.max(bounds[0], this.bounds[0]);
    const east = Math.min(bounds[2], this.bounds[2]);
    const lons = [east];
    for (let lon = west; lon < east; lon += layout.latStep / 4) lons.push(lon);
    const rowsAlong = (lat) => lons.map((lon) => this.rowNear(lon, lat));
    const within = (from, to, low, high) => [
      Math.max(from - 1, low * SECTIONS_PER_SIDE),
      Math.min(to + 1, high * SECTIONS_PER_SIDE - 1),
    ];
    const [firstRow, lastRow] = within(
      Math.min(...rowsAlong(bounds[1])),
      Math.max(...rowsAlong(bounds[3])),
      layout.south,
      layout.north,
    );
    for (let row = firstRow; row <= lastRow; row += 1) {
      const [from, to] = [this.columnNear(west, row), this.columnNear(east, row)];
      const [firstColumn, lastColumn] = within(from, to, layout.west, layout.east);
      for (let column = firstColumn; column <= lastColumn; column += 1) yield [column, row];
    }
  }
}
