import { readFileSync } from 'node:fs';
import { createGrid, decodeModel, readBoundaries } from '#locator';

export const GRID_FILE = new URL('./grid.json', import.meta.url);
export const BOUNDARIES_FILE = new URL('./boundaries.json', import.meta.url);

/** The coarse `{counties, states}` that need no download. */
export const loadBoundaries = () => readBoundaries(JSON.parse(readFileSync(BOUNDARIES_FILE)));

/** The built-in grid: `{findSections, sectionsAt, sectionsIn, allSections}`. See docs/grid.md. */
export const loadGrid = (boundaries = loadBoundaries()) =>
  createGrid(decodeModel(readFileSync(GRID_FILE, 'utf8')), boundaries.states);
