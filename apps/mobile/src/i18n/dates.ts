import { BEFORE_ALL_ENTRIES, containsDay, dayOf, localTimeOf, type Day, type Instant, type Period } from '@mill/core';
import dayjs from 'dayjs';
import { t } from 'i18next';
import type { en } from './en';

const as = (format: keyof typeof en.dateFormats) => (when: Instant | Day) =>
  (typeof when === 'number' ? localTimeOf(when) : dayjs.utc(when)).format(t(`dateFormats.${format}`));

export const formatDate = as('date');
export const formatShortDate = as('shortDate');
export const formatWeekday = as('weekday');
export const formatTime = as('time');
export const formatShortDateTime = as('shortDateTime');
export const formatDateTime = as('dateTime');

/** A balance from the paper book has no day of its own. */
export const formatEntryDate = (at: Instant) => (at === BEFORE_ALL_ENTRIES ? t('common.beforeTheApp') : formatDate(at));

/** An entry that was dated by hand has no real time of day, so none is shown. */
export const formatEntryTime = (at: Instant, dayOnly: boolean) => (dayOnly ? formatEntryDate(at) : formatDateTime(at));

export const formatPeriod = ({ unit, day }: Period) => as(unit)(day);

export const formatPeriodFrom = (today: Day, period: Period) =>
  period.unit === 'day' && containsDay(period, today)
    ? t('common.todayOn', { date: formatShortDate(today) })
    : formatPeriod(period);

export const formatCountdown = (ms: number) => dayjs.utc(Math.ceil(ms / 1000) * 1000).format('m:ss');

/** The time alone if it was today, or else the date and time. */
export const formatWhen = (at: Instant, today: Day) => (dayOf(at) === today ? formatTime(at) : formatDateTime(at));
