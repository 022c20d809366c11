import { afterEach, expect, test, vi } from 'vitest';
import { addDays, calculateAge, toDayKey } from './calendar';

afterEach(() => vi.unstubAllEnvs());

// Santiago's clocks skip from 00:00 to 01:00 on 2026-09-06.
test.for(['UTC', 'America/Santiago', 'America/Sao_Paulo', 'Pacific/Kiritimati'])(
  'the day changes at 15:00Z on a host in %s',
  (timeZone) => {
    vi.stubEnv('TZ', timeZone);
    expect(toDayKey(new Date('2026-09-05T14:59:59.999Z'))).toBe('2026-09-05');
    expect(toDayKey(new Date('2026-09-05T15:00:00Z'))).toBe('2026-09-06');
  },
);

test('addDays crosses a leap day', () => {
  expect(addDays('2028-03-01', -1)).toBe('2028-02-29');
});

test('someone born on 2012-02-29 turns 14 on 2026-03-01', () => {
  expect(calculateAge('2012-02-29', '2026-02-28')).toBe(13);
  expect(calculateAge('2012-02-29', '2026-03-01')).toBe(14);
});
