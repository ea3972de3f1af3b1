import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import DocumentPicker from 'expo-document-picker/build/ExpoDocumentPicker';
import { Directory, File, Paths } from 'expo-file-system';
import Sharing from 'expo-sharing/build/SharingNativeModule';
import { Platform } from 'react-native';
import { clerk, exported } from '../../../packages/core/test/testMill';
import { books, press } from './ownersPhone';

const isAndroid = Platform.OS === 'android';

/** Android's picker gives the user's own document. iOS's gives a copy that the system has put in the app's inbox. */
const PICKED_FOLDER = isAndroid ? 'content://com.android.providers.downloads.documents/document' : 'file:///tmp/Inbox';

const cachedFiles = (folder = Paths.cache) =>
  folder.list().flatMap((each) => (each instanceof Directory ? cachedFiles(each) : each.uri));

/** Answers as the native pickers do, with the copy that they make if they are asked for one. */
async function pick(content, size = content.length) {
  const picked = new File(PICKED_FOLDER, '1042');
  picked.create({ intermediates: true, overwrite: true });
  picked.write(content);
  DocumentPicker.getDocumentAsync.mockImplementationOnce(async ({ copyToCacheDirectory }) => {
    const file = copyToCacheDirectory ? new File(Paths.cache, 'DocumentPicker', 'e5c1.json') : picked;
    if (copyToCacheDirectory) {
      file.parentDirectory.create();
      picked.copySync(file);
    }
    return { canceled: false, assets: [{ uri: file.uri, name: 'backup.json', mimeType: 'application/json', size }] };
  });
  await press('Restore from a file');
  return picked;
}

let backup;

beforeEach(async () => {
  for (const each of Paths.cache.list()) each.delete();
  await act(() => clerk(books()).customer('Ramu'));
  backup = await exported(books());
  await press('Settings');
  await press('Backup and restore');
});

afterEach(() => void DocumentPicker.getDocumentAsync.mockReset());

test.each([
  ['is restored', (text) => text, 'Restore', /already had every customer/],
  ['is not confirmed', (text) => text, 'Go back', 'No backup yet'],
  ['fails halfway', (text) => text.slice(0, -9), 'Restore', /cut short/],
  ['is no backup', () => 'name,amount', undefined, /not a Flour Mill Ledger backup/],
])('a picked file that %s leaves no copy, and none was made on the UI thread', async (_, saved, answer, ending) => {
  const picked = await pick(saved(backup));
  if (answer) {
    await screen.findByText('Restore this backup?');
    await press(answer);
  }
  await screen.findByText(ending);
  await waitFor(() => expect(cachedFiles()).toEqual([]));
  expect(picked.exists).toBe(isAndroid);
  expect(DocumentPicker.getDocumentAsync.mock.calls).toEqual([
    [expect.objectContaining({ copyToCacheDirectory: false })],
  ]);
});

test('a copy that was left when the app was killed goes with the next pick', async () => {
  new File(Paths.cache, 'DocumentPicker', 'backup.json').create({ intermediates: true });
  await pick(backup);
  await screen.findByText('Restore this backup?');
  await press('Go back');
  await waitFor(() => expect(cachedFiles()).toEqual([]));
});

if (isAndroid) {
  test('a file past the limit is refused without being copied', async () => {
    const copy = jest.spyOn(File.prototype, 'copy');
    await pick('a long video', 4 * 1024 ** 3);
    await screen.findByText(/larger than the limit of 1 GB/);
    expect(copy).not.toHaveBeenCalled();
    copy.mockRestore();
  });
}

test('a share sheet counts as a backup only if the Owner says that the file was saved', async () => {
  // Both native modules resolve with null, whether the file was shared or the sheet was closed.
  Sharing.shareAsync.mockResolvedValue(null);
  await press('Export backup');
  await press('No, not yet');
  expect(screen.getByText('No backup yet')).toBeOnTheScreen();
  await press('Export backup');
  await press('Yes, it is saved');
  await screen.findByText(/^Last backup/);
});
