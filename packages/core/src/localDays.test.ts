import { afterEach, expect, test, vi } from 'vitest';
import { dayOf, startOfDay } from './periods';

afterEach(() => vi.unstubAllEnvs());

// Zones whose clocks change at midnight, by half an hour, or by a whole day.
test.each(['America/Santiago', 'America/Havana', 'Asia/Beirut', 'Africa/Cairo', 'Australia/Lord_Howe', 'Pacific/Apia'])(
  'in %s, each day of 2010 to 2026 starts where Date says',
  (zone) => {
    vi.stubEnv('TZ', zone);
    const wrongDays = [];
    for (let count = 0; count < 17 * 365; count++) {
      const day = new Date(Date.UTC(2010, 0, 1 + count)).toISOString().slice(0, 10);
      const start = startOfDay(day);
      const isFirstInstant = dayOf(start - 1) < day && dayOf(start) >= day;
      if (!isFirstInstant || start !== new Date(2010, 0, 1 + count).getTime()) wrongDays.push(day);
    }
    expect(wrongDays).toEqual([]);
  },
);
