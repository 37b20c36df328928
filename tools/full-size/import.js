// Usage: node tools/full-size/import.js [SHARE]. The whole needs about 5 GB of temporary space.
import path from 'node:path';
import { writeFullSizeForties, writeFullSizeSections } from './generate.js';
import { inScratchFolder } from '../scratchFolder.js';
import { measureCommand, megabytesOf } from './measure.js';

const share = Number(process.argv[2] ?? 1);
const WRITERS = { sections: writeFullSizeSections, forties: writeFullSizeForties };

await inScratchFolder(async (dataDir) => {
  const file = path.join(dataDir, 'input.geojson');
  for (const [noun, write] of Object.entries(WRITERS)) {
    await write(file, { share });
    await measureCommand(`Import of ${megabytesOf(file)} of ${noun}`, ['import', file], {
      dataDir,
    });
  }
});
