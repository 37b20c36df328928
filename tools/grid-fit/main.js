import { existsSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { MODEL_FILE } from '../../server/src/survey/grid/modelFile.js';
import { readControl } from './control.js';
import { fitModel } from './fitModel.js';

const folders = process.argv.slice(2);
if (folders.length !== 1 || !existsSync(folders[0])) {
  console.error('Usage: npm run grid:fit -- REFERENCE_FOLDER');
  process.exit(2);
}

const control = readControl(folders[0]);
const text = fitModel(control);
writeFileSync(MODEL_FILE, text);
console.log(
  `Fitted ${control.length} points: ${text.length} bytes in ${fileURLToPath(MODEL_FILE)}`,
);
