// Generates the iOS and Android projects in a temporary copy, with no SDK and no network, and
// checks what they declare.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';

import plist from '@expo/plist';
import configPlugins from 'expo/config-plugins.js';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..');
const HOST = 'vadrouille.example';
const BUGSNAG_API_KEY = 'a'.repeat(32);
const INPUT_PATHS = [
  ...['app.config.ts', 'app.json', 'assets', 'package.json', 'plugins'].map(
    (name) => `frontend/${name}`,
  ),
  'dev/app.config.ts',
  'dev/package.json',
];

const workDirectory = mkdtempSync(path.join(tmpdir(), 'vadrouille-prebuild-'));
process.on('exit', () => rmSync(workDirectory, { recursive: true }));
symlinkSync(path.join(ROOT_DIRECTORY, 'node_modules'), path.join(workDirectory, 'node_modules'));
for (const inputPath of INPUT_PATHS) {
  cpSync(path.join(ROOT_DIRECTORY, inputPath), path.join(workDirectory, inputPath), {
    recursive: true,
  });
}

/** Runs `expo prebuild` in `workspace`, and returns readers of the generated files. */
function generateProjects(workspace, environment) {
  const cwd = path.join(workDirectory, workspace);
  execFileSync(path.join(ROOT_DIRECTORY, 'node_modules/.bin/expo'), ['prebuild', '--no-install'], {
    cwd,
    env: { ...process.env, CI: 'true', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
    stdio: 'pipe',
    encoding: 'utf8',
  });
  const readText = (filePath) => readFileSync(path.join(cwd, filePath), 'utf8');
  return {
    readText,
    readPlist: (filePath) => plist.default.parse(readText(`ios/${filePath}`)),
    readXml: (filePath) =>
      configPlugins.XML.parseXMLAsync(readText(`android/app/src/main/${filePath}`)),
  };
}

const { readText, readPlist, readXml } = generateProjects('frontend', {
  EXPO_PUBLIC_API_URL: `https://${HOST}`,
  EXPO_PUBLIC_BUGSNAG_API_KEY: BUGSNAG_API_KEY,
  ANDROID_MAPS_API_KEY: 'map-key',
});
const infoPlist = readPlist('Vadrouille/Info.plist');
const appDelegate = readText('ios/Vadrouille/AppDelegate.swift');
const launchSource = /didFinishLaunchingWithOptions.*?return super/s.exec(appDelegate)[0];
const { manifest } = await readXml('AndroidManifest.xml');
const [application] = manifest.application;

test('iOS uses the scene life cycle, without which iOS 27 ends the app at launch', () => {
  const scenes = infoPlist.UIApplicationSceneManifest.UISceneConfigurations;
  assert.equal(
    scenes.UIWindowSceneSessionRoleApplication[0].UISceneDelegateClassName,
    'EXExpoAppSceneDelegate',
  );
  assert.match(appDelegate, /class AppDelegate: .*ExpoReactNativeFactoryProvider/);
  assert.doesNotMatch(appDelegate, /UIWindow\(frame/);
});

test('iOS has the entitlement for links, and none for remote notifications', () => {
  assert.deepEqual(
    { ...readPlist('Vadrouille/Vadrouille.entitlements') },
    {
      'com.apple.developer.associated-domains': [`applinks:${HOST}`],
    },
  );
});

test('iOS declares its background modes, and each permission in both languages', () => {
  assert.deepEqual(infoPlist.UIBackgroundModes.toSorted(), [
    'audio',
    'fetch',
    'location',
    'processing',
  ]);
  const frenchStrings = readText('ios/Vadrouille/Supporting/fr.lproj/InfoPlist.strings');
  for (const name of ['Camera', 'LocationWhenInUse', 'Motion', 'PhotoLibrary']) {
    assert.match(infoPlist[`NS${name}UsageDescription`], /^Vadrouille /);
    assert.match(frenchStrings, new RegExp(`NS${name}UsageDescription`));
  }
  assert.doesNotMatch(Object.keys(infoPlist).join(), /Microphone|LocationAlways|FaceID/);
});

test('iOS backs up everything but regions and caches', () => {
  assert.equal(infoPlist.RCTAsyncStorageExcludeFromBackup, false);
  const loopSource = /for directoryName in \["regions","no-backup"\] \{(.*?)\}/s.exec(
    launchSource,
  )[1];
  // In this order: the attribute can be set only on a directory that exists.
  const statementPatterns = [
    /var directoryURL = .*\.documentDirectory.*\s+\.appendingPathComponent\(directoryName,/,
    /resourceValues\.isExcludedFromBackup = true/,
    /createDirectory\(at: directoryURL,/,
    /directoryURL\.setResourceValues\(resourceValues\)/,
  ];
  assert.match(loopSource, new RegExp(statementPatterns.map(({ source }) => source).join('[^]*')));
});

test('Android backs up everything but regions, caches and the token', async () => {
  const readRules = (attribute) => readXml(`res/${application.$[attribute].slice(1)}.xml`);
  const extractionRules = (await readRules('android:dataExtractionRules'))['data-extraction-rules'];
  assert.equal(application.$['android:allowBackup'], 'true');
  for (const rules of [
    (await readRules('android:fullBackupContent'))['full-backup-content'],
    extractionRules['cloud-backup'][0],
    extractionRules['device-transfer'][0],
  ]) {
    assert.equal(rules.include, undefined);
    assert.deepEqual(
      rules.exclude.map(({ $ }) => `${$.domain}:${$.path}`),
      ['sharedpref:.', 'file:regions', 'file:no-backup'],
    );
  }
});

test('Android declares only the permissions in use', () => {
  const names = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  assert.deepEqual(names.toSorted(), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'READ_EXTERNAL_STORAGE',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('Android opens the links to places, areas and towns', () => {
  const filter = application.activity[0]['intent-filter'].find(
    ({ $ }) => $?.['android:autoVerify'],
  );
  assert.deepEqual(
    filter.data.map(({ $ }) => ({ ...$ })),
    ['/place/', '/area/', '/town/'].map((pathPrefix) => ({
      'android:scheme': 'https',
      'android:host': HOST,
      'android:pathPrefix': pathPrefix,
    })),
  );
});

test('both platforms link and start the native crash reporter', () => {
  const startPattern = new RegExp(`Configuration\\("${BUGSNAG_API_KEY}"\\).*Bugsnag\\.start`, 's');
  assert.match(readText('ios/Podfile'), /^ {2}pod 'Bugsnag'/m);
  assert.match(appDelegate, /^import Bugsnag$/m);
  assert.match(launchSource, startPattern);
  assert.match(readText('android/app/build.gradle'), /com\.bugsnag:bugsnag-android:/);
  assert.match(
    readText('android/app/src/main/java/app/vadrouille/MainApplication.kt'),
    startPattern,
  );
});

test('the development build needs no variable, and shares no link scheme with the release', () => {
  const listSchemes = ({ CFBundleURLTypes }) =>
    CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes);
  const developmentPlist = generateProjects('dev', {}).readPlist('VadrouilleDev/Info.plist');
  assert(developmentPlist.UIApplicationSceneManifest);
  assert.deepEqual(
    listSchemes(developmentPlist).filter((scheme) => listSchemes(infoPlist).includes(scheme)),
    [],
  );
});
