const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** A Bluetooth scanner that wakes counts as a new navigation device, for which Android would restart the app. */
module.exports = (config) =>
  withAndroidManifest(config, (manifest) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifest.modResults).$;
    const handled = new Set([...activity['android:configChanges'].split('|'), 'navigation']);
    activity['android:configChanges'] = [...handled].join('|');
    return manifest;
  });
