import { afterEach, describe, expect, jest, test } from '@jest/globals';
import * as core from '@mill/core';
import { act, screen } from '@testing-library/react-native';
import SecureStore from 'expo-secure-store/build/ExpoSecureStore';
import { clerk } from '../../../packages/core/test/testMill';
import * as ListRows from '../src/components/ListRow';
import { queryClient } from '../src/data/queryClient';
import { queryKeys } from '../src/data/queryKeys';
import { lock } from '../src/session/pin';
import { resumeSession } from '../src/session/session';
import { useSessionState } from '../src/session/sessionState';
import { useSyncStatus } from '../src/session/syncRunner';
import { books, choosePin, leaveFor, press, settled, signIn, type, unlock } from './ownersPhone';

const spies = [];
const spyOn = (...target) => spies[spies.push(jest.spyOn(...target)) - 1];
afterEach(() => spies.splice(0).forEach((spy) => spy.mockRestore()));

async function openRamu() {
  const ramu = await act(() => clerk(books()).customer('Ramu'));
  await press('Customers', 'tab');
  await press(/^Ramu/);
  return ramu;
}

test('a save reads again for the screen under the form, and not for the form', async () => {
  await openRamu();
  await press('Record payment');
  await type('Amount', '50');
  // A sync would refresh the queries too.
  useSessionState.getState().sync.stop();
  const read = new Set();
  const unsubscribe = queryClient.getQueryCache().subscribe(({ action, query }) => {
    if (action?.type === 'fetch') read.add(query.queryKey[0]);
  });
  await press('Save');
  await screen.findByLabelText(/^Balance: ₹50.00/);
  unsubscribe();
  expect([...read].sort()).toEqual(['customer', 'ledger', 'openOrders']);
});

test('a form whose save was refused goes on following the books', async () => {
  const ramu = await openRamu();
  await press('Record payment');
  await type('Amount', '50');
  useSessionState.getState().sync.stop();
  spyOn(books().database, 'write').mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await press('Save');
  await screen.findByText(/storage is full/);
  await act(() => clerk(books()).intake(ramu, 10));
  expect(await screen.findByRole('radio', { name: /10.kg/ })).toBeOnTheScreen();
  expect(screen.getByDisplayValue('50')).toBeOnTheScreen();
});

test('a slow save that ends after its form was left closes no other screen', async () => {
  await openRamu();
  await press('Record payment');
  await type('Amount', '50');
  let freeTheBooks;
  void books().database.read(() => new Promise((resolve) => (freeTheBooks = resolve)));
  for (const button of ['Save', 'Back', 'Leave without saving']) await press(button);
  await settled(() => freeTheBooks());
  expect(await screen.findByLabelText(/^Balance: ₹50.00/)).toBeOnTheScreen();
});

test('a screen that was covered during a write shows it on the way back', async () => {
  const ramu = await openRamu();
  await press('Edit');
  await screen.findByDisplayValue('Ramu');
  useSessionState.getState().sync.stop();
  await act(() => clerk(books()).intake(ramu, 10));
  await press('Back');
  expect(await screen.findByLabelText(/^Balance: ₹25.00/)).toBeOnTheScreen();
});

test('typing a search does not draw again the rows that stay', async () => {
  const draw = spyOn(ListRows, 'ListRow');
  await act(() => clerk(books()).customer('Ramu'));
  await press('Customers', 'tab');
  await screen.findByText('Ramu');
  expect(draw).toHaveBeenCalled();
  draw.mockClear();
  for (const search of ['r', 'ra', 'ram']) await type('Name, phone or village', search);
  expect(draw).not.toHaveBeenCalled();
});

describe('a crash', () => {
  const crashBy = async (spoil) => {
    spyOn(console, 'error').mockImplementation(() => undefined);
    await settled(spoil);
    await screen.findByText('Something went wrong');
  };

  test('in a screen offers to try again, and a way back', async () => {
    const ramu = await openRamu();
    const spoil = () => queryClient.setQueryData(queryKeys.customer(ramu), null);
    await crashBy(spoil);
    await press('Try again');
    await screen.findByLabelText(/^Balance: ₹0.00/);
    await crashBy(spoil);
    await press('Go back');
    expect(screen.queryByText('Something went wrong')).toBeNull();
    expect(screen.getByText('Ramu')).toBeOnTheScreen();
  });

  test('in a tab leaves the other tabs', async () => {
    await crashBy(() => queryClient.setQueryData(queryKeys.home(core.dayOf(Date.now())), {}));
    await press('Customers', 'tab');
    expect(await screen.findByText('Add your first customer')).toBeOnTheScreen();
  });

  test('outside the screens does not stop the app from locking', async () => {
    useSessionState.getState().sync.stop();
    const status = useSyncStatus.getState();
    await crashBy(() => useSyncStatus.setState(null, true));
    useSyncStatus.setState(status, true);
    await leaveFor(120_000);
    await press('Try again');
    expect(screen.queryByText('At the mill')).toBeNull();
    await unlock();
    await screen.findByText('At the mill');
  });
});

describe('the secure store', () => {
  async function restartWith(key, damage) {
    const { sync, books: closing } = useSessionState.getState();
    sync.stop();
    await settled(() => useSessionState.setState({ stage: 'starting' }, true));
    await closing.database.close();
    queryClient.clear();
    lock();
    const item = SecureStore.items.get(key);
    item.value = damage(item.value);
    await act(resumeSession);
  }

  const cutShort = (json) => json.slice(0, -9);
  const without = (field) => (json) => JSON.stringify({ ...JSON.parse(json), [field]: undefined });

  test.each([
    ['account', 'cut short', cutShort],
    ['account', 'with no role', without('actor')],
    ['security', 'with no hash', without('pinHash')],
  ])('a damaged %s, %s, asks for a sign-in and keeps unsent work', async (key, _, damage) => {
    useSessionState.getState().sync.stop();
    const ramu = await act(() => clerk(books()).customer('Ramu'));
    await restartWith(key, damage);
    expect(useSessionState.getState().stage).toBe('signedOut');
    await signIn();
    await choosePin();
    expect(await core.readCustomer(books(), ramu)).toMatchObject({ name: 'Ramu' });
  });
});
