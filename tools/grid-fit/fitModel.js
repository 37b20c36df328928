import { encodeModel } from '../../locator/src/grid/modelFile.js';
import { NO_SLACK, territoryNamed } from '../../locator/src/grid/territory.js';
import { loadBoundaries } from '../../server/src/builtIn/builtIn.js';
import { fitZone } from './fitZone.js';
import { groupBy } from './statistics.js';
import { ZONES } from './zones.js';

// A point this far outside every zone that could hold its name is mistyped.
const STRAY_M = 15000;

const isBetween = (value, [low, high]) => value > low && value < high;

/** Each zone's points. Where a state has two zones on one meridian, the position decides. */
function controlByZone(control) {
  const { states } = loadBoundaries();
  const homes = ZONES.flatMap((zone) =>
    zone.territories.map((name) => ({ zone, territory: territoryNamed(name, states) })),
  );
  return groupBy(control, ({ state, tract, u, v, lon, lat }) => {
    const [best] = homes
      .filter(
        ({ zone, territory }) =>
          territory.state === state &&
          zone.meridian === tract.meridian &&
          isBetween(u, zone.ranges) &&
          isBetween(v, zone.townships),
      )
      .map(({ zone, territory }) => ({ zone, depth: territory.depthAt(lon, lat, NO_SLACK) }))
      .sort((a, b) => b.depth - a.depth);
    return best?.depth > -STRAY_M ? best.zone : null;
  });
}

/** The text of the model file. The same control always gives the same text. */
export function fitModel(control) {
  const points = controlByZone(control);
  return encodeModel(ZONES.map((zone) => fitZone(zone, points.get(zone) ?? [])));
}
