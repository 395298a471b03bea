const { withAndroidManifest } = require('expo/config-plugins');

const NAME = 'android.permission.WRITE_EXTERNAL_STORAGE';

/** Up to Android 9, expo-image-picker opens no camera without this. Later ones are never asked. */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    const others = manifest['uses-permission'].filter((it) => it.$['android:name'] !== NAME);
    const limited = {
      'android:name': NAME,
      'android:maxSdkVersion': '28',
      'tools:replace': 'android:maxSdkVersion',
    };
    manifest['uses-permission'] = [...others, { $: limited }];
    return mod;
  });
