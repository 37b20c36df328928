import { randomBytes, randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { OperatorError } from '../operatorError.js';

const SECRET_FORMAT = /^v1:[\w-]{43}$/;

/** Linking is atomic and never replaces, so servers that start together agree on one secret. */
function createSecretFile(file) {
  const draft = `${file}.${randomUUID()}`;
  fs.mkdirSync(path.dirname(file), { recursive: true, mode: 0o700 });
  fs.writeFileSync(draft, `v1:${randomBytes(32).toString('base64url')}\n`, {
    mode: 0o600,
    flush: true,
  });
  try {
    fs.linkSync(draft, file);
  } catch (error) {
    if (error.code !== 'EEXIST') throw error;
  } finally {
    fs.unlinkSync(draft);
  }
}

/** AUTH_SECRET, or outside production a generated one that is kept in the data directory. */
export function loadSecret({ authSecret, dataDir }) {
  if (authSecret) return authSecret;
  const file = path.join(dataDir, 'auth-secret');
  if (!fs.existsSync(file)) createSecretFile(file);
  const secret = fs.readFileSync(file, 'utf8').trim();
  if (!SECRET_FORMAT.test(secret)) {
    throw new OperatorError(
      `${file} is damaged or from a newer release. Delete it to get a new secret; no data is lost.`,
    );
  }
  return secret;
}
