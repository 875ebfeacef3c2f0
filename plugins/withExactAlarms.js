const { withAndroidManifest } = require('expo/config-plugins');

const NAME = 'android.permission.SCHEDULE_EXACT_ALARM';

/** Android 12 needs this for on-time reminders. From 13, USE_EXACT_ALARM in app.json serves. */
module.exports = function withExactAlarms(config) {
  return withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    manifest['uses-permission'] = [
      ...(manifest['uses-permission'] ?? []).filter(
        ({ $ }) => $['android:name'] !== NAME,
      ),
      { $: { 'android:name': NAME, 'android:maxSdkVersion': '32' } },
    ];
    return mod;
  });
};
