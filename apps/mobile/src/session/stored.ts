import type { Actor, PinTries } from '@mill/core';
import { deleteSecret, readSecret, writeSecret } from '../native/secureStore';

/** Who is signed in, and where. */
export interface Account {
  server: string;
  contact: string;
  userId: string;
  token: string;
}

/** Someone's place in a mill. */
export interface Seat {
  millId: string;
  actor: Actor;
}

/** One set of books on this phone, and whose it is. */
export type ShelvedBooks = Omit<Account, 'token'> & Seat & { fileName: string };

export type DeviceSecurity = PinTries & { pinHash: string; salt: string };

interface Stored {
  account: Account & Seat;
  security: DeviceSecurity;
  shelf: ShelvedBooks[];
}

export async function readStored<Key extends keyof Stored>(key: Key): Promise<Stored[Key] | null> {
  return JSON.parse((await readSecret(key)) ?? 'null');
}

export const writeStored = <Key extends keyof Stored>(key: Key, value: Stored[Key]) =>
  writeSecret(key, JSON.stringify(value));

export const deleteStored = (key: keyof Stored) => deleteSecret(key);
