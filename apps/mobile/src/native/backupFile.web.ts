import { BACKUP_CHUNK_BYTES, type BackupSource } from '@mill/core';
import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from './backupFile';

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
