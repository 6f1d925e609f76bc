const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const EXCLUSION_SOURCE = `    var documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var documentsResourceValues = URLResourceValues()
    documentsResourceValues.isExcludedFromBackup = true
    try? documentsUrl.setResourceValues(documentsResourceValues)`;

/**
 * Excludes the documents directory, which holds the photos, from iOS backups. No JavaScript API sets the flag, so
 * AppDelegate sets it at every launch. Prebuild fails if the template no longer has the anchor line.
 */
module.exports = function withIosBackupExclusion(config) {
  return withAppDelegate(config, (delegateConfig) => {
    delegateConfig.modResults.contents = CodeGenerator.mergeContents({
      src: delegateConfig.modResults.contents,
      newSrc: EXCLUSION_SOURCE,
      tag: 'threadlight-backup-exclusion',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '    //',
    }).contents;
    return delegateConfig;
  });
};
