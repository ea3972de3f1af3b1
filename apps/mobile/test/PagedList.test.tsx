import { expect, jest, test } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { OpenSessionContext } from '../src/session/sessionState';
import { PagedList } from '../src/shared/PagedList';

test('a changed `row` draws the same items anew', async () => {
  const pages = { data: [{ id: 'Ramu' }], error: null, refetch: jest.fn(), loadMore: jest.fn() };
  const listSaying = (word) => (
    <OpenSessionContext value={{}}>
      <PagedList pages={pages} row={({ id }) => <Text>{`${id} ${word}`}</Text>} empty={null} />
    </OpenSessionContext>
  );
  render(listSaying('owes'));
  await screen.findByText('Ramu owes');
  screen.rerender(listSaying('paid'));
  expect(screen.getByText('Ramu paid')).toBeOnTheScreen();
});
