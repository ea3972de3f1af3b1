import type { Member } from '../rows/types';

export type Actor = Pick<Member, 'id' | 'role'>;

export const isOwner = (actor: Pick<Actor, 'role'>) => actor.role === 'owner';

/** A member who is known by name, for the entries that they made, and has no access. */
export const asNameOnly = (member: Member): Member => ({ ...member, active: false, stamps: null });

/** Only a removal stamps `active`. A member who is a name only was never removed, and may be back already. */
export const wasRemoved = (member: Member) => !member.active && member.stamps?.active !== undefined;
