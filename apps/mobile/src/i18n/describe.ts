import {
  ApiError,
  BackupError,
  DateDisputeError,
  formatMoney,
  minutesToWait,
  NewerDatabaseError,
  RuleError,
  type Problem,
} from '@mill/core';
import { t } from 'i18next';
import { describeBackupFault } from './describeBackup';
import { formatDate } from './dates';

export const describeProblem = ({ code, values }: Problem): string =>
  t(`problems.${code}`, { context: values?.unit, replace: { ...values, day: values?.day && formatDate(values.day) } });

const isDiskFull = (error: unknown) => /disk is full|SQLITE_FULL|ENOSPC|no space|quota|disk I\/O/i.test(String(error));

/** A sentence for the user that names the cause. */
export function describeError(error: unknown): string {
  if (error instanceof RuleError) return describeProblem(error.problem);
  if (error instanceof ApiError)
    return t(`apiFailures.${error.code}`, { minutes: minutesToWait(error.retryAfterSeconds ?? 0) });
  if (error instanceof BackupError) return describeBackupFault(error);
  if (error instanceof DateDisputeError) return t('dateQuestion.waiting');
  if (error instanceof NewerDatabaseError) return t('errors.newerBooks');
  if (isDiskFull(error)) return t('errors.diskFull');
  return t('errors.unexpected', { detail: error instanceof Error ? error.message : String(error) });
}

/** A balance below 0 is an advance, and never shows a minus. */
export const describeBalance = (paise: number) =>
  paise < 0 ? t('balance.inAdvance', { amount: formatMoney(-paise) }) : formatMoney(paise);

/** Joins the parts of a line that are there. */
export const dotted = (...parts: (string | null | undefined | false)[]) => parts.filter(Boolean).join(' · ');
