import {
  API_FAILURES,
  ApiError,
  CODE_DELIVERY_HEADER,
  PROTOCOL_HEADER,
  PROTOCOL_VERSION,
  type Api,
  type ApiFailure,
} from '@mill/core';
import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';

const TIMEOUT_MS = 15_000;

/** Only our server's own codes are believed, so a proxy's or a hotspot's 403 clears nobody's books. */
function failureOf(error: unknown): ApiError {
  if (!isAxiosError(error)) return new ApiError('server_error', String(error));
  const { response, code, message } = error;
  if (!response) return new ApiError(code === 'ETIMEDOUT' ? 'timed_out' : 'unreachable', message);
  const told = response.data?.code as ApiFailure;
  if (API_FAILURES[told] === response.status) return new ApiError(told, response.data.error);
  if (response.status === API_FAILURES.signed_out) return new ApiError('signed_out', message);
  if (response.status === API_FAILURES.too_large) return new ApiError('too_large', message);
  return new ApiError(response.status >= 500 ? 'server_error' : 'not_our_server', message);
}

export function httpApi(server: string, token?: string): Api {
  const client = axios.create({
    baseURL: server,
    timeout: TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    headers: { [PROTOCOL_HEADER]: PROTOCOL_VERSION, ...(token && { authorization: `Bearer ${token}` }) },
  });

  async function request(config: AxiosRequestConfig) {
    const response = await client.request(config).catch((error) => Promise.reject(failureOf(error)));
    // A hotspot's sign-in page answers every address with 200, but without our header.
    if (!response.headers[PROTOCOL_HEADER]) throw new ApiError('not_our_server');
    return response;
  }
  const get = async (url: string, params?: object) => (await request({ url, params })).data;
  const post = async (url: string, data: object = {}) => (await request({ method: 'POST', url, data })).data;

  return {
    startAuth: async (contact) =>
      (await request({ method: 'POST', url: '/auth/start', data: { contact } })).headers[CODE_DELIVERY_HEADER],
    verify: (contact, code) => post('/auth/verify', { contact, code }),
    signOut: () => post('/auth/sign-out'),
    createMill: (mill) => post('/mills', mill),
    createInvite: () => post('/invites'),
    redeemInvite: (code, displayName) => post('/invites/redeem', { code, displayName }),
    lastSyncTimes: () => get('/members'),
    removeMember: async (memberId) => void (await request({ method: 'DELETE', url: `/members/${memberId}` })),
    pull: (from) => get('/sync', from),
    push: (rows, commit) => post('/sync', { rows, commit }),
  };
}
