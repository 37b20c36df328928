const fs = require('node:fs');
const path = require('node:path');
const { parseEnv } = require('node:util');

const ROOT = path.join(__dirname, '../..');

// PowerShell writes UTF-16.
const textOf = (bytes) => new TextDecoder(bytes.includes(0) ? 'utf-16le' : 'utf-8').decode(bytes);

/** The settings of a phone build, from the environment and then the repository's one .env. */
function buildSettings() {
  const file = path.join(ROOT, '.env');
  const fromFile = fs.existsSync(file) ? parseEnv(textOf(fs.readFileSync(file))) : {};
  const env = { ...fromFile, ...process.env };
  const fileAt = (setting) => (setting ? path.resolve(ROOT, setting) : undefined);
  return {
    serverUrl: new URL(env.PUBLIC_URL || `http://localhost:${env.PORT || 3000}`).origin,
    mapsKeys: {
      android: env.GOOGLE_MAPS_ANDROID_KEY || undefined,
      ios: env.GOOGLE_MAPS_IOS_KEY || undefined,
    },
    firebaseFiles: {
      android: fileAt(env.FIREBASE_ANDROID_FILE),
      ios: fileAt(env.FIREBASE_IOS_FILE),
    },
  };
}

module.exports = { buildSettings };
