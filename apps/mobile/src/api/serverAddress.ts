import { plainCharacters } from '@mill/core';

const ON_OWN_NETWORK =
  /^(localhost|127(\.\d+){3}|10(\.\d+){3}|192\.168(\.\d+){2}|172\.(1[6-9]|2\d|3[01])(\.\d+){2}|\[::1\])$/;

/** One spelling for each server. Plain HTTP would show the token to anyone on the way, so it is for one's own network only. */
export function readServerAddress(typed: string): { address: string } | { problem: 'notAnAddress' | 'needsHttps' } {
  // A phone's URL keeps the invisible marks that a browser's drops.
  const text = plainCharacters(typed)
    .replace(/\p{Cf}/gu, '')
    .trim();
  const hasScheme = text.includes('://');
  let url: URL;
  try {
    url = new URL(hasScheme ? text : `https://${text}`);
  } catch {
    return { problem: 'notAnAddress' };
  }
  if (!/^https?:$/.test(url.protocol) || url.username || /\s/.test(text)) return { problem: 'notAnAddress' };
  const isOwn = ON_OWN_NETWORK.test(url.hostname);
  if (url.protocol === 'http:' && !isOwn) return { problem: 'needsHttps' };
  const protocol = isOwn && !hasScheme ? 'http:' : url.protocol;
  return { address: `${protocol}//${url.host}${url.pathname.replace(/\/+$/, '')}` };
}
