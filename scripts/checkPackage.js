import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { signUp } from '../server/__tests__/support/signUp.js';
import { inScratchFolder } from '../tools/scratchFolder.js';
import { startServer } from '../tools/startServer.js';
import { ROOT } from './npm.js';

const run = async (cwd, program, ...words) =>
  (await promisify(execFile)(program, words, { cwd })).stdout.trim();

async function checkServe(binary, cwd) {
  const env = { PORT: '0', LOG_LEVEL: 'error' };
  const { url, stop } = await startServer([binary, 'serve'], { cwd, env });
  try {
    assert.equal((await fetch(url)).status, 200);
    const credentials = { email: 'package@example.com', password: 'a package password' };
    const headers = { Authorization: `Bearer ${(await signUp(url, credentials)).accessToken}` };
    const reply = await fetch(`${url}/lookup/mtrs?q=6+12S+5W+14`, { headers });
    assert.equal((await reply.json()).county, 'Ottawa');
  } finally {
    await stop();
  }
}

async function checkInstall(folder, source) {
  mkdirSync(folder);
  writeFileSync(path.join(folder, 'package.json'), '{"private": true}');
  await run(folder, 'npm', 'install', source);
  for (const name of ['expo', 'react', 'react-native']) {
    assert.ok(!existsSync(path.join(folder, 'node_modules', name)), `${name} was installed`);
  }
  const binary = path.join(folder, 'node_modules/.bin/land-locator');
  const located = JSON.parse(await run(folder, binary, 'locate', '--json', '6-12n-5w-14 ne'));
  assert.equal(located.mtrs, '6 12N 5W 14 NE');
  await checkServe(binary, folder);
  console.log(`locate and serve work from ${path.basename(folder)}`);
}

await inScratchFolder(async (scratch) => {
  const tarball = await run(ROOT, 'npm', 'pack', '--silent', '--pack-destination', scratch);
  await Promise.all([
    checkInstall(path.join(scratch, 'tarball'), path.join(scratch, tarball)),
    checkInstall(path.join(scratch, 'git'), `git+${pathToFileURL(ROOT)}`),
  ]);
});
