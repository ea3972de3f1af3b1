import { QueryClient, type Query } from '@tanstack/react-query';
import { answerTogether } from './answerTogether';

/** Queries read the phone's own books, so they run offline, and go stale only when something is written. */
export const queryClient = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always', staleTime: Infinity, retry: false, gcTime: 60_000 } },
});

/** A read that is under way may have begun before the change, and would be kept as fresh. So it is dropped first. */
export function refreshQueries(): void {
  void queryClient.cancelQueries().then(() => queryClient.invalidateQueries());
}

const isBehind = ({ state }: Query) => state.isInvalidated || state.data === undefined;

/** Only the screen in view reads again after a write. Any other does so here, when it comes into view. */
export function readWhatWasMissed(): void {
  void queryClient.refetchQueries({ type: 'active', predicate: isBehind }, { cancelRefetch: false });
}

answerTogether(queryClient);
