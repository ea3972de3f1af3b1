import { ROLES } from '@mill/core';
import { z } from 'zod';
import { deleteSecret, readSecret, writeSecret } from '../native/secureStore';

// Values written by earlier releases must still parse, so a new field needs a default.

const text = z.string().min(1);

/** Who is signed in, and where. */
const account = z.object({ server: text, contact: text, userId: text, token: text });

/** Someone's place in a mill. */
const membership = z.object({ millId: text, actor: z.object({ id: text, role: z.enum(ROLES) }) });

/** One set of books on this phone, and whose it is. */
const shelvedBooks = account.omit({ token: true }).extend({
  ...membership.shape,
  fileName: text,
  /** Set once they are erased after a removal: how many entries wait for a new invite. */
  unsentAtRemoval: z.int().nonnegative().optional(),
  /** The mill that their holder chose not to carry them into. */
  declinedFor: text.optional(),
});

const memberAccount = account.extend({ ...membership.shape, fileName: text.optional() });

/** One damaged entry must not take the other books off the shelf. */
const shelf = z
  .array(shelvedBooks.nullable().catch(null))
  .transform((entries) => entries.filter((books) => books !== null));

const security = z.object({
  pinHash: z.hash('sha256'),
  salt: text,
  failedAttempts: z.int().nonnegative(),
  lockoutsInARow: z.int().nonnegative().default(0),
  lockoutLeftMs: z.number().nonnegative(),
  countedAt: z.number().nullable().default(null),
  endsOnServerAt: z.number().nullable().default(null),
});

export type Account = z.infer<typeof account>;
export type Membership = z.infer<typeof membership>;
export type MemberAccount = z.infer<typeof memberAccount>;
export type ShelvedBooks = z.infer<typeof shelvedBooks>;
export type DeviceSecurity = z.infer<typeof security>;
/** The PIN of whoever is signed in, or the one that the books in a file were kept under. */
export type PinKey = 'security' | `pin.${string}`;

const SCHEMAS = { account: memberAccount, shelf, shelfCopy: shelf };

const schemaOf = (key: string) => SCHEMAS[key as keyof typeof SCHEMAS] ?? security;

type Stored = { [Key in keyof typeof SCHEMAS]: z.infer<(typeof SCHEMAS)[Key]> } & Record<PinKey, DeviceSecurity>;

/**
 * A damaged value reads as a missing one, so the user signs in again. A store that cannot be read at all throws,
 * because what it holds may be whole and must not be written over.
 */
export async function readStored<Key extends keyof Stored>(key: Key): Promise<Stored[Key] | null> {
  const json = await readSecret(key);
  if (json === null) return null;
  try {
    return schemaOf(key).parse(JSON.parse(json)) as Stored[Key];
  } catch {
    return null;
  }
}

export const writeStored = <Key extends keyof Stored>(key: Key, value: Stored[Key]) =>
  writeSecret(key, JSON.stringify(value));

export const deleteStored = (key: keyof Stored) => deleteSecret(key);
