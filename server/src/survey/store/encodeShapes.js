// Writes what the locator's survey/shapes.js reads.
import { PbfWriter } from 'pbf';
import { toUnits } from '#locator';

const startWriter = () => new PbfWriter(Buffer.allocUnsafe(256));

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

export function encodeBundle(shapesByName) {
  const writer = startWriter();
  writer.writeVarint(shapesByName.size);
  for (const name of [...shapesByName.keys()].sort()) {
    writer.writeString(name);
    writer.writeBytes(shapesByName.get(name));
  }
  return writer.finish();
}
