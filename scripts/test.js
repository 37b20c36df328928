import { CLIENT, installMissing, npm, ROOT } from './npm.js';

await installMissing();
await npm(ROOT, 'run test:node');
await npm(CLIENT, 'test');
