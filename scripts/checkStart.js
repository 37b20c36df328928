import assert from 'node:assert/strict';
import { inScratchFolder } from '../tools/scratchFolder.js';
import { startServer } from '../tools/startServer.js';
import { ROOT } from './npm.js';

await inScratchFolder(async (dataDir) => {
  const env = { ...process.env, DATA_DIR: dataDir, PORT: '0', LOG_LEVEL: 'error' };
  const { url, stop } = await startServer(['scripts/start.js'], { cwd: ROOT, env });
  try {
    assert.match(await (await fetch(url)).text(), /\/_expo\/static\/js\/web\//);
    console.log('npm start builds and serves the web app');
  } finally {
    await stop();
  }
});
