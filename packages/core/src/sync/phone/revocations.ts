import type { Books } from '../../store/books';
import { readDeviceList, readDeviceState, writeDeviceState } from '../../store/deviceState';
import { isApiFailure, type Api } from '../protocol';

async function repeatRevocations(books: Books, api: Api): Promise<void> {
  const revocations = await books.database.read((sql) => readDeviceList(sql, 'revocations'));
  if (revocations.length) await api.repeatRevocations(revocations);
}

/** A server that no longer knows this phone may have been put back to a copy, and must hear whose access has ended. */
export function repeatingIfShutOut<Reply>(books: Books, api: Api, call: () => Promise<Reply>): Promise<Reply> {
  return call().catch(async (error: unknown) => {
    if (isApiFailure(error, 'signed_out', 'no_mill')) await repeatRevocations(books, api);
    throw error;
  });
}

/** Makes a sync call. With no commit token to show a rollback, or with an earlier mill's revocations, it repeats them first. */
export async function repeatingRevocations<Reply>(
  books: Books,
  api: Api,
  commit: string | null | undefined,
  call: () => Promise<Reply>,
) {
  const { hasCarriedRevocations } = await books.database.read(readDeviceState);
  if (!commit || hasCarriedRevocations) await repeatRevocations(books, api);
  if (hasCarriedRevocations)
    await books.database.write((sql) => writeDeviceState(sql, { hasCarriedRevocations: false }));
  return repeatingIfShutOut(books, api, call);
}
