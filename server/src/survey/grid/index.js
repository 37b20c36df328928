import { readFileSync } from 'node:fs';
import { createGrid } from './grid.js';
import { decodeModel, MODEL_FILE } from './modelFile.js';

/** The built-in grid: `{findSections, sectionsAt, sectionsIn, allSections}`. See docs/grid.md. */
export const loadGrid = () => createGrid(decodeModel(readFileSync(MODEL_FILE, 'utf8')));
