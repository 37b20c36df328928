import pino from 'pino';

const STANDARD_ERROR = 2;

/** An error's message may quote what a user sent, so only its kind and its place are kept. */
const describeError = (error) => ({
  name: error.name,
  code: error.code,
  frames: error.stack?.split('\n').filter((line) => line.startsWith('    at ')),
});

// Buffered, so that a request never waits for a write. Lines are dropped if nobody reads them.
const bufferedOutput = () =>
  pino.destination({
    dest: STANDARD_ERROR,
    sync: false,
    minLength: 8192,
    maxLength: 8 * 1024 * 1024,
    periodicFlush: 250,
  });

/** JSON lines on standard error. Give it no token, email, search text or coordinate. */
export const createLog = (level, output = bufferedOutput()) =>
  pino({ level, base: undefined, serializers: { error: describeError } }, output);
