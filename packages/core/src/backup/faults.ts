// Why a backup is refused. These sentences are the app's English catalogue and the report command's messages alike.

export const BACKUP_FAULTS = {
  too_large: 'The file is larger than the limit of 1 GB.',
  empty: 'The file is empty.',
  not_a_backup: 'This file is not a Flour Mill Ledger backup.',
  not_utf8: 'The file is not UTF-8 text. Save it again as UTF-8.',
  cut_short: 'The file is cut short: its end is missing. Copy or download it again.',
  newer_version: 'This backup was made by a newer version of the app. Update the app first.',
  damaged: 'This backup is damaged.',
} as const;

/** Each is a whole sentence. What fills its gaps is a number or a name from the file, so it needs no translation. */
export const BACKUP_FAULT_DETAILS = {
  not_json: 'It is not JSON in UTF-8.',
  bad_version: 'Its version must be from 1 to {{newest}}.',
  no_tables: 'It has no tables.',
  broken_text: 'It cannot be read past byte {{offset}}.',
  too_deep: 'It is nested more than {{maxDepth}} levels deep.',
  row_too_large: 'It has a row or a text that is larger than the limit of {{maxMb}} MB.',
  tables_missing: 'These tables are missing: {{tables}}.',
  table_unknown: 'The table “{{table}}” is unknown.',
  table_twice: 'The table {{table}} is there twice.',
  no_mill: 'It has no row in mills.',
  bad_row: 'In {{table}}, row {{position}} is not a valid row.',
  bad_field: 'In {{table}}, row {{position}}, {{field}} is missing or wrong.',
  other_mill: 'In {{table}}, row {{position}} belongs to another mill than the rows before it.',
  id_twice: 'In {{table}}, two rows have the same id.',
  too_many_deliveries: 'An order has more than {{max}} hand-overs.',
  no_parent: 'In {{table}}, a row belongs to one that is not in {{parents}}.',
} as const;

interface BackupFaultDetail {
  code: keyof typeof BACKUP_FAULT_DETAILS;
  values?: Record<string, string | number>;
  /** More for an operator, such as the format's rule or a row's id. The app does not show it. */
  technical?: string;
}

function inEnglish({ code, values, technical }: BackupFaultDetail): string {
  const sentence = BACKUP_FAULT_DETAILS[code].replace(/{{(\w+)}}/g, (_, name: string) => String(values?.[name]));
  return technical ? `${sentence} (${technical})` : sentence;
}

export class BackupError extends Error {
  constructor(
    readonly fault: keyof typeof BACKUP_FAULTS,
    readonly detail?: BackupFaultDetail,
  ) {
    super(detail ? `${BACKUP_FAULTS[fault]} ${inEnglish(detail)}` : BACKUP_FAULTS[fault]);
  }
}

export const damaged = (code: BackupFaultDetail['code'], values?: BackupFaultDetail['values'], technical?: string) =>
  new BackupError('damaged', { code, values, technical });
