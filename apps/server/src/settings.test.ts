import { expect, test } from 'vitest';
import { parseEnvironment, serverEnvironmentSchema } from './settings';

const proxySchema = serverEnvironmentSchema.pick({ TRUSTED_PROXIES: true });

test('TRUSTED_PROXIES takes addresses and ranges', () => {
  expect(parseEnvironment(proxySchema, { TRUSTED_PROXIES: '10.0.0.0/8, ::1' })).toEqual({
    TRUSTED_PROXIES: ['10.0.0.0/8', '::1'],
  });
});

test('an invalid TRUSTED_PROXIES is named in the error', () => {
  expect(() => parseEnvironment(proxySchema, { TRUSTED_PROXIES: 'true' })).toThrow(
    'Invalid settings: TRUSTED_PROXIES must list IP addresses or CIDR ranges',
  );
});
