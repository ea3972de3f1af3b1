import { isOwner } from '../../rules/members';
import type { Books } from '../../store/books';
import { addToDeviceList } from '../../store/deviceState';
import { MAX_PUSH_ROWS, type Api } from '../protocol';
import { noteChangedRows } from './ownWork';
import { repeatingRevocations } from './revocations';
import { settleAuthors } from './settleAuthors';

/** The `Api` for a `SyncEngine`. It keeps what a recovery will need, as the sync goes by. */
export function withRecovery(books: Books, api: Api): Api {
  return {
    ...api,
    async pull(from) {
      const reply = await repeatingRevocations(books, api, from.commit, () => api.pull(from));
      const { revocations } = reply;
      if (revocations) await books.database.write((sql) => addToDeviceList(sql, 'revocations', revocations));
      return reply;
    },
    async push(rows, commit) {
      if (!isOwner(books.actor)) await books.database.write((sql) => noteChangedRows(sql, books, MAX_PUSH_ROWS));
      const reply = await repeatingRevocations(books, api, commit, () => api.push(rows, commit));
      return { ...reply, results: await settleAuthors(books, rows, reply.results) };
    },
  };
}
