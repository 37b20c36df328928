import { once } from 'node:events';
import { OperatorError } from '../operatorError.js';

const LONGEST_LINE = 1_000_000;

// A reader such as `head` may stop early; that is not a fault.
function stopQuietly(error) {
  if (error.code !== 'EPIPE') throw error;
  process.exit();
}

/** Writes to standard output, as fast as its reader takes it. */
export async function print(text) {
  if (!process.stdout.listeners('error').includes(stopQuietly)) {
    process.stdout.on('error', stopQuietly);
  }
  if (!process.stdout.write(text)) await once(process.stdout, 'drain');
}

async function* decoded(chunks) {
  const { decoderFor } = await import('#locator/decode');
  let decoder = null;
  for await (const chunk of chunks) {
    decoder ??= decoderFor(chunk);
    yield decoder ? decoder.decode(chunk, { stream: true }) : chunk.toString();
  }
  if (decoder) yield decoder.decode();
}

/** The lines of standard input, in lists, as they arrive. */
export async function* inputLines() {
  let rest = '';
  let endedInReturn = false;
  for await (const text of decoded(process.stdin)) {
    if (text === '') continue;
    const fresh = endedInReturn && text.startsWith('\n') ? text.slice(1) : text;
    endedInReturn = text.endsWith('\r');
    const lines = fresh.split(/\r\n|\r|\n/);
    lines[0] = rest + lines[0];
    rest = lines.pop();
    yield lines;
    if (rest.length > LONGEST_LINE) {
      throw new OperatorError('A line of the input is over a million characters long.');
    }
  }
  if (rest !== '') yield [rest];
}
