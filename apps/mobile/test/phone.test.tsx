import { expect, jest, test } from '@jest/globals';
import * as core from '@mill/core';
import AndroidDatePicker from '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import DocumentPicker from 'expo-document-picker/build/ExpoDocumentPicker';
import { File } from 'expo-file-system';
import SecureStore from 'expo-secure-store/build/ExpoSecureStore';
import Sharing from 'expo-sharing/build/SharingNativeModule';
import { BackHandler, DeviceEventEmitter, Platform, Share } from 'react-native';
import { clerk } from '../../../packages/core/test/testMill';
import appConfig from '../app.json';
import { TOAST_MS } from '../src/native/toast';
import { signOut } from '../src/session/session';
import { books, leaveFor, press, type } from './ownersPhone';

const isAndroid = Platform.OS === 'android';

async function openBackupScreen() {
  await press('Settings');
  await press('Backup and restore');
}

test('the token and a salted hash of the PIN live in the secure store, on this device only, until sign-out', async () => {
  const stored = (key) => JSON.parse(SecureStore.items.get(key).value);
  expect(stored('account')).toMatchObject({ server: 'https://mill.example.com', token: expect.any(String) });
  expect(stored('security')).toMatchObject({
    pinHash: expect.stringMatching(/^[0-9a-f]{64}$/),
    salt: expect.any(String),
  });
  expect(JSON.stringify([...SecureStore.items])).not.toMatch(/\b739152\b/);
  expect(new Set([...SecureStore.items.values()].map(({ options }) => options.keychainAccessible))).toEqual(
    new Set(['this device only']),
  );
  expect(appConfig.expo.android.allowBackup).toBe(false);
  await act(signOut);
  expect([...SecureStore.items.keys()]).toEqual(['shelf', 'shelfCopy', expect.stringMatching(/^pin\.books-/)]);
});

test('the connection is watched without probing anyone else’s server', () => {
  expect(NetInfo.configure.mock.calls.map(([settings]) => settings.reachabilityShouldRun())).toEqual([false]);
});

test('a backup is written to a file, shared, picked and restored', async () => {
  const owner = clerk(books());
  const ramu = await act(() => owner.customer('रमेश'));
  // Enough to need several pieces of the file.
  await act(async () => {
    for (let count = 0; count < 250; count++) await owner.pay(ramu, 1, { note: 'न'.repeat(1000) });
  });
  await openBackupScreen();
  await press('Export backup');
  await press('Yes, it is saved');
  await screen.findByText(/^Last backup/);
  const [uri, options] = Sharing.shareAsync.mock.calls[0];
  expect([uri, options.mimeType]).toEqual([
    expect.stringMatching(/^file:.*flour-mill-backup-\d{4}-\d\d-\d\d\.json$/),
    'application/json',
  ]);
  expect(JSON.parse(await new File(uri).text()).tables.payments).toHaveLength(250);

  await act(() => core.deleteCustomer(books(), ramu));
  DocumentPicker.getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri }] });
  await press('Restore from a file');
  await screen.findByText('Restore this backup?');
  await press('Restore');
  await screen.findByText('Brought back: 1 customer.');
  expect(await core.readCustomer(books(), ramu)).toMatchObject({ name: 'रमेश', deleted: false, balancePaise: -25_000 });
});

test('a share sheet that fails is no backup, and a closed picker does nothing', async () => {
  await openBackupScreen();
  DocumentPicker.getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  await press('Restore from a file');
  Sharing.shareAsync.mockRejectedValueOnce(new Error('No app can share this'));
  await press('Export backup');
  await screen.findByText(/No app can share this/);
  await press('Close');
  expect(screen.getByText('No backup yet')).toBeOnTheScreen();
});

test('the date picker moves Reports, and the summary goes to the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const picked = new Date(2025, 0, 30, 15);
  await press('Reports', 'tab');
  AndroidDatePicker.open.mockResolvedValue({ action: 'dateSetAction', timestamp: picked.getTime(), utcOffset: 0 });
  await press(/^Pick a date/);
  if (!isAndroid) {
    const picker = screen.UNSAFE_getByProps({ display: 'inline' });
    expect(core.dayOf(picker.props.maximumDate.getTime())).toBe(core.dayOf(Date.now()));
    fireEvent(
      picker.find(({ type }) => type === 'RNDateTimePicker'),
      'change',
      { nativeEvent: { timestamp: picked.getTime() } },
    );
    await press('Done');
  }
  await screen.findByText('Thu, 30 Jan 2025');
  await press('Share');
  await waitFor(() =>
    expect(share).toHaveBeenCalledWith({ message: expect.stringContaining('Thu, 30 Jan 2025\n\nNet: ₹0.00') }),
  );
});

test('a save is confirmed by a toast', async () => {
  await press('Customers', 'tab');
  await press('Add your first customer');
  await type('Name', 'Ramu');
  // The toast is held up, as a busy machine may take longer than its life to draw the list.
  const wait = setTimeout;
  const timers = jest.spyOn(globalThis, 'setTimeout');
  timers.mockImplementation((work, ms, ...rest) => (ms === TOAST_MS ? 0 : wait(work, ms, ...rest)));
  try {
    await press('Save');
    await screen.findByText('Ramu');
    expect(screen.getByText('Saved')).toBeOnTheScreen();
  } finally {
    timers.mockRestore();
  }
});

test('returning after two minutes asks for the PIN, and sooner does not', async () => {
  await leaveFor(100_000);
  expect(screen.getByText('At the mill')).toBeOnTheScreen();
  await leaveFor(120_000);
  expect(screen.queryByText('At the mill')).toBeNull();
  await type('PIN', '739152');
  await press('Unlock');
  expect(await screen.findByText('At the mill')).toBeOnTheScreen();
});

if (isAndroid) {
  test('the back button asks before losing what was typed, closes a dialog, and never gets past the lock', async () => {
    const exit = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => undefined);
    const back = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
    await press('Customers', 'tab');
    await press('Add your first customer');
    await type('Name', 'Ramu');
    await back();
    await screen.findByText('Leave this form?');
    await back();
    expect(screen.queryByText('Leave this form?')).toBeNull();

    await leaveFor(120_000);
    await press('Forgot PIN');
    await back();
    expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
    await back();
    expect(exit).toHaveBeenCalledTimes(1);
    await type('PIN', '739152');
    await press('Unlock');
    expect(await screen.findByDisplayValue('Ramu')).toBeOnTheScreen();
  });
}
