import { readFileSync } from 'node:fs';
import { firebaseOf, prebuild, PREBUILD_MS } from './prebuild';

const nameOf = (element) => element.$['android:name'];
const mapsKeyOf = ({ manifest }) =>
  manifest.application[0]['meta-data'].find((data) => nameOf(data).endsWith('geo.API_KEY'))?.$[
    'android:value'
  ];

let bare;
let full;

beforeAll(async () => {
  bare = await prebuild('android');
  full = await prebuild('android', {
    PUBLIC_URL: 'https://locator.example.com/',
    GOOGLE_MAPS_ANDROID_KEY: 'android-key',
    FIREBASE_ANDROID_FILE: 'google-services.json',
  });
}, PREBUILD_MS);

describe.each([
  ['with no settings', () => bare],
  ['with a key and a Firebase file', () => full],
])('%s', (_name, build) => {
  test('it asks only for the network and location while in use', () => {
    const asked = build().manifest['uses-permission'].filter(({ $ }) => !$['tools:node']);
    expect(asked.map(nameOf).sort()).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.INTERNET',
    ]);
  });

  test('it takes the sign-in redirect', () => {
    const filters = build().manifest.application[0].activity[0]['intent-filter'];
    const schemes = filters.flatMap(({ data = [] }) => data.map(({ $ }) => $['android:scheme']));
    expect(schemes).toContain('com.landlocator.app');
  });

  test('the storage ceiling is raised from 6 MB', () => {
    expect(build().gradleProperties).toMatch(/^AsyncStorage_db_size_in_MB=512$/m);
  });

  test('backups take in no files, and so no packs', () => {
    const application = build().manifest.application[0].$;
    for (const attribute of ['android:fullBackupContent', 'android:dataExtractionRules']) {
      const rules = require.resolve(
        `expo-secure-store/android/src/main/res/${application[attribute].slice(1)}.xml`,
      );
      const included = readFileSync(rules, 'utf8').match(/(?<=<include domain=")\w+/g);
      expect(new Set(included)).toEqual(new Set(['sharedpref']));
    }
  });
});

test('with no settings, it is built for a local backend, without a map or Firebase', () => {
  expect(bare.extra).toMatchObject({
    serverUrl: 'http://localhost:3000',
    hasMapsKey: { android: false },
  });
  expect(mapsKeyOf(bare)).toBeUndefined();
  expect(bare.appGradle).not.toMatch(/google-services|crashlytics/);
  expect(firebaseOf(bare)).toEqual([]);
});

test('the settings reach the project', () => {
  expect(full.extra).toEqual({
    serverUrl: 'https://locator.example.com',
    hasFirebase: { android: true, ios: false },
    hasMapsKey: { android: true, ios: false },
  });
  expect(mapsKeyOf(full)).toBe('android-key');
  expect(full.appGradle).toMatch(/google-services/);
  expect(full.appGradle).toMatch(/crashlytics/);
  expect(firebaseOf(full)).toHaveLength(2);
});
