// Starts each test of the file that imports it on Home, as the Owner of a new mill.
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, jest } from '@jest/globals';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import SecureStore from 'expo-secure-store/build/ExpoSecureStore';
import Sharing from 'expo-sharing/build/SharingNativeModule';
import { DeviceEventEmitter } from 'react-native';
import { MemoryBackend } from '../../../packages/core/test/memoryBackend';
import { resumeSession, signOut } from '../src/session/session';
import { useSessionState } from '../src/session/sessionState';
import { App } from '../src/shell/App';

configure({ asyncUtilTimeout: 20_000 });

/** Also lets the saves and queries that it starts finish. */
export const settled = (work) =>
  act(async () => {
    work();
    await new Promise((resolve) => setTimeout(resolve, 20));
  });

export async function press(name, role = 'button') {
  const found = await screen.findAllByRole(role, { name });
  await settled(() => fireEvent.press(found.at(-1)));
}

export async function type(label, text) {
  const field = await screen.findByLabelText(label);
  await settled(() => fireEvent.changeText(field, text));
}

export const books = () => useSessionState.getState().books;

export async function signIn() {
  await type('Phone number or e-mail', 'hari@example.com');
  await press('Send code');
  await type('Six-digit code', globalThis.backend.codeFor('hari@example.com'));
  await press('Sign in');
}

export async function choosePin() {
  for (const label of ['New PIN', 'New PIN again']) await type(label, '739152');
  await press('Save');
  await screen.findByText('At the mill');
}

/** The event that both platforms send. */
export const setAppState = (state) =>
  act(async () => DeviceEventEmitter.emit('appStateDidChange', { app_state: state }));

export async function leaveFor(ms, whileAway = () => undefined) {
  await setAppState('background');
  await whileAway();
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + ms);
  await setAppState('active');
  clock.mockRestore();
}

export async function unlock() {
  await type('PIN', '739152');
  await press('Unlock');
}

beforeEach(async () => {
  globalThis.backend = new MemoryBackend({ clock: () => Date.now(), newId: randomUUID });
  SecureStore.items.clear();
  globalThis.booksFolder = mkdtempSync(join(tmpdir(), 'books-'));
  Sharing.shareAsync.mockClear();

  // The app's own timers and lists update between a test's steps, which React would warn of.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  render(<App />);
  // The process, and so its session, outlives each test.
  await act(resumeSession);
  await type('Server address', 'mill.example.com');
  await signIn();
  await press('I own a mill');
  for (const [label, text] of [
    ['Mill name', 'Kheda Flour Mill'],
    ['Rate per kg', '2.50'],
    ['Your name', 'Hari'],
  ])
    await type(label, text);
  await press('Create mill');
  await choosePin();
});

afterEach(async () => {
  await act(signOut);
  rmSync(globalThis.booksFolder, { recursive: true });
});
