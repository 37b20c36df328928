import { mkdirSync } from 'node:fs';
import { STATE_CODES } from '#plss';
import { encodeShape } from '../../server/src/survey/store/encodeShapes.js';
import { updateStore } from '../../server/src/survey/store/update.js';
import { fullSizeCounties, fullSizeSections } from './generate.js';

const SHAPES_BY_NAME = {
  sections: ({ polygons }) => [['', encodeShape(polygons)]],
  subdivisions: ({ forties }) =>
    forties.map(({ label, polygons }) => [`A${label}`, encodeShape(polygons)]),
};

/**
 * Makes a complete survey file of the generated sections, forties and counties. It writes the
 * records directly, since importing them as GeoJSON takes several times as long.
 */
export function fillFullSizeStore(dataDir) {
  const sections = [...new Map(fullSizeSections().map((row) => [row.key, row])).values()];
  sections.sort((a, b) => a.key - b.key);
  const staging = {
    sectionRows: () => sections.length,
    *inOrder(table) {
      for (const section of sections) {
        const shapes = SHAPES_BY_NAME[table](section);
        if (shapes.length > 0) yield [section.key, new Map(shapes)];
      }
    },
  };
  mkdirSync(dataDir, { recursive: true });
  updateStore(dataDir, { staging, complete: STATE_CODES, counties: fullSizeCounties() });
}
