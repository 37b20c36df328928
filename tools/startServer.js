import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

/** Runs a server's script with Node and waits for the address that it prints. */
export async function startServer(words, { cwd, env, errors = 'inherit' }) {
  const child = spawn(process.execPath, words, { cwd, env, stdio: ['ignore', 'pipe', errors] });
  for await (const line of createInterface(child.stdout)) {
    const [url] = line.match(/http:\/\/\S+$/) ?? [];
    if (url) return { url, pid: child.pid, stop: () => child.kill() && once(child, 'exit') };
  }
  throw new Error(`${words.join(' ')} stopped before it printed an address`);
}
