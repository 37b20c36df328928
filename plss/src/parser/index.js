export { parseCoordinateFields, parseCoordinates } from './coordinates.js';
export { missingFields, parseDescription } from './description.js';
