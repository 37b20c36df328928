export { readBoundaries } from './counties/boundaries.js';
export { createGrid } from './grid/grid.js';
export { decodeModel } from './grid/modelFile.js';
export { sketchLand } from './land/sketchLand.js';
export { BATCH_LIMITS } from './lookup/batch.js';
export { createLocator } from './locator.js';
export * from './survey/keys.js';
export * from './survey/readSurvey.js';
export * from './survey/shapes.js';
