import { bringBackEntry, type EntryTable, type Subject } from '@mill/core';
import { t } from 'i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { attempt } from '../../components/questions';
import { useBooks } from '../../data/books';
import { useWhyNot } from '../../data/queries';

export function DeletedNotice({ entry }: { entry: Subject & { table: EntryTable } }) {
  const books = useBooks();
  const whyNot = useWhyNot(entry);
  return (
    <>
      <Banner tint="muted" text={t('entry.isDeleted')} />
      {!whyNot('bringBack') && (
        <Button
          icon="restore"
          label={t('customers.bringBack')}
          onPress={() => attempt(() => bringBackEntry(books, entry.table, entry.row.id))}
        />
      )}
    </>
  );
}
