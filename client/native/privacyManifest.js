// Apple does not always read the manifests of statically linked libraries, so the app repeats
// the reasons that React Native and the Expo modules give.
const API_REASONS = {
  FileTimestamp: ['C617.1', '3B52.1'],
  DiskSpace: ['E174.1', '85F4.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1'],
};

// A favourite may be the spot where its owner stood, and its label and note are their own words.
const KEPT_BY_BACKEND = ['EmailAddress', 'UserID', 'PreciseLocation', 'OtherUserContent'];

/** The app's PrivacyInfo.xcprivacy. Crash reports carry the account's id, and so count as linked. */
const privacyManifest = ({ sendsCrashReports }) => ({
  NSPrivacyTracking: false,
  NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
  NSPrivacyCollectedDataTypes: [
    ...KEPT_BY_BACKEND,
    ...(sendsCrashReports ? ['CrashData'] : []),
  ].map((type) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
});

module.exports = { privacyManifest };
