export * from './accounts.js';
export * from './cli.js';
export * from './fixtures.js';
export * from './favorites.js';
