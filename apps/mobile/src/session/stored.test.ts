import { createHash, randomUUID } from 'node:crypto';
import { beforeEach, expect, test, vi } from 'vitest';
import { fileNameFor, readShelf, shelve } from './shelf';
import { readStored } from './stored';

const secrets = new Map();

vi.mock('../native/secureStore', () => ({
  readSecret: async (key) => secrets.get(key) ?? null,
  writeSecret: async (key, value) => void secrets.set(key, value),
}));

const sha256 = (text) => createHash('sha256').update(text).digest('hex');

vi.mock('../native/device', () => ({ device: { newId: () => randomUUID() }, sha256: async (text) => sha256(text) }));

vi.mock('../native/sqlite', () => ({}));
vi.mock('react-native', () => ({}));

const who = {
  server: 'https://mill.example.com',
  contact: '+919876543210',
  userId: randomUUID(),
  millId: randomUUID(),
  actor: { id: randomUUID(), role: 'owner' },
};

const AS_0_1_0_WROTE = {
  account: { ...who, token: 'a-token' },
  // Part-way through a lockout, the time left is not a whole number.
  security: { failedAttempts: 0, lockoutLeftMs: 298_999.3, salt: randomUUID(), pinHash: sha256('4826') },
  shelf: [{ ...who, fileName: 'books-of-the-lost-mill.db' }],
};

beforeEach(() => {
  secrets.clear();
  for (const [key, value] of Object.entries(AS_0_1_0_WROTE)) secrets.set(key, JSON.stringify(value));
});

test('what 0.1.0 stored reads whole', async () => {
  for (const [key, value] of Object.entries(AS_0_1_0_WROTE)) expect(await readStored(key)).toMatchObject(value);
  expect(await readShelf()).toEqual(AS_0_1_0_WROTE.shelf);
});

const DAMAGED = ['', '{"server":"ht', '7', '{}', '[null]', '[{"fileName":7}]'];

test.each(DAMAGED)('%j is no account and no PIN', async (damaged) => {
  for (const key of ['account', 'security']) {
    secrets.set(key, damaged);
    expect(await readStored(key)).toBeNull();
  }
});

test.each(DAMAGED)('carried books are found again when either copy of the shelf is %j', async (damaged) => {
  await shelve(AS_0_1_0_WROTE.shelf[0]);
  for (const key of ['shelf', 'shelfCopy']) {
    secrets.set(key, damaged);
    expect(await fileNameFor(who)).toBe('books-of-the-lost-mill.db');
    await shelve(AS_0_1_0_WROTE.shelf[0]);
  }
});

test('a damaged entry leaves the rest of the shelf', async () => {
  secrets.set('shelf', JSON.stringify([{ server: 7 }, ...AS_0_1_0_WROTE.shelf]));
  expect(await readShelf()).toEqual(AS_0_1_0_WROTE.shelf);
});
