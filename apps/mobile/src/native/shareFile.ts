import { Directory, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { FILE_KINDS, type FileKind, type FileWriter } from './fileKinds';
import { fileInEmptied } from './folders';

/** Writes the file a piece at a time, then offers it in the share sheet. */
export async function shareFile(kind: FileKind, name: string, writeAll: FileWriter): Promise<void> {
  // The last file of its kind is cleared only now, because another app may read it long after the sheet has closed.
  const file = fileInEmptied(new Directory(Paths.cache, kind), name);
  file.create();
  const handle = file.open(FileMode.WriteOnly);
  const encoder = new TextEncoder();
  await writeAll((text) => handle.writeBytes(encoder.encode(text))).finally(() => handle.close());
  await shareAsync(file.uri, FILE_KINDS[kind]);
}
