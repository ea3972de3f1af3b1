import {
  BEFORE_ALL_ENTRIES,
  dialNumberOf,
  formatMoney,
  readMillSettings,
  type Books,
  type Debtor,
  type Mill,
} from '@mill/core';
import { t } from 'i18next';
import { ask, attempt, tell } from '../../components/questions';
import { customerNameOf } from '../../i18n/customerName';
import { formatDate } from '../../i18n/dates';
import { openDialler, openSmsApp } from '../../native/phoneApps';
import { shareText } from '../../native/shareText';

export const call = (number: string) =>
  openDialler(number).catch(() => tell(t('collect.noDialler'), t('collect.numberIs', { number })));

function reminderText(name: string, { balancePaise, owingSince }: Debtor, { name: mill, upiId }: Mill): string {
  const values = { name, mill, amount: formatMoney(balancePaise), date: formatDate(owingSince) };
  return [
    t(owingSince === BEFORE_ALL_ENTRIES ? 'reminder.dueFromPaperBook' : 'reminder.due', values),
    upiId ? t('reminder.payByUpi', { upiId }) : t('reminder.pay'),
  ].join('\n');
}

/** Hands the words to another app, where the Owner can change them and must send them. */
export function remind(books: Books, debtor: Debtor): Promise<void> {
  return attempt(async () => {
    const name = customerNameOf(debtor.id, debtor.name);
    const message = reminderText(name, debtor, await readMillSettings(books));
    const number = dialNumberOf(debtor.phone);
    if (!number) return shareText(message);

    const way = await ask({
      title: t('collect.remindCustomer', { name }),
      body: message,
      answers: [
        { value: 'sms', icon: 'message-text-outline', label: t('collect.bySms') },
        { value: 'sheet', kind: 'tinted', icon: 'share-variant-outline', label: t('collect.byOtherApp') },
      ],
    });
    if (way === 'sheet') await shareText(message);
    if (way === 'sms')
      await openSmsApp(number, message).catch(() => tell(t('collect.noSmsApp'), t('collect.numberIs', { number })));
  });
}
