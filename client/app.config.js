const { buildSettings } = require('./native/buildSettings');
const { privacyManifest } = require('./native/privacyManifest');
const { colors } = require('./src/theme/colors');

const LOCATION_ONLY_IN_USE = {
  locationWhenInUsePermission:
    'Your location gives the land description where you stand, and the distance to a section.',
  locationAlwaysPermission: false,
  locationAlwaysAndWhenInUsePermission: false,
  // Never shown. The App Store refuses an upload without it, since expo-location links CoreMotion.
  motionUsagePermission: 'Land Locator does not use your motion or fitness activity.',
};

// Expo's template and modules ask for these by default.
const UNWANTED_PERMISSIONS = [
  'SYSTEM_ALERT_WINDOW',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'VIBRATE',
].map((name) => `android.permission.${name}`);

const FIREBASE_PLUGINS = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
];

// Firebase's pods, once Swift Package Manager is off, build only as static frameworks.
const FIREBASE_LINKING = {
  useFrameworks: 'static',
  forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'],
};

module.exports = ({ config }) => {
  const { serverUrl, mapsKeys, firebaseFiles } = buildSettings();
  const hasFirebase = { android: Boolean(firebaseFiles.android), ios: Boolean(firebaseFiles.ios) };
  return {
    ...config,
    ios: {
      ...config.ios,
      googleServicesFile: firebaseFiles.ios,
      privacyManifests: privacyManifest({ sendsCrashReports: hasFirebase.ios }),
      // Plain HTTP reaches only a backend on the developer's own network.
      infoPlist: { NSAppTransportSecurity: { NSAllowsLocalNetworking: true } },
    },
    android: {
      ...config.android,
      adaptiveIcon: { ...config.android.adaptiveIcon, backgroundColor: colors.primary },
      blockedPermissions: UNWANTED_PERMISSIONS,
      googleServicesFile: firebaseFiles.android,
    },
    plugins: [
      [
        'expo-build-properties',
        { ios: { enableSceneSupport: true, ...(hasFirebase.ios && FIREBASE_LINKING) } },
      ],
      'expo-dev-client',
      ['expo-location', LOCATION_ONLY_IN_USE],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: colors.primary },
      ],
      [
        'react-native-maps',
        { androidGoogleMapsApiKey: mapsKeys.android, iosGoogleMapsApiKey: mapsKeys.ios },
      ],
      './native/withStorageRoom',
      './native/withPacksOutOfBackups',
      ...(hasFirebase.android || hasFirebase.ios ? FIREBASE_PLUGINS : []),
    ],
    extra: {
      serverUrl,
      hasFirebase,
      hasMapsKey: { android: Boolean(mapsKeys.android), ios: Boolean(mapsKeys.ios) },
    },
  };
};
