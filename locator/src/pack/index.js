export { BeyondPacks } from './absent.js';
export { cellsTouching } from './cells.js';
export { BOX_STEPS_PER_DEGREE } from './names.js';
export * from './packFile.js';
export * from './packLocator.js';
