// A phone holds the app's files itself, and its store brings new versions.

export const keepAppOnDevice = (): void => undefined;

/** What switches to a new version, when one is waiting. */
export const useSwitchToNewVersion = (): (() => void) | undefined => undefined;
