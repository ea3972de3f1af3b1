import { QueryClient } from '@tanstack/react-query';

/** Queries read the phone's own books, so they run offline, and go stale only when something is written. */
export const queryClient = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always', staleTime: Infinity, retry: false, gcTime: 60_000 } },
});

/** A read that is under way may have begun before the change, and would be kept as fresh. So it is dropped first. */
export function refreshQueries(): void {
  void queryClient.cancelQueries().then(() => queryClient.invalidateQueries());
}
