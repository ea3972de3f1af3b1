import type { WireRow } from '../../rows/wire';
import type {
  AddressChallenge,
  CodeDelivery,
  MemberContact,
  Membership,
  NewMill,
  Phone,
  PullReply,
  PullRequest,
  PushReply,
  SignIn,
  SyncRow,
} from './messages';

/** The backend as one signed-in phone sees it. Every call rejects with an `ApiError`. */
export interface Api {
  /** Says how the code will arrive. */
  startAuth(contact: string): Promise<CodeDelivery>;
  /**
   * A code has six or eight digits. One that the operator printed, or that came late, works although `startAuth`
   * failed, so the app must let a code be typed then too.
   */
  verify(contact: string, code: string): Promise<SignIn>;
  /** Ends this token. Its invites stay open. */
  signOut(): Promise<void>;

  createMill(mill: NewMill): Promise<Membership>;
  createInvite(): Promise<WireRow>;
  /** The invite's row then expires, with the next pull. Fails with `invite_spent` if someone has joined with it. */
  cancelInvite(inviteId: string): Promise<void>;
  /**
   * Safe to repeat when the reply is lost. An Owner who is alone in a mill with no entries may call it too, and
   * leaves that mill: the token then opens the one that they joined.
   */
  redeemInvite(code: string, displayName: string): Promise<Membership>;
  /** For the Owner: everyone who has access. */
  listMembers(): Promise<MemberContact[]>;
  removeMember(memberId: string): Promise<void>;

  /** The Owner gets every phone of the mill, and staff their own. */
  listPhones(): Promise<Phone[]>;
  /** Also cancels the invites made on that phone. Safe to repeat. Sync next, to fetch the revocation. */
  signOutPhone(phoneId: string): Promise<void>;

  /**
   * A server that is put back to an older copy forgets the sign-outs, removals and closed invites since. So each
   * comes in a pull's `revocations`, as a line that the server has signed. Every phone, staff's too, keeps all of
   * them with its books, and passes them here:
   * - before it syncs with no commit token, as it does after `unknown_commit` or in a new mill;
   * - on `signed_out` and `no_mill`, since the copy may not know this phone. The call needs no token.
   *
   * The server skips those that it knows, so any number, order and repeat is safe.
   */
  repeatRevocations(revocations: string[]): Promise<void>;

  /** Sends no token. Call it through `checkSameServer`. */
  proveAddress(challenge: AddressChallenge): Promise<string>;

  pull(from: PullRequest): Promise<PullReply>;
  push(rows: SyncRow[], commit?: string): Promise<PushReply>;
}
