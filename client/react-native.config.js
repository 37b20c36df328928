const { buildSettings } = require('./native/buildSettings');

// Firebase's native code is linked only on a platform that has its configuration file.
const { firebaseFiles } = buildSettings();
const unconfigured = Object.keys(firebaseFiles).filter((platform) => !firebaseFiles[platform]);
const platforms = Object.fromEntries(unconfigured.map((platform) => [platform, null]));

module.exports = {
  dependencies: {
    '@react-native-firebase/app': { platforms },
    '@react-native-firebase/crashlytics': { platforms },
  },
};
