const { buildSettings } = require('./native/buildSettings');
const { colors } = require('./src/theme/colors');

const LOCATION_ONLY_IN_USE = {
  locationWhenInUsePermission:
    'Your location gives the land description where you stand, and the distance to a section.',
  locationAlwaysPermission: false,
  locationAlwaysAndWhenInUsePermission: false,
  motionUsagePermission: false,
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

module.exports = ({ config }) => {
  const { serverUrl, mapsKeys, firebaseFiles } = buildSettings();
  const hasFirebase = { android: Boolean(firebaseFiles.android), ios: Boolean(firebaseFiles.ios) };
  return {
    ...config,
    ios: {
      ...config.ios,
      googleServicesFile: firebaseFiles.ios,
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
      ...(hasFirebase.android || hasFirebase.ios ? FIREBASE_PLUGINS : []),
    ],
    extra: {
      serverUrl,
      hasFirebase,
      hasMapsKey: { android: Boolean(mapsKeys.android), ios: Boolean(mapsKeys.ios) },
    },
  };
};
