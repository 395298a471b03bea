import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';

const read = (path: string) => readFileSync(path, 'utf8');
const permissionsIn = (manifest: string) =>
  [...manifest.matchAll(/<uses-permission\s[^>]*permission\.(\w+)[^>]*>/g)].map(([tag, name]) => ({
    name,
    isRemoved: tag.includes('tools:node="remove"'),
  }));

const packages = readdirSync('node_modules').flatMap((name) =>
  name.startsWith('@') ? readdirSync(`node_modules/${name}`).map((it) => `${name}/${it}`) : [name],
);
const libraryManifests = packages
  .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
  .filter(existsSync);

// What `expo prebuild` wrote, merged with the installed libraries' own manifests. Those of the
// Maven packages that they depend on, such as WorkManager's, are seen only by a real build.
const appManifest = read('android/app/src/main/AndroidManifest.xml');
const declared = [appManifest, ...libraryManifests.map(read)].flatMap(permissionsIn);
const removed = new Set(declared.filter((it) => it.isRemoved).map((it) => it.name));
const android = new Set(declared.map((it) => it.name).filter((name) => !removed.has(name)));
assert.deepEqual([...android].sort(), [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
]);
// For the camera on Android 9 and older only.
assert.match(appManifest, /WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="28" tools:replace/);
assert.match(appManifest, /android:allowBackup="false"/);

const plist = read('ios/FarmGarden/Info.plist');
const listOf = (key: string) => {
  const items = new RegExp(`<key>${key}</key>\\s*<array>(.*?)</array>`, 's').exec(plist)?.[1] ?? '';
  return [...items.matchAll(/<string>(.*?)<\/string>/g)].map(([, item]) => item).sort();
};
const ios = [...plist.matchAll(/NS(\w+)UsageDescription/g)].map(([, name]) => name);
// The development client adds the local network, and removes it from release builds.
assert.deepEqual(ios.sort(), ['Camera', 'LocalNetwork', 'LocationWhenInUse', 'PhotoLibrary']);
assert.deepEqual(listOf('UIBackgroundModes'), ['fetch', 'processing']);
assert.deepEqual(listOf('BGTaskSchedulerPermittedIdentifiers'), [
  'com.expo.modules.backgroundtask.processing',
]);
// Neither push nor iCloud, which the notification and document libraries can ask for.
assert.doesNotMatch(read('ios/FarmGarden/FarmGarden.entitlements'), /<key>/);
