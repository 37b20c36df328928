/* global ErrorUtils */
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { withoutUserText } from '../utils/withoutUserText';

let firebase = null;

export function reportError(error) {
  firebase?.recordError(firebase.getCrashlytics(), withoutUserText(error));
}

export function setCrashUser(accountId) {
  firebase?.setUserId(firebase.getCrashlytics(), accountId ?? '');
}

export function startCrashReports() {
  if (!Constants.expoConfig.extra.hasFirebase[Platform.OS]) return;
  // Loaded only here, because a build without Firebase files lacks its native code.
  firebase = require('@react-native-firebase/crashlytics');
  // This installs Crashlytics's handler of unhandled errors.
  firebase.getCrashlytics();
  // A development build sends no reports, and its error screen needs the message.
  if (__DEV__) return;

  const handleCrash = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => handleCrash(withoutUserText(error), isFatal));
  // Crashlytics watches only React Native's promise polyfill, which Hermes does not use.
  globalThis.HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, error) => reportError(error),
  });
}
