import {
  API_FAILURES,
  ApiError,
  CODE_DELIVERY_HEADER,
  MAX_REPEATED_REVOCATIONS,
  PROTOCOL_HEADER,
  PROTOCOL_VERSION,
  REPLIES,
  type Api,
} from '@mill/core';
import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';
import type { z } from 'zod';

const TIMEOUT_MS = 15_000;

/** Only our server's own codes are believed, so a proxy's or a hotspot's 403 clears nobody's books. */
function failureOf(error: unknown, waitedMs: number): ApiError {
  if (!isAxiosError(error)) return new ApiError('server_error', String(error));
  const { response, code, message } = error;
  // Android reports its timeout as any other network error. Taken for one, it would never make sync send less at once.
  const hasTimedOut = code === 'ETIMEDOUT' || waitedMs >= TIMEOUT_MS;
  if (!response) return new ApiError(hasTimedOut ? 'timed_out' : 'unreachable', message);
  const told = REPLIES.failure.safeParse(response.data).data;
  if (told && API_FAILURES[told.code] === response.status)
    return new ApiError(told.code, told.error, told.retryAfterSeconds);
  if (response.status === API_FAILURES.signed_out) return new ApiError('signed_out', message);
  if (response.status === API_FAILURES.too_large) return new ApiError('too_large', message);
  return new ApiError(response.status >= 500 ? 'server_error' : 'not_our_server', message);
}

function readReply<Reply>(schema: z.ZodType<Reply>, data: unknown): Reply {
  const parsed = schema.safeParse(data);
  if (parsed.success) return parsed.data;
  const { path, message } = parsed.error.issues[0]!;
  throw new ApiError('server_error', `The reply cannot be read. ${path.join('.')}: ${message}`);
}

export function httpApi(server: string, token?: string): Api {
  const client = axios.create({
    baseURL: server,
    timeout: TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    headers: { [PROTOCOL_HEADER]: PROTOCOL_VERSION, ...(token && { authorization: `Bearer ${token}` }) },
  });

  async function request(config: AxiosRequestConfig) {
    const startMs = performance.now();
    const response = await client
      .request(config)
      .catch((error) => Promise.reject(failureOf(error, performance.now() - startMs)));
    // A hotspot's sign-in page answers every address with 200, but without our header.
    if (!response.headers[PROTOCOL_HEADER]) throw new ApiError('not_our_server');
    return response;
  }
  const get = (url: string, params?: object) => ({ url, params });
  const post = (url: string, data: object = {}) => ({ method: 'POST', url, data });
  const remove = async (url: string) => void (await request({ method: 'DELETE', url }));
  const ask = async <Reply>(schema: z.ZodType<Reply>, config: AxiosRequestConfig) =>
    readReply(schema, (await request(config)).data);

  return {
    async startAuth(contact) {
      const { headers } = await request(post('/auth/start', { contact }));
      return readReply(REPLIES.codeDelivery, headers[CODE_DELIVERY_HEADER]);
    },
    verify: (contact, code) => ask(REPLIES.signIn, post('/auth/verify', { contact, code })),
    signOut: async () => void (await request(post('/auth/sign-out'))),
    createMill: (mill) => ask(REPLIES.membership, post('/mills', mill)),
    createInvite: () => ask(REPLIES.invite, post('/invites')),
    cancelInvite: (inviteId) => remove(`/invites/${inviteId}`),
    redeemInvite: (code, displayName) => ask(REPLIES.membership, post('/invites/redeem', { code, displayName })),
    listMembers: () => ask(REPLIES.members, get('/members')),
    removeMember: (memberId) => remove(`/members/${memberId}`),
    listPhones: () => ask(REPLIES.phones, get('/phones')),
    signOutPhone: (phoneId) => remove(`/phones/${phoneId}`),
    async repeatRevocations(all) {
      for (let from = 0; from < all.length; from += MAX_REPEATED_REVOCATIONS)
        await request(post('/revocations', { revocations: all.slice(from, from + MAX_REPEATED_REVOCATIONS) }));
    },
    async proveAddress(challenge) {
      const withoutToken = { ...post('/auth/prove-address', challenge), headers: { authorization: null } };
      return (await ask(REPLIES.addressProof, withoutToken)).proof;
    },
    pull: (from) => ask(REPLIES.pull, get('/sync', from)),
    push: (rows, commit) => ask(REPLIES.push, post('/sync', { rows, commit })),
  };
}
