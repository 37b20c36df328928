import { PbfReader } from 'pbf';

/** Coordinates are whole millionths of a degree (at most 11 cm), so shared vertices stay shared. */
export const UNITS_PER_DEGREE = 1e6;

export const toUnits = (degrees) => Math.round(degrees * UNITS_PER_DEGREE);

/** A shape is polygons as varints: counts, then each vertex as its step from the one before. */
function readShape(reader) {
  let lon = 0;
  let lat = 0;
  const polygons = [];
  for (let polygonsLeft = reader.readVarint(); polygonsLeft > 0; polygonsLeft -= 1) {
    const rings = [];
    for (let ringsLeft = reader.readVarint(); ringsLeft > 0; ringsLeft -= 1) {
      const ring = [];
      for (let verticesLeft = reader.readVarint(); verticesLeft > 0; verticesLeft -= 1) {
        lon += reader.readSVarint();
        lat += reader.readSVarint();
        ring.push([lon / UNITS_PER_DEGREE, lat / UNITS_PER_DEGREE]);
      }
      ring.push([ring[0][0], ring[0][1]]);
      rings.push(ring);
    }
    polygons.push(rings);
  }
  return polygons;
}

export const decodeShape = (shape) => readShape(new PbfReader(shape));

/** A bundle holds a Map from names to shapes, in name order. */
export function decodeBundle(bundle) {
  const reader = new PbfReader(bundle);
  const shapesByName = new Map();
  for (let left = reader.readVarint(); left > 0; left -= 1) {
    shapesByName.set(reader.readString(), reader.readBytes());
  }
  return shapesByName;
}

/** A section's bundle as its forties and lots, each `{type, label, polygons}`. */
export function decodeSubdivisions(bundle) {
  const reader = new PbfReader(bundle);
  const subdivisions = [];
  for (let left = reader.readVarint(); left > 0; left -= 1) {
    const name = reader.readString();
    // The shape is read where it lies, so its length is not needed.
    reader.readVarint();
    subdivisions.push({ type: name[0], label: name.slice(1), polygons: readShape(reader) });
  }
  return subdivisions;
}

export const bundleSize = (bundle) => new PbfReader(bundle).readVarint();
