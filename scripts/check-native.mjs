// Bundles for both phones, generates both native projects, and checks what they declare. It needs no SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
  cpSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { expo } from './lib/expo.mjs';

// Elsewhere, so that a developer's own ios/ and android/ are left alone.
const folder = mkdtempSync(join(tmpdir(), 'timer-native-'));
const read = (path) => readFileSync(join(folder, path), 'utf8');

expo(['export', '-p', 'ios', '-p', 'android', '--output-dir', '.expo/phones']);
for (const platform of ['ios', 'android']) {
  assert.match(
    readdirSync(`.expo/phones/_expo/static/js/${platform}`).join(),
    /\.hbc/,
  );
}

for (const name of ['app.json', 'package.json', 'assets', 'plugins', 'modules'])
  cpSync(name, join(folder, name), { recursive: true });
symlinkSync(resolve('node_modules'), join(folder, 'node_modules'), 'junction');
expo(['prebuild', folder, '--no-install']);

const manifest = read('android/app/src/main/AndroidManifest.xml');
assert.match(manifest, /android:allowBackup="false"/);
assert.match(manifest, /USE_EXACT_ALARM/);
assert.match(manifest, /SCHEDULE_EXACT_ALARM" android:maxSdkVersion="32"/);
assert.match(manifest, /android:scheme="taskswitch"/);
assert.match(
  read('android/app/src/release/AndroidManifest.xml'),
  /INTERNET" tools:node="remove"/,
);

const APP = 'ios/TaskSwitchingTimer';
const info = read(`${APP}/Info.plist`);
assert.match(info, /NSSupportsLiveActivities<\/key>\s*<true\/>/);
assert.match(info, /<string>taskswitch<\/string>/);
assert.doesNotMatch(info, /UIBackgroundModes/);

// Built with the iOS 27 SDK, an app with no scene stops at launch.
assert.match(info, /UIApplicationSceneManifest[^]*EXExpoAppSceneDelegate/);
const appDelegate = read(`${APP}/AppDelegate.swift`);
assert.match(appDelegate, /ExpoReactNativeFactoryProvider/);
assert.doesNotMatch(appDelegate, /startReactNative/);
assert.match(appDelegate, /RCTLinkingManager\.application\(app, open: url/);

const entitlements = () => read(`${APP}/TaskSwitchingTimer.entitlements`);
assert.doesNotMatch(entitlements(), /aps-environment/);
assert.match(entitlements(), /time-sensitive<\/key>\s*<true\/>/);
assert.match(
  read(`${APP}.xcodeproj/project.pbxproj`),
  /com\.apple\.product-type\.app-extension/,
);
assert.match(
  read('ios/ExpoWidgetsTarget/Info.plist'),
  /com\.apple\.widgetkit-extension/,
);
assert.match(
  read('ios/ExpoWidgetsTarget/index.swift'),
  /WidgetLiveActivity\(\)/,
);

const linked = execFileSync(
  process.execPath,
  [
    'node_modules/expo/bin/autolinking',
    'resolve',
    '--platform',
    'apple',
    '--json',
  ],
  { encoding: 'utf8' },
);
assert.match(linked, /BackupExclusionModule/);
assert.match(linked, /AnswerJournalModule/);
assert.match(linked, /AnswerJournalSubscriber/);

expo(['prebuild', folder, '--no-install', '-p', 'ios'], { APPLE_TEAM: 'free' });
assert.doesNotMatch(entitlements(), /time-sensitive/);

rmSync(folder, { recursive: true });
console.log('Both native projects declare what they should.');
