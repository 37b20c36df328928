// Cuts the nine states and their counties out of us-atlas, so that the product does not need all of it.
import { writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { STATE_CODES, STATES } from '#plss';
import { BOUNDARIES_FILE } from '../server/src/builtIn/builtIn.js';

const require = createRequire(import.meta.url);

function cut(layer, propertiesOf) {
  const { transform, arcs, objects } = require(`us-atlas/${layer}-10m.json`);
  const newIndexes = new Map();
  // TopoJSON writes an arc that runs backwards as the complement of its index.
  function renumber(arc) {
    if (Array.isArray(arc)) return arc.map(renumber);
    if (arc < 0) return ~renumber(~arc);
    if (!newIndexes.has(arc)) newIndexes.set(arc, newIndexes.size);
    return newIndexes.get(arc);
  }
  const geometries = objects[layer].geometries.flatMap((shape) => {
    const state = STATE_CODES.find((code) => shape.id.startsWith(STATES[code].fips));
    if (!state) return [];
    const properties = { state, ...propertiesOf(shape.properties) };
    return [{ type: shape.type, arcs: renumber(shape.arcs), properties }];
  });
  return {
    type: 'Topology',
    transform,
    objects: { shapes: { type: 'GeometryCollection', geometries } },
    arcs: [...newIndexes.keys()].map((index) => arcs[index]),
  };
}

const boundaries = {
  format: 'land-locator-boundaries',
  version: 1,
  counties: cut('counties', ({ name }) => ({ name })),
  states: cut('states', () => ({})),
};
writeFileSync(BOUNDARIES_FILE, `${JSON.stringify(boundaries)}\n`);
