/** Long enough for a page that is being reloaded to let go. */
const WAIT_MS = 2000;

let isClaimed = false;
let announceClaim: () => void;

/** Resolves once this tab has the books. */
export const whenClaimed = new Promise<void>((resolve) => (announceClaim = resolve));

/** Only one tab can hold the database, and only on HTTPS or localhost. */
export async function claimStorage(): Promise<'claimed' | 'otherTab' | 'insecure'> {
  if (!isSecureContext) return 'insecure';
  isClaimed ||= await new Promise<boolean>((resolve) => {
    const holdForever = () => new Promise(() => resolve(true));
    navigator.locks.request('books', { signal: AbortSignal.timeout(WAIT_MS) }, holdForever).catch(() => resolve(false));
  });
  if (!isClaimed) return 'otherTab';
  announceClaim();
  // Asks the browser not to clear the books when it runs short of space.
  void navigator.storage.persist();
  return 'claimed';
}
