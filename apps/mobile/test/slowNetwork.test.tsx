// The real client, axios and React Native's XMLHttpRequest, over the events that each platform's native code sends.
import { afterEach, expect, jest, test } from '@jest/globals';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

// Axios looks for XMLHttpRequest as it loads.
globalThis.XMLHttpRequest = jest.requireActual('react-native/Libraries/Network/XMLHttpRequest').default;
const { httpApi } = jest.requireActual('../src/api/httpApi');

const isAndroid = Platform.OS === 'android';

afterEach(() => jest.restoreAllMocks());

/** Starts a push, lets `afterMs` pass, has `fail` send the native events, and returns the failure's code. */
async function failureOf(afterMs, fail) {
  const clock = jest.spyOn(performance, 'now').mockReturnValue(1000);
  const sent = new Promise((resolve) =>
    NativeModules.Networking.sendRequest.mockImplementation((...call) => {
      if (isAndroid) return resolve({ id: call[2], timeoutMs: call[7] });
      const [query, giveId] = call;
      giveId(7);
      resolve({ id: 7, timeoutMs: query.timeout });
    }),
  );
  const failure = httpApi('https://mill.example.com', 'token')
    .push([])
    .catch((error) => error.code);
  const { id, timeoutMs } = await sent;
  expect(timeoutMs).toBe(15_000);
  clock.mockReturnValue(1000 + afterMs);
  fail((event, ...details) => DeviceEventEmitter.emit(event, [id, ...details]));
  return failure;
}

// NetworkEventUtil.kt adds the timeout flag only for a SocketTimeoutException, which OkHttp's call timeout is not.
const TIMEOUT = isAndroid ? ['timeout'] : ['The request timed out.', true];
const REFUSAL = isAndroid ? ['Failed to connect to mill.example.com'] : ['Could not connect to the server.', false];

test('a call that runs out of time has timed out, which makes sync send less at once', async () => {
  expect(await failureOf(15_002, (send) => send('didCompleteNetworkResponse', ...TIMEOUT))).toBe('timed_out');
});

test('so has one that runs out of time halfway through the reply', async () => {
  const failure = await failureOf(15_002, (send) => {
    send('didReceiveNetworkResponse', 200, { 'content-type': 'application/json' }, 'https://mill.example.com/sync');
    send('didCompleteNetworkResponse', ...TIMEOUT);
  });
  expect(failure).toBe('timed_out');
});

test('a call that fails sooner did not reach the server', async () => {
  expect(await failureOf(300, (send) => send('didCompleteNetworkResponse', ...REFUSAL))).toBe('unreachable');
});
