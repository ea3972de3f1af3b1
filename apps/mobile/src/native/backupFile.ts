import { BACKUP_CHUNK_BYTES, checkBackupSize, type BackupSource } from '@mill/core';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { fileInEmptied, removeFolder } from './folders';

export interface PickedFile {
  open(): Promise<BackupSource>;
  /** Removes any copy that was made to read it. A backup has no PIN, so none may stay on the phone. */
  discard(): void;
}

function sourceOf(file: File): BackupSource {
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

export async function pickBackupFile(): Promise<PickedFile | undefined> {
  // Any type: chat apps relabel a JSON file, and it could then not be chosen.
  // The picker would make its copy on the UI thread, and a large file would freeze the app.
  const asset = (await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false })).assets?.[0];
  if (!asset) return undefined;
  // The folder that the picker copies into, so that whatever it left there goes too.
  const folder = new Directory(Paths.cache, 'DocumentPicker');
  return {
    async open() {
      const [picked, copy] = [new File(asset.uri), fileInEmptied(folder, 'backup.json')];
      if (Platform.OS === 'ios') {
        // iOS hands over a copy that it has made for the app.
        await picked.move(copy);
      } else {
        // Android hands over the user's own file, which must never be moved. A video may have been picked by mistake.
        checkBackupSize(asset.size ?? 0);
        await picked.copy(copy);
      }
      return sourceOf(copy);
    },
    discard: () => removeFolder(folder),
  };
}
