import type { Api } from './api';
import { ApiError } from './failures';
import type { AddressChallenge } from './messages';

/** Half of the hash of a phone's token. The other half stays a secret between that phone and its server. */
export const phoneIdOf = (tokenHash: string) => tokenHash.slice(0, 32);

/** A proof is the SHA-256 of this. It names the address, or a stranger could pass on the real server's proof. */
export const addressProofText = ({ challenge, address }: AddressChallenge, tokenHash: string) =>
  `${challenge} ${address} ${tokenHash}`;

/**
 * Rejects unless the server at `address` is the one that gave out `token`. Until then the token must not be sent
 * there. `api` calls that address, `challenge` is a new random id, and `sha256` gives lower-case hex.
 */
export async function checkSameServer(
  api: Pick<Api, 'proveAddress'>,
  { address, token, challenge }: { address: string; token: string; challenge: string },
  sha256: (text: string) => Promise<string>,
): Promise<void> {
  const tokenHash = await sha256(token);
  const asked = { phoneId: phoneIdOf(tokenHash), address, challenge };
  const expected = await sha256(addressProofText(asked, tokenHash));
  if ((await api.proveAddress(asked)) !== expected) throw new ApiError('other_server');
}
