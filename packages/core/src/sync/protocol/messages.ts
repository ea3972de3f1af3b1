import { z } from 'zod';
import { TABLES } from '../../rows/tables';
import type { TableName } from '../../rows/types';
import type { WireRow } from '../../rows/wire';
import { API_FAILURES, type ApiFailure } from './failures';

export const PROTOCOL_VERSION = 2;
export const PROTOCOL_HEADER = 'x-protocol-version';
export const CODE_DELIVERY_HEADER = 'x-code-delivery';

export const MAX_PUSH_ROWS = 1000;
export const MAX_PULL_ROWS = 2000;
export const MAX_REPEATED_REVOCATIONS = 100;

/** Points OpenAPI at a table's rows, at a row of any table (`row`), or at one with its table's name (`syncRow`). */
export const openApiRef = (name: TableName | 'row' | 'syncRow') => ({ $ref: `#/components/schemas/${name}` });

// A message's schema leaves the inside of a row alone. `fromWire` reads it, once, and a bad row then fails alone.
const isObject = (value: unknown) => typeof value === 'object' && value !== null;
const rowOf = (name: TableName | 'row') => z.custom<WireRow>(isObject, 'must be a row').meta(openApiRef(name));
const syncRow = z.object({ table: z.string(), row: rowOf('row') });

const text = z.string({ error: 'must be text' });
const typedText = text.max(300, 'is too long');
const name = text.trim().pipe(TABLES.mills.fields.name.schema as z.ZodType<string, string>);
const commit = text.regex(/^[\x20-\x7e]{0,100}$/, 'is not a commit token').nullish();
const phoneId = text.regex(/^[0-9a-f-]{1,64}$/, "is not a phone's id");
const time = z.string().meta({ format: 'date-time' });

export const REQUESTS = {
  startAuth: z.object({ contact: typedText }),
  verify: z.object({ contact: typedText, code: typedText }),
  createMill: z.object({
    name,
    defaultRatePerKg: TABLES.mills.fields.defaultRateMilliPerKg.schema as z.ZodType<number, string>,
    displayName: name,
    timeZone: typedText,
  }),
  redeemInvite: z.object({ code: typedText, displayName: name }),
  rowId: z.object({ id: z.guid('must be a UUID') }),
  phoneId: z.object({ id: phoneId }),
  repeatRevocations: z.object({
    revocations: z
      .array(typedText, 'must be a list')
      .max(MAX_REPEATED_REVOCATIONS, `must hold at most ${MAX_REPEATED_REVOCATIONS}`),
  }),
  proveAddress: z.object({
    phoneId,
    address: typedText.describe('As the phone would call it, such as https://mill.example.com'),
    challenge: text.regex(/^[\w-]{16,100}$/, 'must be 16 to 100 random letters and digits'),
  }),
  pull: z.object({
    since: z
      .union(
        [z.literal('').transform(() => undefined), TABLES.mills.fields.createdAt.schema as z.ZodType<number, string>],
        'must be the cursor of an earlier reply',
      )
      .optional(),
    commit,
    limit: z.coerce.number<number>().int().min(1).max(MAX_PULL_ROWS).default(MAX_PULL_ROWS),
  }),
  push: z.object({
    rows: z.array(z.unknown().meta(openApiRef('syncRow')), 'must be a list').describe(`At most ${MAX_PUSH_ROWS}`),
    commit,
  }),
};

const phone = z.object({
  id: z.string().describe('Stays the same for as long as the phone is signed in'),
  memberId: z.string(),
  isThis: z.boolean(),
  lastSyncedAt: time.nullable(),
});

const pushResult = z.object({
  status: z.number().describe('200 when the row was taken'),
  code: z.string().optional(),
  error: z.string().optional(),
  row: rowOf('row').optional().describe('The row as the server has it, if the sender needs it and may read it'),
});

const syncReply = { serverTime: time, commit: z.string() };

export const REPLIES = {
  /** 'console' means that the user must ask whoever runs the server. */
  codeDelivery: z.enum(['email', 'sms', 'console']),
  signIn: z.object({
    token: z.string(),
    userId: z.string(),
    contact: z.string().describe("In the server's one spelling"),
    members: z.array(rowOf('members')),
    otherPhones: z.array(phone).describe('Where else this person is signed in to their mill'),
  }),
  membership: z.object({ mill: rowOf('mills'), member: rowOf('members') }),
  invite: rowOf('invites'),
  members: z.array(z.object({ id: z.string(), contact: z.string(), lastSyncedAt: time.nullable() })),
  phones: z.array(phone),
  addressProof: z.object({ proof: z.string() }),
  pull: z.object({
    rows: z.array(syncRow.meta(openApiRef('syncRow'))),
    revocations: z.array(z.string()).optional().describe('Keep these, and repeat them to POST /revocations'),
    cursor: z.string(),
    more: z.boolean(),
    aboutRows: z.number().optional().describe('On the first of several pages: roughly how many rows all of them hold'),
    ...syncReply,
  }),
  push: z.object({ results: z.array(pushResult), ...syncReply }),
  failure: z.object({
    code: z.enum((Object.keys(API_FAILURES) as ApiFailure[]).filter((code) => API_FAILURES[code])),
    error: z.string(),
    retryAfterSeconds: z.number().optional(),
  }),
};

export type NewMill = z.input<typeof REQUESTS.createMill>;
export type AddressChallenge = z.input<typeof REQUESTS.proveAddress>;
export type PullRequest = z.input<typeof REQUESTS.pull>;

export type CodeDelivery = z.infer<typeof REPLIES.codeDelivery>;
export type SignIn = z.infer<typeof REPLIES.signIn>;
export type Membership = z.infer<typeof REPLIES.membership>;
export type MemberContact = z.infer<typeof REPLIES.members>[number];
export type Phone = z.infer<typeof phone>;
export type SyncRow = z.infer<typeof syncRow>;
export type PullReply = z.infer<typeof REPLIES.pull>;
export type PushResult = z.infer<typeof pushResult>;
export type PushReply = z.infer<typeof REPLIES.push>;
