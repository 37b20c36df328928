import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { startPostgres } from './cluster.js';

const [command, ...commandArguments] = process.argv.slice(2);
if (!command) {
  console.error('Usage: node tools/postgres/with-postgres.js COMMAND…');
  process.exit(2);
}

const postgres = await startPostgres();
try {
  const child = spawn(command, commandArguments, {
    stdio: 'inherit',
    env: { ...process.env, TEST_DATABASE_URL: postgres.url },
  });
  // Passed on rather than obeyed, so that the cluster is still removed.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => child.kill(signal));
  const [exitCode] = await once(child, 'exit');
  process.exitCode = exitCode ?? 1;
} finally {
  await postgres.stop();
}
