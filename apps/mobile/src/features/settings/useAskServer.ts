import { useState } from 'react';
import { attempt } from '../../components/questions';
import { useSession } from '../../session/sessionState';

/** For changes that the server makes itself. The sync brings them here. */
export function useAskServer() {
  const { sync } = useSession();
  const [isBusy, setIsBusy] = useState(false);

  async function askServer(call: () => Promise<unknown>) {
    setIsBusy(true);
    await attempt(() => call().then(() => sync.syncNow()));
    setIsBusy(false);
  }

  return { askServer, isBusy };
}
