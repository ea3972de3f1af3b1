import { useRoute } from '@react-navigation/native';
import { refreshQueries } from './queryClient';

// A form closes once it is saved. Its queries would only hold up those of the screen under it, in the database's queue.

let savingRouteKey: string | undefined;

/** For a query's `enabled`. A function, because the write can end before React has drawn the form again. */
export function useIsNotSaving(): () => boolean {
  const { key } = useRoute();
  return () => key !== savingRouteKey;
}

/** Runs a save that closes its screen, and stops that screen's queries. */
export async function saveAndStopReading(routeKey: string, save: () => Promise<unknown>): Promise<void> {
  savingRouteKey = routeKey;
  try {
    await save();
  } catch (error) {
    // The form stays open, and may have missed what a sync brought meanwhile.
    savingRouteKey = undefined;
    refreshQueries();
    throw error;
  }
}
