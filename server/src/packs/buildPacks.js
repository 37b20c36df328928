// Run as its own process by packShelf.js: node buildPacks.js '{"dataDir", "folder", "allowsEstimates"}'
import { hash } from 'node:crypto';
import { existsSync, writeFileSync } from 'node:fs';
import { constants, setPriority } from 'node:os';
import path from 'node:path';
import { NO_TABLES } from '#locator';
import { openSurveyFile, surveyPath } from '../survey/store/surveyFile.js';
import { cutPacks } from './cutPacks.js';
import { LIST_FILE, packFileName } from './packShelf.js';

const VERSION_DIGITS = 16;

const { dataDir, folder, allowsEstimates } = JSON.parse(process.argv[2]);
const write = (name, bytes) => writeFileSync(path.join(folder, name), bytes, { flush: true });

setPriority(constants.priority.PRIORITY_BELOW_NORMAL);
const file = surveyPath(dataDir);
const tables = existsSync(file) ? openSurveyFile(file) : NO_TABLES;
const packs = [];
for (const { state, bytes } of cutPacks(tables, { allowsEstimates })) {
  write(packFileName(state), bytes);
  const version = hash('sha256', bytes).slice(0, VERSION_DIGITS);
  packs.push({ state, version, bytes: bytes.length });
}
write(LIST_FILE, JSON.stringify(packs));
