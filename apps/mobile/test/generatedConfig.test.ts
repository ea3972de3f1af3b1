// The Android manifest and Info.plist that Expo makes from app.json.
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { PALETTES } from '../src/design/tokens';
import * as catalogues from '../src/i18n/languages';

const config = JSON.parse(
  execFileSync(process.execPath, ['scripts/expo.js', 'config', '--type', 'introspect', '--json'], { encoding: 'utf8' }),
);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;
const application = manifest.application[0].$;

function permissions(isRemoved) {
  const entries = manifest['uses-permission'].filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved);
  return entries.map(({ $ }) => $['android:name'].replace('android.permission.', '')).sort();
}

test('Android asks for the network alone, and strikes out what the template and libraries would add', () => {
  expect(permissions(false)).toEqual(['INTERNET']);
  expect(permissions(true)).toEqual([
    'READ_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('both platforms can reach a plain HTTP server on the mill’s own network', () => {
  expect(application['android:usesCleartextTraffic']).toBe('true');
  expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
});

test('Android’s cloud backup is off, and iOS does not show the books in Files', () => {
  expect(application['android:allowBackup']).toBe('false');
  expect(ios.infoPlist).not.toHaveProperty('UIFileSharingEnabled');
});

test('iOS asks only for the local network, and says why', () => {
  expect(Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'))).toEqual([
    ['NSLocalNetworkUsageDescription', expect.stringContaining('mill’s own server')],
  ]);
});

test('the launch screen is our icon on our colours, light and dark', () => {
  const ground = ({ resources }) => resources.color.find(({ $ }) => $.name === 'splashscreen_background')?._;
  expect([ground(android.colors), ground(android.colorsNight)]).toEqual([
    PALETTES.light.header,
    PALETTES.dark.background,
  ]);
  const [, { image, dark }] = config.plugins.find(([name]) => name === 'expo-splash-screen');
  expect([image, dark.image]).toEqual(Array(2).fill(config.android.adaptiveIcon.foregroundImage));
  expect(existsSync(`apps/mobile/${image}`)).toBe(true);
  // Without this, iOS would show the light one at night too.
  expect(ios.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
});

test('both platforms know the app’s languages, and its name in Hindi', () => {
  expect(ios.infoPlist.CFBundleLocalizations).toEqual(Object.keys(catalogues).sort());
  expect(application['android:localeConfig']).toBe('@xml/locales_config');
  const hindi = JSON.parse(readFileSync(`apps/mobile/${config.locales.hi}`, 'utf8'));
  expect([hindi.android.app_name, hindi.ios.CFBundleDisplayName]).toEqual(Array(2).fill(catalogues.hi.appName));
});
