import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';

/** Stops the Expo CLI from contacting hosted services or downloading its DevTools. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs the Expo CLI in `projectDirectory` and returns its standard output. */
export function runExpo(projectDirectory: string, args: string[]): string {
  return execFileSync(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: projectDirectory,
    env: { ...process.env, ...EXPO_ENVIRONMENT, NODE_ENV: 'production' },
    encoding: 'utf8',
  });
}

export function exportBundles(projectDirectory: string, platforms: string[], outputDirectory: string): void {
  const platformArgs = platforms.flatMap((platform) => ['--platform', platform]);
  runExpo(projectDirectory, [
    'export',
    ...platformArgs,
    '--no-bytecode',
    '--output-dir',
    path.resolve(outputDirectory),
  ]);
}
