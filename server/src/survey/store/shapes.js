import { PbfReader, PbfWriter } from 'pbf';

/** Coordinates are whole millionths of a degree (at most 11 cm), so shared vertices stay shared. */
export const UNITS_PER_DEGREE = 1e6;

export const toUnits = (degrees) => Math.round(degrees * UNITS_PER_DEGREE);

const startWriter = () => new PbfWriter(Buffer.allocUnsafe(256));

/** A shape is polygons as varints: counts, then each vertex as its step from the one before. */
export function encodeShape(polygons) {
  const writer = startWriter();
  let lastLon = 0;
  let lastLat = 0;
  writer.writeVarint(polygons.length);
  for (const rings of polygons) {
    writer.writeVarint(rings.length);
    for (const ring of rings) {
      writer.writeVarint(ring.length - 1);
      for (let index = 0; index < ring.length - 1; index += 1) {
        const lon = toUnits(ring[index][0]);
        const lat = toUnits(ring[index][1]);
        writer.writeSVarint(lon - lastLon);
        writer.writeSVarint(lat - lastLat);
        lastLon = lon;
        lastLat = lat;
      }
    }
  }
  return writer.finish();
}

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
export function encodeBundle(shapesByName) {
  const writer = startWriter();
  writer.writeVarint(shapesByName.size);
  for (const name of [...shapesByName.keys()].sort()) {
    writer.writeString(name);
    writer.writeBytes(shapesByName.get(name));
  }
  return writer.finish();
}

export const bundleSize = (bundle) => new PbfReader(bundle).readVarint();

export function decodeBundle(bundle) {
  const reader = new PbfReader(bundle);
  const shapesByName = new Map();
  for (let left = reader.readVarint(); left > 0; left -= 1) {
    shapesByName.set(reader.readString(), reader.readBytes());
  }
  return shapesByName;
}
