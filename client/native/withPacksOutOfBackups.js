const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

// iOS backs up Documents, and expo-file-system cannot exempt a folder. Android needs nothing:
// expo-secure-store's backup rules take in shared preferences alone.
const EXEMPT_PACKS = `\
    var packs = URL.documentsDirectory.appendingPathComponent("packs", isDirectory: true)
    var exempt = URLResourceValues()
    exempt.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: packs, withIntermediateDirectories: true)
    try? packs.setResourceValues(exempt)`;

module.exports = (config) =>
  withAppDelegate(config, (delegate) => {
    delegate.modResults.contents = CodeGenerator.mergeContents({
      tag: 'packs-out-of-backups',
      src: delegate.modResults.contents,
      newSrc: EXEMPT_PACKS,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return delegate;
  });
