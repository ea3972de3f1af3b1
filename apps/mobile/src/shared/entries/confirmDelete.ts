import { deleteEntry, type Books, type EntryTable } from '@mill/core';
import { t } from 'i18next';
import { attempt, confirm } from '../../components/questions';
import { showToast } from '../../native/toast';

export async function confirmDelete(
  books: Books,
  table: EntryTable,
  id: string,
  onDeleted: () => void,
  body: string = t('entry.deleteBody'),
): Promise<void> {
  if (
    !(await confirm({
      title: t('entry.deleteTitle'),
      body,
      icon: 'delete-outline',
      kind: 'danger',
      label: t('common.delete'),
    }))
  )
    return;
  await attempt(async () => {
    await deleteEntry(books, table, id);
    showToast(t('standings.deleted'));
    onDeleted();
  });
}
