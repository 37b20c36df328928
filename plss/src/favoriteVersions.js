export * from './favorites/edits.js';
export { justAfter, offersOf, restamp, TEXT_FIELDS } from './favorites/history.js';
export * from './favorites/leadingThatFit.js';
export * from './favorites/merge.js';
export * from './favorites/places.js';
export * from './favorites/wholeVersions.js';
