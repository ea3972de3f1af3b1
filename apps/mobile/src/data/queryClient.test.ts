import { expect, test } from 'vitest';
import { queryClient, refreshQueries } from './queryClient';

test('a read that began before a write is not kept', async () => {
  let finishRead;
  const readingAhead = queryClient.prefetchQuery({
    queryKey: ['net'],
    queryFn: () => new Promise((resolve) => (finishRead = resolve)),
  });
  refreshQueries();
  await new Promise(setImmediate);
  finishRead('before the write');
  await readingAhead;
  expect(await queryClient.fetchQuery({ queryKey: ['net'], queryFn: () => 'after the write' })).toBe('after the write');
});
