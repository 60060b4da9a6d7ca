import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';

const APP_DIRECTORY = join(__dirname, '../..');

// Introspection runs every config plugin without generating the native projects.
const config = JSON.parse(
  execSync('npx expo config --type introspect --json', { cwd: APP_DIRECTORY, encoding: 'utf8' }),
);
const { ios, android } = config._internal.modResults;

it('has one identifier on both platforms', () => {
  expect([config.ios.bundleIdentifier, config.android.package]).toEqual(['uk.prepline.app', 'uk.prepline.app']);
});

it('names icon and splash images that exist', () => {
  const [, splash] = config.plugins.find(([name]) => name === 'expo-splash-screen');
  const [, notifications] = config.plugins.find(([name]) => name === 'expo-notifications');
  const { foregroundImage, monochromeImage } = config.android.adaptiveIcon;
  const imagePaths = [
    config.icon,
    foregroundImage,
    monochromeImage,
    splash.image,
    splash.dark.image,
    notifications.icon,
  ];

  expect(imagePaths.filter((path) => !existsSync(join(APP_DIRECTORY, path)))).toEqual([]);
});

it('states a purpose for each protected API that the iOS binary links', () => {
  const purposes = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

  expect(Object.fromEntries(purposes)).toEqual({
    NSCameraUsageDescription: expect.stringMatching(/^Prepline uses the camera to/),
    NSLocationWhenInUseUsageDescription: expect.stringMatching(/^Prepline uses your location to/),
    NSMicrophoneUsageDescription: expect.stringMatching(/^Prepline uses the microphone to/),
    NSMotionUsageDescription: expect.stringMatching(/^Prepline does not read/),
    NSPhotoLibraryUsageDescription: expect.stringMatching(/^Prepline does not read/),
  });
});

it('declares only the background mode that sync uses', () => {
  expect(ios.infoPlist.UIBackgroundModes).toEqual(['processing']);
});

it('requests no entitlement', () => {
  expect(ios.entitlements).toEqual({});
});

it('adds only the Android permissions that the app uses', () => {
  const permissions = android.manifest.manifest['uses-permission']
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''));

  expect(permissions.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'RECORD_AUDIO',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

it("raises Android's storage limit to 256 MB", () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '256',
  });
});
