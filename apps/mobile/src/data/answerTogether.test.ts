import { notifyManager, QueryClient, QueryObserver } from '@tanstack/react-query';
import { afterEach, expect, test, vi } from 'vitest';
import { answerTogether, LONGEST_WAIT_MS } from './answerTogether';

afterEach(() => vi.useRealTimers());

/** A screen with a balance and a ledger, each of which is read again and answers when the test says. */
function refreshingScreen() {
  vi.useFakeTimers();
  const client = new QueryClient();
  answerTogether(client);
  const shown = { balance: 'old', ledger: 'old' };
  const finish = {};
  for (const name of Object.keys(shown)) {
    const queryFn = () => new Promise((resolve) => (finish[name] = resolve));
    new QueryObserver(client, {
      queryKey: [name],
      queryFn,
      initialData: 'old',
      notifyOnChangeProps: ['data'],
    }).subscribe(notifyManager.batchCalls(({ data }) => (shown[name] = data)));
  }
  const answer = (name, value) => (finish[name](value), vi.advanceTimersByTimeAsync(1));
  return { client, shown, answer };
}

test.each(['new', 'old'])('a new balance is shown with its ledger, which may be %s', async (ledger) => {
  const { client, shown, answer } = refreshingScreen();
  void client.prefetchQuery({ queryKey: ['read ahead'], queryFn: () => new Promise(() => undefined) });
  await answer('balance', 'new');
  expect(shown.balance).toBe('old');
  await answer('ledger', ledger);
  expect(shown).toEqual({ balance: 'new', ledger });
});

test('a slow query holds the others back only so long', async () => {
  const { shown, answer } = refreshingScreen();
  await answer('balance', 'new');
  await vi.advanceTimersByTimeAsync(LONGEST_WAIT_MS);
  expect(shown).toEqual({ balance: 'new', ledger: 'old' });
});
