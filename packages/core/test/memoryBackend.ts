import { createHash } from 'node:crypto';
import { toIso } from '../src/periods';
import { editRow } from '../src/rows/merge';
import { tableRow, type Invite, type Member, type Role, type TableRow } from '../src/rows/types';
import { fromWire, toWire } from '../src/rows/wire';
import { isOwner } from '../src/rules/members';
import { mayRead } from '../src/rules/permissions';
import type { Device } from '../src/store/books';
import { admitRows } from '../src/sync/server/admit';
import { addressProofText, ApiError, MAX_PULL_ROWS, phoneIdOf, type Api, type ApiFailure } from '../src/sync/protocol';
import { toSyncRows, type MillCopy } from '../src/sync/server/millCopy';

const CODE = '000000';

const sha256 = (text: string) => createHash('sha256').update(text).digest('hex');
const phoneOf = (token: string) => phoneIdOf(sha256(token));

/** One mill's backend in memory, for tests. Pushes go through the same rules as on the real server. */
export class MemoryBackend {
  /** Set these to make calls fail or wait. */
  failure?: ApiFailure;
  beforeReply?: () => Promise<void>;

  private rows: (TableRow & { cursor: number })[] = [];
  private readonly commits: string[] = [];
  private readonly codes = new Map<string, string>();
  private readonly userIds = new Map<string, string>();
  private readonly lastPulls = new Map<string, number>();
  private readonly phonePulls = new Map<string, string>();
  /** The token that made each invite. */
  private readonly inviters = new Map<string, string>();
  private millId = '';

  constructor(private readonly device: Device) {}

  codeFor = (contact: string) => this.codes.get(contact);

  api(token = ''): Api {
    const { clock, newId } = this.device;
    const stamped = () => ({ id: newId(), updatedAt: clock(), stamps: null });
    const calls: Api = {
      startAuth: async (contact) => (this.codes.set(contact, CODE), 'console'),
      verify: async (contact, code) => {
        if (this.codes.get(contact) !== code) throw new ApiError('bad_code');
        this.codes.delete(contact);
        const token = newId();
        this.userIds.set(token, contact);
        const member = this.memberOf(token);
        return {
          token,
          userId: contact,
          contact,
          members: member?.active ? [this.wire(tableRow('members', member))] : [],
          otherPhones: this.phones(token).filter(({ memberId, isThis }) => memberId === member?.id && !isThis),
        };
      },
      signOut: async () => void this.userIds.delete(token),
      createMill: async ({ displayName, ...settings }) => {
        const now = toIso(clock());
        const mill = fromWire('mills', { ...settings, id: newId(), createdAt: now, updatedAt: now });
        this.millId = mill.row.id;
        this.store([mill]);
        return this.admit(token, 'owner', displayName);
      },
      createInvite: async () => {
        this.callerOf(token, 'owner');
        const code = newId().slice(-8).toUpperCase();
        const invite = tableRow('invites', {
          ...stamped(),
          code,
          role: 'staff',
          expiresAt: clock() + 7 * 86_400_000,
          usedBy: null,
        });
        this.store([invite]);
        this.inviters.set(invite.row.id, token);
        return this.wire(invite);
      },
      cancelInvite: async (inviteId) => {
        this.callerOf(token, 'owner');
        const invite = this.invites().find(({ id }) => id === inviteId);
        if (!invite || invite.usedBy) throw new ApiError(invite ? 'invite_spent' : 'not_found');
        this.expire(invite);
      },
      redeemInvite: async (code, displayName) => {
        const invite = this.invites().find((each) => each.code === code && each.expiresAt > clock());
        const isRetry = invite?.usedBy === this.userIdOf(token) && this.memberOf(token)?.active;
        if (!invite || (invite.usedBy && !isRetry)) throw new ApiError('bad_invite');
        this.store([tableRow('invites', editRow('invites', invite, { usedBy: this.userIdOf(token) }, clock()))]);
        return this.admit(token, 'staff', displayName);
      },
      listMembers: async () => {
        this.callerOf(token, 'owner');
        return this.members()
          .filter(({ active }) => active)
          .map(({ id, userId }) => ({
            id,
            contact: userId,
            lastSyncedAt: this.lastPulls.has(id) ? toIso(this.lastPulls.get(id)!) : null,
          }));
      },
      removeMember: async (memberId) => {
        this.callerOf(token, 'owner');
        const member = this.members().find(({ id }) => id === memberId);
        if (!member || isOwner(member)) throw new ApiError(member ? 'owner_stays' : 'not_found');
        this.store([tableRow('members', editRow('members', member, { active: false }, clock()))]);
      },
      listPhones: async () => {
        const caller = this.callerOf(token);
        return this.phones(token).filter(({ memberId }) => isOwner(caller) || memberId === caller.id);
      },
      signOutPhone: async (phoneId) => {
        const other = this.tokenOf(phoneId);
        if (!other) throw new ApiError('not_found');
        this.callerOf(token, this.userIdOf(other) === this.userIdOf(token) ? undefined : 'owner');
        this.userIds.delete(other);
        for (const invite of this.invites())
          if (!invite.usedBy && this.inviters.get(invite.id) === other) this.expire(invite);
      },
      // This backend is never put back to a copy, so it gives out no revocations and has none to learn.
      repeatRevocations: async () => undefined,
      proveAddress: async (asked) => {
        const known = this.tokenOf(asked.phoneId);
        if (!known) throw new ApiError('other_server');
        return sha256(addressProofText(asked, sha256(known)));
      },
      pull: async ({ since, commit, limit = MAX_PULL_ROWS }) => {
        const caller = this.callerOf(token);
        this.checkCommit(commit);
        const found = this.rows.filter(
          ({ table, cursor }) => mayRead(caller, table) && cursor > (since ? Date.parse(since) : -1),
        );
        const more = found.length > limit;
        this.lastPulls.set(caller.id, clock());
        this.phonePulls.set(token, toIso(clock()));
        const rows = await toSyncRows(this.copy(), found.slice(0, limit));
        return { rows, more, cursor: toIso(more ? found[limit - 1]!.cursor : this.head()), ...this.stamp() };
      },
      push: async (rows, commit) => {
        const caller = this.callerOf(token);
        this.checkCommit(commit);
        const sender = { ...caller, signedInAt: 0, lastPulledAt: this.lastPulls.get(caller.id) ?? null };
        const { results, writes } = await admitRows(this.copy(), sender, rows, clock());
        if (writes.length) this.store(writes);
        return { results, ...this.stamp() };
      },
    };
    return new Proxy(calls, {
      get:
        (target, name: keyof Api) =>
        async (...values: unknown[]) => {
          if (this.failure) throw new ApiError(this.failure);
          const reply = await Reflect.apply(target[name], target, values);
          await this.beforeReply?.();
          // Through JSON, as a real reply comes.
          return reply && JSON.parse(JSON.stringify(reply));
        },
    });
  }

  private wire = (row: TableRow) => toWire(row, this.millId);
  private head = () => this.rows[this.rows.length - 1]?.cursor ?? 0;
  private stamp = () => ({ serverTime: toIso(this.device.clock()), commit: this.commits[this.commits.length - 1]! });
  private members = () => this.rows.flatMap(({ table, row }) => (table === 'members' ? row : []));
  private memberOf = (token: string) => this.members().find(({ userId }) => userId === this.userIdOf(token));

  private invites = () => this.rows.flatMap(({ table, row }) => (table === 'invites' ? row : []));
  private tokenOf = (phoneId: string) => [...this.userIds.keys()].find((token) => phoneOf(token) === phoneId);

  private phones(asking: string) {
    return [...this.userIds.keys()]
      .filter((token) => this.memberOf(token)?.active)
      .map((token) => ({
        id: phoneOf(token),
        memberId: this.memberOf(token)!.id,
        isThis: token === asking,
        lastSyncedAt: this.phonePulls.get(token) ?? null,
      }));
  }

  private expire(invite: Invite): void {
    const now = this.device.clock();
    this.store([tableRow('invites', editRow('invites', invite, { expiresAt: now }, now))]);
  }

  private userIdOf(token: string): string {
    const userId = this.userIds.get(token);
    if (!userId) throw new ApiError('signed_out');
    return userId;
  }

  private callerOf(token: string, role?: Role): Member {
    const member = this.memberOf(token);
    if (!member?.active) throw new ApiError(member ? 'member_removed' : 'no_mill');
    if (role && member.role !== role) throw new ApiError('owner_only');
    return member;
  }

  private checkCommit(commit: string | undefined): void {
    if (commit && !this.commits.includes(commit)) throw new ApiError('unknown_commit');
  }

  private admit(token: string, role: Role, displayName: string) {
    const id = this.memberOf(token)?.id ?? this.device.newId();
    const member = tableRow('members', {
      id,
      userId: this.userIdOf(token),
      role,
      displayName,
      active: true,
      updatedAt: this.device.clock(),
      stamps: null,
    });
    this.store([member]);
    return { mill: this.wire(this.rows.find(({ table }) => table === 'mills')!), member: this.wire(member) };
  }

  private store(written: TableRow[]): void {
    const first = Math.max(this.device.clock(), this.head() + 1);
    const kept = this.rows.filter(
      ({ table, row }) => !written.some((each) => each.table === table && each.row.id === row.id),
    );
    this.rows = [...kept, ...written.map((each, index) => ({ ...each, cursor: first + index }))];
    this.commits.push(this.device.newId());
  }

  private copy(): MillCopy {
    return {
      millId: this.millId,
      rowsFor: async (keys) =>
        this.rows.filter(({ table, row }) => keys.some((key) => key.table === table && key.id === row.id)),
      deliveriesOf: async (orderIds) =>
        this.rows.flatMap(({ table, row }) => (table === 'deliveries' && orderIds.includes(row.orderId) ? row : [])),
      ordersWrittenSince: async (at, limit) =>
        this.rows.flatMap(({ table, row, cursor }) => (table === 'orders' && cursor >= at ? row : [])).slice(-limit),
      newId: this.device.newId,
    };
  }
}
