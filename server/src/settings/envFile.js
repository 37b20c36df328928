import fs from 'node:fs';
import dotenv from 'dotenv';

// Windows PowerShell writes UTF-16, the one usual encoding with zero bytes.
function encodingOf(bytes) {
  if (!bytes.includes(0)) return 'utf-8';
  return bytes[0] === 0xfe ? 'utf-16be' : 'utf-16le';
}

/** Adds the settings of `.env` in the working directory to those that the environment lacks. */
export function loadEnvFile() {
  if (!fs.statSync('.env', { throwIfNoEntry: false })?.isFile()) return;
  const bytes = fs.readFileSync('.env');
  dotenv.populate(process.env, dotenv.parse(new TextDecoder(encodingOf(bytes)).decode(bytes)));
}
