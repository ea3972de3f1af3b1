const CSV = { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' };

/** The files that the app shares, by the folder that each is written in. */
export const FILE_KINDS = {
  backups: { mimeType: 'application/json', UTI: 'public.json' },
  entries: CSV,
  balances: CSV,
};

export type FileKind = keyof typeof FILE_KINDS;

export type FileWriter = (write: (text: string) => void) => Promise<void>;
