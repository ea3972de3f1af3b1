import { isIPv6, type Socket } from 'node:net';
import { addressProofText, ApiError, type AddressChallenge } from '@mill/core';
import type { Context } from '../context';
import { sha256 } from './sessions';

/** The Host header is no guide to these: a stranger who passes a request on can write any address there. */
function ownAddresses({ settings }: Context, { localAddress = '', localPort }: Socket): string[] {
  const ip = localAddress.replace(/^::ffff:/, '');
  const hosts = [isIPv6(ip) ? `[${ip}]` : ip, ...(['127.0.0.1', '::1'].includes(ip) ? ['localhost'] : [])];
  const direct = hosts.map((host) => `http://${host}:${localPort}`);
  return settings.PUBLIC_URL ? [settings.PUBLIC_URL, ...direct] : direct;
}

const normalised = (address: string) => URL.parse(address)?.href.replace(/\/+$/, '') ?? address;

/** Shows a phone that this server knows its token, and that the address is this server's own. */
export async function proveAddress(context: Context, socket: Socket, asked: AddressChallenge): Promise<string> {
  const session = await context.db
    .selectFrom('sessions')
    .select('token_hash')
    .where('phone_id', '=', asked.phoneId)
    .executeTakeFirst();
  if (!session) throw new ApiError('other_server', 'This server does not know that phone.');
  if (!ownAddresses(context, socket).map(normalised).includes(normalised(asked.address)))
    throw new ApiError('unknown_address', 'This server does not know that address as its own. Set PUBLIC_URL to it.');
  return sha256(addressProofText(asked, session.token_hash));
}
