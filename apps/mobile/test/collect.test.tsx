import { beforeEach, expect, jest, test } from '@jest/globals';
import * as core from '@mill/core';
import { act, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import Sharing from 'expo-sharing/build/SharingNativeModule';
import { Linking, Platform, Share } from 'react-native';
import { clerk } from '../../../packages/core/test/testMill';
import { books, press } from './ownersPhone';

const NAME = 'रमेश & Sons #2?';

beforeEach(() =>
  act(async () => {
    const owner = clerk(books());
    await owner.adjust(await owner.customer(NAME, { phone: '९८७६५ ४३२१० / 91234 56789' }), 'opening', 340);
    await owner.intake(await owner.customer('Sita'), 20);
  }),
);

test('Call and Remind hand over to the phone’s own apps, and say so if there is none', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await press(/To collect/);
  await press(`Call ${NAME}`);
  await press(`Remind ${NAME}`);
  await press('Open in SMS');
  const body = encodeURIComponent(
    `Namaste ${NAME}, ₹340.00 is due at Kheda Flour Mill, going back to our paper book.\nPlease pay when you can. Thank you.`,
  );
  expect(openURL.mock.calls).toEqual([
    ['tel:9876543210'],
    [Platform.OS === 'ios' ? `sms:9876543210&body=${body}` : `sms:9876543210?body=${body}`],
  ]);

  expect(screen.queryByRole('button', { name: 'Call Sita' })).toBeNull();
  await press('Remind Sita');
  expect(share.mock.calls).toEqual([
    [{ message: expect.stringMatching(/^Namaste Sita, ₹50.00 is due at .* since \d/) }],
  ]);

  openURL.mockRejectedValue(new Error('No Activity found to handle Intent'));
  await press(`Call ${NAME}`);
  await screen.findByText('The number is 9876543210.');
});

test('both of the accountant’s files reach the share sheet, and the second leaves the first to be read', async () => {
  await press('Reports', 'tab');
  await press(/For the accountant/);
  for (const [count, button] of ['Share entries', 'Share balances'].entries()) {
    await press(button);
    await waitFor(() => expect(Sharing.shareAsync).toHaveBeenCalledTimes(count + 1));
  }
  const today = core.dayOf(core.nowIn(books()));
  expect(Sharing.shareAsync.mock.calls).toEqual(
    ['entries', 'balances'].map((kind) => [
      expect.stringContaining(`flour-mill-${kind}-${today}.csv`),
      expect.objectContaining({ mimeType: 'text/csv' }),
    ]),
  );
  const [entries, balances] = await Promise.all(
    Sharing.shareAsync.mock.calls.map(async ([uri]) => Buffer.from(await new File(uri).bytes()).toString()),
  );
  expect(entries).toMatch(/^\ufeffDate,.*\r\n.*,Job,Sita,,20.000,2.500,0.00,50.00,/);
  expect(balances).toContain(`\r\n${NAME},,९८७६५ ४३२१० / 91234 56789,340.00,`);
});
