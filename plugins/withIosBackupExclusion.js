const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const SWIFT_SOURCE = `    var backupValues = URLResourceValues()
    backupValues.isExcludedFromBackup = true
    var documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    try? documentsUrl.setResourceValues(backupValues)`;

/** Excludes the Documents directory, which holds the receipt photos, from iCloud backups. */
module.exports = function withIosBackupExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'kafila-backup-exclusion',
      src: modConfig.modResults.contents,
      newSrc: SWIFT_SOURCE,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });
};
