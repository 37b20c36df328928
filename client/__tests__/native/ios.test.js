import { firebaseOf, prebuild, PREBUILD_MS } from './prebuild';

const collectedBy = ({ privacy }) =>
  privacy.NSPrivacyCollectedDataTypes.map((data) =>
    data.NSPrivacyCollectedDataType.replace('NSPrivacyCollectedDataType', ''),
  );

let bare;
let full;

beforeAll(async () => {
  bare = await prebuild('ios');
  full = await prebuild('ios', {
    GOOGLE_MAPS_IOS_KEY: 'ios-key',
    FIREBASE_IOS_FILE: 'GoogleService-Info.plist',
  });
}, PREBUILD_MS);

describe.each([
  ['with no settings', () => bare],
  ['with a key and a Firebase file', () => full],
])('%s', (_name, build) => {
  test('a scene starts the app, as the iOS 27 SDK demands', () => {
    const { infoPlist, appDelegate } = build();
    const scenes = infoPlist.UIApplicationSceneManifest.UISceneConfigurations;
    expect(scenes.UIWindowSceneSessionRoleApplication).toHaveLength(1);
    expect(appDelegate).toContain('ExpoReactNativeFactoryProvider');
    expect(appDelegate).not.toContain('startReactNative');
  });

  test('it has a purpose string for all that it links, and runs nothing in the background', () => {
    const { infoPlist } = build();
    const purposes = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
    // The development client finds Metro on the local network, and drops the key from a release.
    expect(purposes.sort()).toEqual([
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
    ]);
    expect(infoPlist.UIBackgroundModes).toBeUndefined();
    expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsLocalNetworking: true });
  });

  test('it takes the sign-in redirect', () => {
    const [{ CFBundleURLSchemes }] = build().infoPlist.CFBundleURLTypes;
    expect(CFBundleURLSchemes).toContain('com.landlocator.app');
  });

  test('packs are kept out of backups', () => {
    expect(build().appDelegate).toMatch(/"packs".*isExcludedFromBackup = true.*let delegate/s);
  });

  test('its privacy manifest gives a reason for each guarded API, and tracks no one', () => {
    const { privacy } = build();
    expect(privacy.NSPrivacyTracking).toBe(false);
    expect(privacy.NSPrivacyAccessedAPITypes.map((api) => api.NSPrivacyAccessedAPIType)).toEqual(
      ['FileTimestamp', 'DiskSpace', 'SystemBootTime', 'UserDefaults'].map(
        (category) => `NSPrivacyAccessedAPICategory${category}`,
      ),
    );
    expect(collectedBy(build())).toEqual(
      expect.arrayContaining(['EmailAddress', 'UserID', 'PreciseLocation', 'OtherUserContent']),
    );
  });
});

test('with no settings, Google’s map and Firebase are left out', () => {
  expect(bare.infoPlist.GMSApiKey).toBeUndefined();
  expect(bare.podfile).not.toMatch(/react-native-maps\/Google|Firebase/);
  expect(bare.podfileProperties['ios.useFrameworks']).toBeUndefined();
  expect(bare.appDelegate).not.toMatch(/Firebase|GMSServices/);
  expect(firebaseOf(bare)).toEqual([]);
  expect(collectedBy(bare)).not.toContain('CrashData');
});

test('a key brings in Google’s map', () => {
  expect(full.infoPlist.GMSApiKey).toBe('ios-key');
  expect(full.podfile).toContain("pod 'react-native-maps/Google'");
  expect(full.appDelegate).toContain('GMSServices.provideAPIKey("ios-key")');
});

test('a Firebase file brings in its pods as static frameworks, and starts it at launch', () => {
  expect(full.podfile).toContain('$RNFirebaseDisableSPM = true');
  expect(full.podfileProperties).toMatchObject({
    'ios.useFrameworks': 'static',
    'ios.forceStaticLinking': '["RNFBApp","RNFBCrashlytics"]',
  });
  expect(full.appDelegate).toContain('FirebaseApp.configure()');
  expect(firebaseOf(full)).toHaveLength(2);
  expect(collectedBy(full)).toContain('CrashData');
});
