/** A phone runs one copy of the app, with storage of its own. */
export const claimStorage = async (): Promise<'claimed' | 'otherTab' | 'insecure'> => 'claimed';
