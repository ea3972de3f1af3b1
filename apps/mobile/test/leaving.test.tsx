import { expect, jest, test } from '@jest/globals';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { clerk } from '../../../packages/core/test/testMill';
import { moveToAddress, signOut } from '../src/session/session';
import { useSessionState } from '../src/session/sessionState';
import { App } from '../src/shell/App';
import { books, choosePin, leaveFor, press, setAppState, signIn, type, unlock } from './ownersPhone';

const HOUR_MS = 3_600_000;

async function reachChoosePin() {
  await act(signOut);
  await signIn();
  await screen.findByText('Choose a PIN');
}

// Android pauses the Activity, stops its surface, and sends nothing more until a new Activity resumes.
test.each([0, HOUR_MS])('screens that are destroyed and mounted %d ms later are locked, on one session', async (ms) => {
  const { sync } = useSessionState.getState();
  await leaveFor(ms, () => screen.unmount());
  render(<App />);
  await screen.findByText('Enter your PIN');
  expect(screen.queryByText('At the mill', { includeHiddenElements: true })).toBeNull();
  await unlock();
  await screen.findByText('At the mill');
  expect(useSessionState.getState().sync === sync).toBe(true);
});

test('"Choose a PIN" lapses after two minutes away, and not sooner', async () => {
  await reachChoosePin();
  await leaveFor(100_000);
  expect(screen.getByText('Choose a PIN')).toBeOnTheScreen();
  await leaveFor(120_000);
  await screen.findByText(/^No PIN was chosen/);
  await signIn();
  await choosePin();
});

test('"Choose a PIN" lapses while the screens are destroyed', async () => {
  await reachChoosePin();
  await leaveFor(3 * HOUR_MS, () => screen.unmount());
  render(<App />);
  expect(await screen.findByText(/^No PIN was chosen/)).toBeOnTheScreen();
});

test.each(['before', 'after'])('an entry saved just %s leaving is sent with no timer', async (when) => {
  const owner = clerk(books());
  await act(() => useSessionState.getState().sync.syncNow());
  const { setTimeout: realTimeout } = globalThis;
  const timers = jest.spyOn(globalThis, 'setTimeout').mockImplementation(() => 0);
  if (when === 'before') await act(() => owner.customer('Ramu'));
  await setAppState('background');
  await act(() => new Promise((resolve) => realTimeout(resolve, 100)));
  if (when === 'after') await act(() => owner.customer('Ramu'));
  await act(() => new Promise((resolve) => realTimeout(resolve, 100)));
  timers.mockRestore();
  const pending = await owner.pending();
  await setAppState('active');
  expect(pending).toBe(0);
});

test('the books are covered from the first event that the app switcher sends', async () => {
  await setAppState(Platform.OS === 'ios' ? 'inactive' : 'background');
  const cover = screen.queryByTestId('cover');
  await setAppState('active');
  expect([!!cover, screen.queryByTestId('cover')]).toEqual([true, null]);
});

test('the lock hides the screens in a way that keeps their native views, and takes the keyboard from them', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
  await leaveFor(HOUR_MS);
  const styles = [];
  for (let view = screen.getByText('At the mill', { includeHiddenElements: true }); view; view = view.parent)
    styles.push(StyleSheet.flatten(view.props.style) ?? {});
  const hiding = {
    isRemoved: styles.some(({ display }) => display === 'none'),
    isClear: styles.some(({ opacity, pointerEvents }) => opacity === 0 && pointerEvents === 'none'),
  };
  expect(hiding).toEqual({ isRemoved: Platform.OS === 'android', isClear: Platform.OS === 'ios' });
  expect(dismiss).toHaveBeenCalled();
});

test('a sign-out while a new address is being checked leaves the phone signed out', async () => {
  const session = useSessionState.getState();
  await act(() => session.sync.syncNow());
  session.sync.stop();
  globalThis.backend.beforeReply = async () => {
    globalThis.backend.failure = 'unreachable';
    await signOut();
  };
  await act(() => moveToAddress(session, 'https://new.example.com'));
  expect(useSessionState.getState().stage).toBe('signedOut');
});

test('a pasted server address loses its invisible marks', async () => {
  await act(signOut);
  await press('Change server');
  await type('Server address', '\u200emill.exam\u00adple\u200b.com/\u202c');
  await signIn();
  await waitFor(() => expect(useSessionState.getState().account?.server).toBe('https://mill.example.com'));
});
