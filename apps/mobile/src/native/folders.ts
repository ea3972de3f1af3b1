import { File, type Directory } from 'expo-file-system';

export function removeFolder(folder: Directory): void {
  if (folder.exists) folder.delete();
}

export function fileInEmptied(folder: Directory, name: string): File {
  removeFolder(folder);
  folder.create();
  return new File(folder, name);
}
