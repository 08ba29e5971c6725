import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

/** The path matches `src/adapters/native/files.ts`. */
const SWIFT_SOURCE = `    var crestDirectory = URL.documentsDirectory.appendingPathComponent("crests", isDirectory: true)
    var crestResourceValues = URLResourceValues()
    crestResourceValues.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: crestDirectory, withIntermediateDirectories: true)
    try? crestDirectory.setResourceValues(crestResourceValues)`;

/** Keeps crests out of iCloud backups, for which expo-file-system has no API. AsyncStorage excludes itself. */
const withCrestBackupExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (delegateConfig) => {
    delegateConfig.modResults.contents = CodeGenerator.mergeContents({
      src: delegateConfig.modResults.contents,
      newSrc: SWIFT_SOURCE,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      tag: 'crest-backup-exclusion',
      comment: '    //',
    }).contents;
    return delegateConfig;
  });

export default withCrestBackupExclusion;
