import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { CLIENT, installMissing, npm, ROOT } from './npm.js';

const WEB_SOURCES = ['client/src', 'client/assets', 'locator/src', 'plss/src'];

const modifiedAt = (file) => statSync(file, { throwIfNoEntry: false })?.mtimeMs ?? 0;

const filesIn = (folder, recursive) =>
  readdirSync(path.join(ROOT, folder), { recursive, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));

function isWebAppStale() {
  const builtAt = modifiedAt(path.join(CLIENT, 'dist/index.html'));
  const sources = [
    path.join(ROOT, '.env'),
    ...filesIn('client', false),
    ...WEB_SOURCES.flatMap((folder) => filesIn(folder, true)),
  ];
  return sources.some((file) => modifiedAt(file) > builtAt);
}

await installMissing();
if (isWebAppStale()) await npm(CLIENT, 'run export:web');

// Serving in this process lets a signal to `npm start` reach the server.
process.argv.splice(2, 0, 'serve');
await import('../server/src/cli/main.js');
