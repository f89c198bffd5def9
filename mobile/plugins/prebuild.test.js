/* global afterAll, beforeAll, expect, test */
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');

const app = path.join(__dirname, '..');
const copies = [];

/** Generates the native projects in a copy of the app, and returns a reader of their files. */
function prebuild(dsn = '') {
  const copy = fs.mkdtempSync(path.join(tmpdir(), 'gainline-prebuild-'));
  copies.push(copy);
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    fs.cpSync(path.join(app, name), path.join(copy, name), { recursive: true });
  }
  fs.symlinkSync(path.join(app, '../node_modules'), path.join(copy, 'node_modules'), 'junction');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: copy,
    stdio: 'pipe',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_SENTRY_DSN: dsn },
  });
  return (file) => fs.readFileSync(path.join(copy, file), 'utf8');
}

let read;
beforeAll(() => {
  read = prebuild();
}, 180_000);
afterAll(() => copies.forEach((copy) => fs.rmSync(copy, { recursive: true })));

const manifest = () => read('android/app/src/main/AndroidManifest.xml');
const infoPlist = () => read('ios/Gainline/Info.plist');

test('both platforms open gainline:// links', () => {
  expect(manifest()).toContain('android:scheme="gainline"');
  expect(infoPlist()).toMatch(/CFBundleURLSchemes<\/key>\s*<array>\s*<string>gainline</);
});

test('iOS starts the app from a scene, without which iOS 27 ends it at launch', () => {
  expect(infoPlist()).toMatch(/UIApplicationSceneManifest[^]*<string>EXExpoAppSceneDelegate</);
  const appDelegate = read('ios/Gainline/AppDelegate.swift');
  expect(appDelegate).toContain('ExpoReactNativeFactoryProvider');
  expect(appDelegate).not.toContain('startReactNative');
  // Expo's modules register the background task from this call, which needs no scene.
  expect(appDelegate).toContain('super.application(application, didFinishLaunchingWithOptions');
});

test('Android keeps the data out of backups, and has room for it', () => {
  expect(manifest()).toContain('android:allowBackup="false"');
  expect(read('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=200$/m);
});

test('both platforms keep their pickers and system bars light in dark mode', () => {
  expect(read('android/app/src/main/res/values/strings.xml')).toMatch(/interface_style".*>light</);
  expect(infoPlist()).toMatch(/UIUserInterfaceStyle<\/key>\s*<string>Light</);
});

test('Android asks only for what the app uses, and strikes out what libraries would add', () => {
  const tags = manifest().match(/<uses-permission [^>]*>/g);
  const names = (removed) =>
    tags
      .filter((tag) => tag.includes('tools:node="remove"') === removed)
      .map((tag) => /permission\.(\w+)"/.exec(tag)[1]);
  expect(names(false)).toEqual(['INTERNET', 'VIBRATE']);
  expect(names(true)).toEqual(expect.arrayContaining(['READ_EXTERNAL_STORAGE', 'USE_BIOMETRIC']));
});

test('iOS can pull in the background, with no push entitlement and no other permission', () => {
  expect(infoPlist()).toContain('com.expo.modules.backgroundtask.processing');
  expect(infoPlist()).not.toMatch(/remote-notification|UsageDescription/);
  expect(read('ios/Gainline/Gainline.entitlements')).not.toContain('aps-environment');
});

test('Sentry joins the build only when a DSN is set', () => {
  const buildFiles = ['android/app/build.gradle', 'ios/Gainline.xcodeproj/project.pbxproj'];
  const readWithDsn = prebuild('http://key@127.0.0.1/1');
  for (const file of buildFiles) {
    expect(read(file)).not.toMatch(/sentry/i);
    expect(readWithDsn(file)).toMatch(/sentry/i);
  }
}, 180_000);
