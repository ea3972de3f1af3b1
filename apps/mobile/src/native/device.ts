import type { ClockReading, Device } from '@mill/core';
import { CryptoDigestAlgorithm, digestStringAsync, getRandomValues, randomUUID } from 'expo-crypto';
import { getCalendars } from 'expo-localization';
import { v7 } from 'uuid';

/** Rows made one after another then sit side by side in every index of ids, and a commit rewrites fewer pages. */
const timeOrderedId = () => v7({ random: getRandomValues(new Uint8Array(16)) });

export const device: Device = { clock: () => Date.now(), newId: timeOrderedId };

/** For what nobody may guess. A row's id is partly the time. */
export const unguessableId = randomUUID;

export const readClocks = (): ClockReading => ({ wallMs: Date.now(), steadyMs: performance.now() });

export const deviceTimeZone = () => getCalendars()[0].timeZone ?? 'UTC';

export const sha256 = (text: string) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text);
