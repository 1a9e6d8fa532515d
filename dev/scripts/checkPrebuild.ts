// Generates both native projects in a temporary directory and checks their widget targets and
// permissions. It needs no network and no native toolchain. Usage: npx tsx dev/scripts/checkPrebuild.ts
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { AndroidConfig, IOSConfig } from 'expo/config-plugins';

import { WIDGET_NAME, WIDGET_URL } from '@/constants/widget';

import { repositoryRoot, toolEnvironment } from './environment';

const PREBUILD_INPUTS = ['package.json', 'app.config.ts', 'assets', 'constants', 'widgets'];

const EXPECTED_IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'BLUETOOTH',
  'BLUETOOTH_CONNECT',
  'CAMERA',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'RECORD_AUDIO',
  'VIBRATE',
  'WAKE_LOCK',
  'WRITE_EXTERNAL_STORAGE',
].map((name) => `android.permission.${name}`);

const urlScheme = new URL(WIDGET_URL).protocol.replace(':', '');

const readText = (...segments: string[]) => fs.readFileSync(path.join(...segments), 'utf8');

function runPrebuild(projectRoot: string): void {
  for (const name of PREBUILD_INPUTS) {
    fs.cpSync(path.join(repositoryRoot, name), path.join(projectRoot, name), { recursive: true });
  }
  fs.symlinkSync(path.join(repositoryRoot, 'node_modules'), path.join(projectRoot, 'node_modules'));
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: projectRoot,
    env: { ...toolEnvironment, CI: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function checkIosProject(projectRoot: string): void {
  const project = IOSConfig.XcodeUtils.getPbxproj(projectRoot);
  const hasExtension = IOSConfig.Target.getNativeTargets(project).some(([, target]) =>
    IOSConfig.Target.isTargetOfType(target, IOSConfig.Target.TargetType.EXTENSION),
  );
  assert(hasExtension, 'The Xcode project has no app extension target');
  assert.match(
    readText(projectRoot, 'ios/ExpoWidgetsTarget/index.swift'),
    new RegExp(`${WIDGET_NAME}\\(\\)`),
  );

  const infoPlist = readText(projectRoot, 'ios/Twofold/Info.plist');
  assert(infoPlist.includes(`<string>${urlScheme}</string>`), `Info.plist lacks "${urlScheme}"`);
  const usageEntries = [
    ...infoPlist.matchAll(/<key>(\w+UsageDescription)<\/key>\s*<string>(.*)</g),
  ];
  assert.deepEqual(usageEntries.map(([, key]) => key).sort(), EXPECTED_IOS_USAGE_KEYS);
  for (const [, key, text] of usageEntries) {
    assert(text?.startsWith('Twofold '), `${key} has a library's default text: "${text}"`);
  }
}

async function checkAndroidProject(projectRoot: string): Promise<void> {
  const sourceDirectory = path.join(projectRoot, 'android/app/src/main');
  const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(sourceDirectory, 'AndroidManifest.xml'),
  );
  const { receiver = [] } = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  assert(
    receiver.some(({ $ }) => $['android:name'] === `.widget.${WIDGET_NAME}`),
    `AndroidManifest.xml has no receiver for the widget "${WIDGET_NAME}"`,
  );
  assert.match(
    readText(sourceDirectory, `res/xml/widgetprovider_${WIDGET_NAME.toLowerCase()}.xml`),
    /android:updatePeriodMillis="1800000"/,
  );
  assert(
    AndroidConfig.Scheme.hasScheme(urlScheme, manifest),
    `AndroidManifest.xml lacks the scheme "${urlScheme}"`,
  );

  const requestedPermissions = (manifest.manifest['uses-permission'] ?? [])
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);
  assert.deepEqual(requestedPermissions.sort(), EXPECTED_ANDROID_PERMISSIONS);
}

async function checkPrebuild(): Promise<void> {
  const projectRoot = fs.mkdtempSync(path.join(os.tmpdir(), 'twofold-prebuild-'));
  try {
    runPrebuild(projectRoot);
    checkIosProject(projectRoot);
    await checkAndroidProject(projectRoot);
    console.log('Prebuild generated both widget targets and the expected permissions.');
  } finally {
    fs.rmSync(projectRoot, { recursive: true });
  }
}

void checkPrebuild();
