import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

const CLIENT = path.join(__dirname, '../..');

// Blank settings outrank a developer's own .env.
const NO_SETTINGS = {
  PUBLIC_URL: '',
  PORT: '',
  GOOGLE_MAPS_ANDROID_KEY: '',
  GOOGLE_MAPS_IOS_KEY: '',
  FIREBASE_ANDROID_FILE: '',
  FIREBASE_IOS_FILE: '',
};

const FIREBASE_FILES = {
  'google-services.json': '{}',
  'GoogleService-Info.plist': plist.build({ BUNDLE_ID: 'com.landlocator.app' }),
};

export const PREBUILD_MS = 240_000;

export const firebaseOf = ({ linked }) => linked.filter((name) => name.includes('firebase'));

/**
 * Generates the native projects of `platform` in a scratch folder, as a build does, and reads them.
 * A Firebase setting names one of FIREBASE_FILES.
 */
export async function prebuild(platform, settings = {}) {
  const folder = fs.mkdtempSync(path.join(tmpdir(), 'land-locator-'));
  const at = (file) => path.join(folder, file);
  const read = (file) => fs.readFileSync(at(file), 'utf8');
  const env = {
    ...process.env,
    CI: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    ...NO_SETTINGS,
  };
  for (const [name, value] of Object.entries(settings)) {
    env[name] = value in FIREBASE_FILES ? at(value) : value;
  }
  const run = (tool, cwd, ...args) =>
    execFileSync(process.execPath, [require.resolve(tool), ...args], { cwd, env, stdio: 'pipe' });

  async function android() {
    const file = at('android/app/src/main/AndroidManifest.xml');
    return {
      manifest: (await AndroidConfig.Manifest.readAndroidManifestAsync(file)).manifest,
      gradleProperties: read('android/gradle.properties'),
      appGradle: read('android/app/build.gradle'),
    };
  }

  const ios = () => ({
    infoPlist: plist.parse(read('ios/LandLocator/Info.plist')),
    privacy: plist.parse(read('ios/LandLocator/PrivacyInfo.xcprivacy')),
    appDelegate: read('ios/LandLocator/AppDelegate.swift'),
    podfile: read('ios/Podfile'),
    podfileProperties: JSON.parse(read('ios/Podfile.properties.json')),
  });

  try {
    for (const [name, text] of Object.entries(FIREBASE_FILES)) fs.writeFileSync(at(name), text);
    fs.copyFileSync(path.join(CLIENT, 'package.json'), at('package.json'));
    for (const name of ['app.json', 'app.config.js', 'assets', 'native', 'node_modules', 'src']) {
      fs.symlinkSync(path.join(CLIENT, name), at(name));
    }
    run('expo/bin/cli', folder, 'prebuild', '--no-install', '--platform', platform);
    const linking = ['react-native-config', '--platform', platform, '--json'];
    return {
      ...(await { android, ios }[platform]()),
      extra: JSON.parse(run('expo/bin/cli', folder, 'config', '--json')).extra,
      linked: Object.keys(JSON.parse(run('expo/bin/autolinking', CLIENT, ...linking)).dependencies),
    };
  } finally {
    fs.rmSync(folder, { recursive: true });
  }
}
