import { existsSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { GRID_FILE } from '../../server/src/builtIn/builtIn.js';
import { readControl } from './control.js';
import { fitModel } from './fitModel.js';

const folders = process.argv.slice(2);
if (folders.length !== 1 || !existsSync(folders[0])) {
  console.error('Usage: npm run grid:fit -- REFERENCE_FOLDER');
  process.exit(2);
}

const control = readControl(folders[0]);
const text = fitModel(control);
writeFileSync(GRID_FILE, text);
console.log(`Fitted ${control.length} points: ${text.length} bytes in ${fileURLToPath(GRID_FILE)}`);
