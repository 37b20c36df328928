import fs from 'node:fs';
import dotenv from 'dotenv';

/** Adds the settings of `.env` in the working directory to those that the environment lacks. */
export async function loadEnvFile() {
  if (!fs.statSync('.env', { throwIfNoEntry: false })?.isFile()) return;
  const bytes = fs.readFileSync('.env');
  // Windows PowerShell writes UTF-16, the one usual encoding with zero bytes.
  const text = bytes.includes(0)
    ? (await import('iconv-lite')).default.decode(bytes, 'utf-16')
    : bytes.toString();
  dotenv.populate(process.env, dotenv.parse(text));
}
