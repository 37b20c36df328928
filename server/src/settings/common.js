import path from 'node:path';

/** The settings that every command needs. */
export function commonSettings(env = process.env) {
  const production = env.NODE_ENV === 'production' || /^\s*https:/i.test(env.PUBLIC_URL ?? '');
  return {
    dataDir: path.resolve(env.DATA_DIR || 'data'),
    production,
    allowsEstimates: !production,
  };
}
