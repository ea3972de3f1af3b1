import { BACKUP_CHUNK_BYTES, type BackupSource } from '@mill/core';
import { getDocumentAsync } from 'expo-document-picker';
import type { FileWriter, PickedFile } from './backupFile';

let lastAddress = '';

/** A download. Each piece becomes a blob at once, which the browser keeps outside the page's memory. */
export async function shareBackupFile(name: string, writeAll: FileWriter): Promise<void> {
  URL.revokeObjectURL(lastAddress);
  const pieces: Blob[] = [];
  await writeAll((text) => pieces.push(new Blob([text])));
  const file = new Blob(pieces, { type: 'application/json' });
  // A blob that found no room fails only when it is read.
  await file.slice(-1).text();
  lastAddress = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href: lastAddress, download: name }).click();
}

function sourceOf(file: File): BackupSource {
  return {
    sizeBytes: file.size,
    async *chunks() {
      for (let offset = 0; offset < file.size; offset += BACKUP_CHUNK_BYTES) {
        yield new Uint8Array(await file.slice(offset, offset + BACKUP_CHUNK_BYTES).arrayBuffer());
      }
    },
  };
}

/** The browser reads the user's file where it is. Only the picker's address for it has to be given back. */
export async function pickBackupFile(): Promise<PickedFile | undefined> {
  const { file, uri = '' } = (await getDocumentAsync({ base64: false })).assets?.[0] ?? {};
  return file && { open: async () => sourceOf(file), discard: () => URL.revokeObjectURL(uri) };
}
