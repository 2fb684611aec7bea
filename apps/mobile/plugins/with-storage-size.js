const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// On Android, AsyncStorage holds 6 MB in all unless the build says otherwise, and a full vault's offline copy is larger.
// This is only a ceiling: the database grows as it is used.
const SIZE_IN_MB = '1024';

module.exports = (config) =>
  withGradleProperties(config, (project) => {
    project.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      project.modResults,
      'AsyncStorage_db_size_in_MB',
      SIZE_IN_MB,
    );
    return project;
  });
