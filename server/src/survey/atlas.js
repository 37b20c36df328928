import { createRequire } from 'node:module';
import { feature } from 'topojson-client';
import { polygonsOf, STATE_CODES, STATES } from '#plss';

const require = createRequire(import.meta.url);

/** The nine states' counties from us-atlas, as `{state, name, polygons}`. About 11 vertices each. */
export function atlasCounties() {
  const topology = require('us-atlas/counties-10m.json');
  return topology.objects.counties.geometries.flatMap((county) => {
    const state = STATE_CODES.find((code) => county.id.startsWith(STATES[code].fips));
    if (!state) return [];
    const polygons = polygonsOf(feature(topology, county).geometry);
    return [{ state, name: county.properties.name, polygons }];
  });
}
