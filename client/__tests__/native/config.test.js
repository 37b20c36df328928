import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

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

function runTool(tool, args, settings) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...NO_SETTINGS };
  const options = { cwd: CLIENT, env: { ...env, ...settings } };
  return JSON.parse(
    execFileSync(process.execPath, [require.resolve(tool), ...args, '--json'], options),
  );
}

function generate(settings) {
  const config = runTool('expo/bin/cli', ['config', '--type', 'introspect'], settings);
  const { android, ios } = config._internal.modResults;
  const plugins = Object.keys(config._internal.pluginHistory);
  return { ...android, ...ios, manifest: android.manifest.manifest, extra: config.extra, plugins };
}

function linkedFirebase(platform, settings) {
  const args = ['react-native-config', '--platform', platform];
  const { dependencies } = runTool('expo/bin/autolinking', args, settings);
  return Object.keys(dependencies).filter((name) => name.includes('firebase'));
}

const nameOf = (element) => element.$['android:name'];

describe('with no settings', () => {
  let build;
  beforeAll(() => {
    build = generate();
  });

  test('Android asks only for the network and location while in use', () => {
    const asked = build.manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
    expect(asked.map(nameOf).sort()).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.INTERNET',
    ]);
  });

  test('iOS asks only for location while in use', () => {
    const asked = Object.keys(build.infoPlist).filter((key) => key.endsWith('UsageDescription'));
    // The development client finds Metro on the local network, and drops the key from a release.
    expect(asked.sort()).toEqual([
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
    ]);
    expect(build.infoPlist.UIBackgroundModes).toBeUndefined();
    expect(build.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsLocalNetworking: true });
  });

  test('both phones take the sign-in redirect', () => {
    const filters = build.manifest.application[0].activity[0]['intent-filter'];
    const schemes = filters.flatMap(({ data = [] }) => data.map(({ $ }) => $['android:scheme']));
    expect(schemes).toContain('com.landlocator.app');
    expect(build.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('com.landlocator.app');
  });

  test("Android's storage ceiling is raised from 6 MB", () => {
    expect(build.gradleProperties).toContainEqual(
      expect.objectContaining({ key: 'AsyncStorage_db_size_in_MB', value: '512' }),
    );
  });

  test('it is a development build for a local backend, without Firebase', () => {
    expect(build.plugins).toContain('expo-dev-client');
    expect(build.extra.serverUrl).toBe('http://localhost:3000');
    expect(build.plugins.join()).not.toMatch('firebase');
    expect([...linkedFirebase('android'), ...linkedFirebase('ios')]).toEqual([]);
  });
});

test('the settings reach the native projects', () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'land-locator-'));
  const settings = {
    PUBLIC_URL: 'https://locator.example.com/',
    GOOGLE_MAPS_ANDROID_KEY: 'android-key',
    GOOGLE_MAPS_IOS_KEY: 'ios-key',
    FIREBASE_ANDROID_FILE: path.join(folder, 'google-services.json'),
  };
  writeFileSync(settings.FIREBASE_ANDROID_FILE, '{}');
  const build = generate(settings);
  rmSync(folder, { recursive: true });

  expect(build.manifest.application[0]['meta-data']).toContainEqual({
    $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'android-key' },
  });
  expect(build.infoPlist.GMSApiKey).toBe('ios-key');
  expect(build.extra).toMatchObject({
    serverUrl: 'https://locator.example.com',
    hasFirebase: { android: true, ios: false },
  });
  expect(build.plugins).toContain('@react-native-firebase/crashlytics');
  expect(linkedFirebase('android', settings)).toHaveLength(2);
  expect(linkedFirebase('ios', settings)).toEqual([]);
});
