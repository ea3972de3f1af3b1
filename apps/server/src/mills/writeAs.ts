import { ApiError } from '@mill/core';
import type { Caller, callerFor, Session } from '../auth/sessions';
import type { Context } from '../context';
import { writeToMill, type MillWriter } from './writer';

/** Writes to the caller's mill. `identify` is asked again under the lock, so nothing slips in behind a revocation. */
export async function writeAs<Result>(
  context: Context,
  session: Session,
  identify: typeof callerFor,
  work: (writer: MillWriter, caller: Caller) => Promise<Result>,
): Promise<Result> {
  const { millId } = await identify(context.db, session);
  return writeToMill(context, millId, async (writer) => {
    const caller = await identify(writer.db, session);
    if (caller.millId !== millId) throw new ApiError('no_mill', 'You have left this mill.');
    return work(writer, caller);
  });
}
