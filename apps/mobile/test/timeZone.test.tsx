// As on Hermes, Date stays in the zone that the app started in, while the system and Intl move to the new one.
import { afterEach, expect, jest, test } from '@jest/globals';
import * as core from '@mill/core';
import { act, screen, waitFor } from '@testing-library/react-native';
import { clerk } from '../../../packages/core/test/testMill';
import { formatWhen } from '../src/i18n/dates';
import { books, press } from './ownersPhone';

const { DateTimeFormat } = Intl;
const realNow = Date.now;

afterEach(() => jest.restoreAllMocks());

/** `Format` stands in for the system's date formatter. */
function moveTo(timeZone, Format = DateTimeFormat) {
  jest.spyOn(jest.requireMock('expo-localization'), 'getCalendars').mockReturnValue([{ timeZone }]);
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation((locale, options) => new Format(locale, { timeZone, ...options }));
}

function setClock(iso) {
  const aheadMs = Date.parse(iso) - realNow();
  jest.spyOn(Date, 'now').mockImplementation(() => realNow() + aheadMs);
}

const boundsOf = (period) => Object.values(core.rangeOf(core.parsePeriod(period))).map(core.toIso);

const year = new Date().getUTCFullYear() + 1;

test('after a change of zone, today and every earlier day are cut in the new one', async () => {
  const owner = clerk(books());
  const ramu = await act(() => owner.customer('Ramu'));
  for (const [time, rupees] of [
    ['01-31T12', 1],
    ['01-31T20', 20],
    ['02-01T06', 300],
  ]) {
    setClock(`${year}-${time}:00:00Z`);
    await act(() => owner.pay(ramu, rupees));
  }
  const paidIn = async (period) => (await owner.summary(`${year}-${period}`)).paymentsPaise / 100;

  moveTo('Asia/Kathmandu');
  await screen.findByLabelText(/^Cash collected: ₹320.00/);
  expect([await paidIn('01'), await paidIn('02')]).toEqual([1, 320]);

  moveTo('America/Los_Angeles');
  await screen.findByLabelText(/^Cash collected: ₹321.00/);
  expect([await paidIn('01'), await paidIn('02')]).toEqual([321, 0]);
  expect(formatWhen(Date.parse(`${year}-02-01T06:00:00Z`), `${year}-01-31`)).toMatch(/^10:00\spm$/i);
  await press('Reports', 'tab');
  await screen.findByText(/^Today.*31 Jan/);
});

test('a new zone that differs only in summer redraws the figures too', async () => {
  const owner = clerk(books());
  const ramu = await act(() => owner.customer('Ramu'));
  setClock(`${year}-10-01T01:00:00+01:30`);
  await act(() => owner.pay(ramu, 7));
  setClock(`${year}-11-15T12:00:00Z`);
  moveTo('Europe/London');
  await press('Reports', 'tab');
  await screen.findByText(/^Today.*15 Nov/);
  await press('Month', 'radio');
  await press('Previous month');
  await screen.findByLabelText(/^Net: ₹7.00/);

  moveTo('Africa/Abidjan');
  await screen.findByLabelText(/^Net: ₹0.00/);
});

test.each([
  ['12-hour', 'America/Santiago', 'h12', '2026-09-06', ['2026-09-06T04:00:00.000Z', '2026-09-07T03:00:00.000Z']],
  ['24-hour', 'America/Havana', 'h23', '2026-11-01', ['2026-11-01T04:00:00.000Z', '2026-11-02T05:00:00.000Z']],
])('a phone with a %s clock finds a skipped or repeated midnight in %s', async (_, zone, hourCycle, day, bounds) => {
  moveTo(zone, function (locale, options) {
    return new DateTimeFormat(locale, { ...options, hourCycle });
  });
  await waitFor(() => expect(boundsOf(day)).toEqual(bounds));
});
