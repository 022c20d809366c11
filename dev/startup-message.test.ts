import { expect, test } from 'vitest';
import { formatStartupMessage } from './startup-message';

const environment = {
  PORT: 3000,
  APP_PORT: 8081,
  SEED: 'sample',
  apiUrl: 'http://localhost:3000',
  appUrl: 'http://localhost:8081',
};

test('the app address is omitted when nothing serves it', () => {
  expect(formatStartupMessage(environment, false)).not.toContain(environment.appUrl);
});

test('LAN_HOST adds the address for Expo Go', () => {
  expect(formatStartupMessage({ ...environment, LAN_HOST: '192.0.2.1' }, true)).toContain(
    'exp://192.0.2.1:8081',
  );
});

test('SEED=none explains how to make the first operator', () => {
  expect(formatStartupMessage({ ...environment, SEED: 'none' }, true)).toContain('grant-operator');
});
