import type { ClockReading, Device } from '@mill/core';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { getCalendars } from 'expo-localization';

export const device: Device = { clock: () => Date.now(), newId: randomUUID };

export const readClocks = (): ClockReading => ({ wallMs: Date.now(), steadyMs: performance.now() });

export const deviceTimeZone = () => getCalendars()[0].timeZone ?? 'UTC';

export const sha256 = (text: string) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text);
