import { ApiError } from '@mill/core';
import { expect, test } from 'vitest';
import '../../i18n';
import { badgeOf, describeLag } from './syncWords';

const SENDING = { pending: 2, refused: 0, lastSyncedAt: null, isConnected: true, progress: null, failure: null };

const failing = (code) => ({ ...SENDING, failure: new ApiError(code) });

test('entries that cannot be sent until an update do not hide the need for one', () => {
  expect(badgeOf(failing('app_too_old')).label).toBe('Update app');
  expect(badgeOf(failing('server_error')).label).toBe('Pending 2');
});

test('figures are said to lag only when a sync cannot be made', () => {
  expect(describeLag(SENDING, '2026-03-18')).toBeUndefined();
  expect(describeLag(failing('timed_out'), '2026-03-18')).toBe('Offline · 2 entries pending · Not synced yet');
});
