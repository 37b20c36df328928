// The table reader's own entry, so that a plain lookup never loads its libraries.
export { readCode } from './cells.js';
export { locateRows, withRowNotices } from './locateRows.js';
export { resultsOf } from './lookUpRows.js';
export { guessRoles } from './guessRoles.js';
export { openTable } from './openTable.js';
export { planTable } from './planTable.js';
export * from './limits.js';
export * from './roles.js';
export * from './spreadsheetText.js';
