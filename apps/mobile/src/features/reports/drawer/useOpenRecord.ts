import { bringBackDrawerRecord, dayOf, type DrawerRecord } from '@mill/core';
import { t } from 'i18next';
import { attempt, confirm } from '../../../components/questions';
import { useBooks } from '../../../data/books';
import { useNavigator } from '../../../navigation/routes';

/** Opens a record to change it, or offers to bring a deleted one back. */
export function useOpenRecord() {
  const books = useBooks();
  const navigator = useNavigator();
  return async ({ id, kind, madeAt, deleted }: DrawerRecord) => {
    if (!deleted) return navigator.push('DrawerForm', { id, kind, day: dayOf(madeAt) });
    const isSure = await confirm({
      title: t('drawer.bringBackTitle'),
      icon: 'restore',
      label: t('customers.bringBack'),
    });
    if (isSure) await attempt(() => bringBackDrawerRecord(books, id));
  };
}
