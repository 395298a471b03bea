import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

// Reads what `expo prebuild` wrote. Libraries' own manifests are merged only by a real build.
const manifest = readFileSync('android/app/src/main/AndroidManifest.xml', 'utf8');
const android = [...manifest.matchAll(/<uses-permission [^>]*permission\.(\w+)[^>]*>/g)]
  .filter(([tag]) => !tag.includes('tools:node="remove"'))
  .map(([, name]) => name);
assert.deepEqual(android.sort(), ['ACCESS_COARSE_LOCATION', 'INTERNET', 'VIBRATE']);
assert.match(manifest, /android:allowBackup="false"/);

const plist = readFileSync('ios/FarmGarden/Info.plist', 'utf8');
const ios = [...plist.matchAll(/NS(\w+)UsageDescription/g)].map(([, name]) => name);
// The development client adds the local network, and removes it from release builds.
assert.deepEqual(ios.sort(), ['Camera', 'LocalNetwork', 'LocationWhenInUse', 'PhotoLibrary']);
assert.doesNotMatch(
  readFileSync('ios/FarmGarden/FarmGarden.entitlements', 'utf8'),
  /aps-environment/,
);
