import { BACKUP_CHUNK_BYTES, type BackupSource } from '@mill/core';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export type FileWriter = (write: (text: string) => void) => Promise<void>;

/** Writes the file a piece at a time, then offers it in the share sheet. */
export async function shareBackupFile(name: string, writeAll: FileWriter): Promise<void> {
  // The last export is cleared only now, because another app may read it long after the sheet has closed.
  const folder = new Directory(Paths.cache, 'backups');
  if (folder.exists) folder.delete();
  folder.create();
  const file = new File(folder, name);
  file.create();
  const handle = file.open(FileMode.WriteOnly);
  const encoder = new TextEncoder();
  await writeAll((text) => handle.writeBytes(encoder.encode(text))).finally(() => handle.close());
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

export async function pickBackupFile(): Promise<BackupSource | undefined> {
  // Any type: chat apps relabel a JSON file, and it could then not be chosen.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  if (!assets?.[0]) return undefined;
  const file = new File(assets[0].uri);
  const sizeBytes = file.size;
  return {
    sizeBytes,
    async *chunks() {
      const handle = file.open(FileMode.ReadOnly);
      try {
        for (let offset = 0; offset < sizeBytes; offset += BACKUP_CHUNK_BYTES) {
          yield handle.readBytes(Math.min(BACKUP_CHUNK_BYTES, sizeBytes - offset));
        }
      } finally {
        handle.close();
      }
    },
  };
}
