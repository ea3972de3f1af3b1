import { FILE_KINDS, type FileKind, type FileWriter } from './fileKinds';

const lastAddresses = new Map<FileKind, string>();

/** A download. Each piece becomes a blob at once, which the browser keeps outside the page's memory. */
export async function shareFile(kind: FileKind, name: string, writeAll: FileWriter): Promise<void> {
  URL.revokeObjectURL(lastAddresses.get(kind) ?? '');
  const pieces: Blob[] = [];
  await writeAll((text) => pieces.push(new Blob([text])));
  const file = new Blob(pieces, { type: FILE_KINDS[kind].mimeType });
  // A blob that found no room fails only when it is read.
  await file.slice(-1).text();
  const href = URL.createObjectURL(file);
  lastAddresses.set(kind, href);
  Object.assign(document.createElement('a'), { href, download: name }).click();
}
