import { boundsOf, containsPoint, partBox, polygonsOf } from '@land-locator/plss';
import { searchedPointOf } from './destination';
import { boundsOfLand } from './mapBounds';

// A sketch is what SectionDiagram draws: `{boxes, spot}`.

const SECTION_FEET = 5280;
const SAMPLES = 16;

function spotOfFootage(footage) {
  const [north, east] = footage.map(({ feet, from }) => {
    const fraction = Math.min(1, feet / SECTION_FEET);
    return 'NE'.includes(from) ? 1 - fraction : fraction;
  });
  return { east, north };
}

/** From the words alone. Only the survey knows where lots lie, so they are left unshaded. */
export function sketchOfTract({ parts, lots, footage }) {
  const onlyLots = lots.length > 0 && parts.length === 0;
  return { boxes: onlyLots ? [] : [partBox(parts)], spot: footage && spotOfFootage(footage) };
}

function sampledBoxes(land, [west, south, east, north]) {
  const boxes = [];
  for (let row = 0; row < SAMPLES; row += 1) {
    for (let column = 0; column < SAMPLES; column += 1) {
      const lon = west + ((column + 0.5) / SAMPLES) * (east - west);
      const lat = south + ((row + 0.5) / SAMPLES) * (north - south);
      if (!containsPoint(land, lon, lat)) continue;
      const cell = { west: column / SAMPLES, south: row / SAMPLES, north: (row + 1) / SAMPLES };
      const run = boxes.at(-1);
      if (run?.south === cell.south && run.east === cell.west) run.east += 1 / SAMPLES;
      else boxes.push({ ...cell, east: (column + 1) / SAMPLES });
    }
  }
  return boxes;
}

/** For a result. Given its section's polygons, lots are shaded where they really lie. */
export function sketchOfResult(result, sectionPolygons) {
  const sketch = sketchOfTract(result.tract);
  if (result.tract.lots.length > 0 && sectionPolygons) {
    sketch.boxes = sampledBoxes(polygonsOf(result.polygon), boundsOf(sectionPolygons));
  }
  const searched = searchedPointOf(result);
  if (searched) {
    const [west, south, east, north] = boundsOfLand(result);
    sketch.spot = {
      east: (searched.lon - west) / (east - west),
      north: (searched.lat - south) / (north - south),
    };
  }
  return sketch;
}
