import { feature } from 'topojson-client';
import { polygonsOf } from '#plss';

const shapesOf = (topology) =>
  topology.objects.shapes.geometries.map((shape) => ({
    ...shape.properties,
    polygons: polygonsOf(feature(topology, shape).geometry),
  }));

/**
 * The coarse boundaries, from two TopoJSON topologies: `counties` as `{state, name, polygons}`, of
 * about 11 vertices each, and `states` as polygons by code.
 */
export const readBoundaries = ({ counties, states }) => ({
  counties: shapesOf(counties),
  states: Object.fromEntries(shapesOf(states).map(({ state, polygons }) => [state, polygons])),
});
