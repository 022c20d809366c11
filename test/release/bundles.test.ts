import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { exportBundles, runExpo } from '../../scripts/expo-cli';
import { findStandIns, readJavaScript } from './stand-ins';

vi.setConfig({ testTimeout: 900_000 });

test.for(['ios', 'android'])('the %s production bundle contains no stand-in', async (platform) => {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'cheerline-bundle-'));
  onTestFinished(() => rm(outputDirectory, { recursive: true }));
  exportBundles('apps/mobile', [platform], outputDirectory);

  const bundle = await readJavaScript(outputDirectory);
  expect(bundle).toContain('/gauge/fill');
  expect(findStandIns(bundle)).toEqual([]);
});

test('the store build asks for no microphone, location or media-library permission', () => {
  const { ios, android } = JSON.parse(runExpo('apps/mobile', ['config', '--type', 'introspect', '--json']))
    ._internal.modResults;
  const androidPermissions = android.manifest.manifest['uses-permission']
    .filter((permission) => permission.$['tools:node'] !== 'remove')
    .map((permission) => permission.$['android:name'].replace('android.permission.', ''));

  expect(androidPermissions.sort()).toEqual(['CAMERA', 'INTERNET', 'VIBRATE']);
  // App Store validation requires the photo library text for the picker module, although it is never shown.
  expect(
    Object.keys(ios.infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
  ).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
});
