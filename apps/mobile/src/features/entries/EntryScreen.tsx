import {
  eventTimeOf,
  formatMoney,
  isFlourAssumed,
  kindOf,
  readCustomer,
  readRow,
  tableRow,
  type Books,
  type TableRow,
} from '@mill/core';
import { t } from 'i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FigureLine } from '../../components/FigureLine';
import { Loaded } from '../../components/Loaded';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { useBooks } from '../../data/books';
import { useMembers, useWhyNot } from '../../data/queries';
import { queryKeys } from '../../data/queryKeys';
import { useRead } from '../../data/useRead';
import { layout } from '../../design/layout';
import { customerNameOf } from '../../i18n/customerName';
import { formatEntryTime } from '../../i18n/dates';
import { formatKg } from '../../i18n/weights';
import { View } from '../../native/elements';
import { useNavigator, type Routes, type ScreenProps } from '../../navigation/routes';
import { confirmDelete } from '../../shared/entries/confirmDelete';
import { DeletedNotice } from '../../shared/entries/DeletedNotice';
import { EntryHistory } from '../../shared/entries/EntryHistory';
import { KIND_LOOKS } from '../../shared/entries/kindLooks';
import { openCorrection } from '../../shared/entries/openEntry';
import { describeRoundOff } from '../../shared/tender/tender';

type ShownEntry = TableRow<Routes['Entry']['table']>;

async function readEntry(books: Books, { table, id }: Routes['Entry']) {
  const entry = tableRow(table, await readRow(books, table, id)) as ShownEntry;
  const owned = entry.table === 'deliveries' ? await readRow(books, 'orders', entry.row.orderId) : entry.row;
  return {
    entry,
    customer: 'customerId' in owned ? await readCustomer(books, owned.customerId) : null,
    isAssumed: 'assumedFlourGrams' in owned && isFlourAssumed(owned),
  };
}

function Actions({ entry }: { entry: ShownEntry }) {
  const books = useBooks();
  const navigator = useNavigator();
  const { table, row } = entry;
  const { id } = row;
  const refusal = useWhyNot(entry)('change');
  const correct = () => openCorrection(navigator, entry);

  if (refusal === 'follows_payment') return <Banner tint="muted" icon="lock-outline" text={t(`problems.${refusal}`)} />;
  if (row.deleted) return <DeletedNotice entry={entry} />;
  if (refusal) return <Banner tint="muted" icon="lock-outline" text={t('entry.ownerCorrects')} />;
  return (
    <View style={layout.wrap}>
      <Button isPaired kind="tinted" icon="pencil-outline" label={t('entry.correct')} onPress={correct} />
      <Button
        isPaired
        kind="danger"
        icon="delete-outline"
        label={t('common.delete')}
        onPress={() => confirmDelete(books, table, id, navigator.goBack)}
      />
    </View>
  );
}

export function EntryScreen({ route: { params }, navigation }: ScreenProps<'Entry'>) {
  const members = useMembers().data;
  return (
    <Loaded query={useRead([queryKeys.entry(params.table, params.id), (books) => readEntry(books, params)])}>
      {({ entry, customer, isAssumed }) => {
        const { table, row } = entry;
        const author = members?.find(({ id }) => id === row.createdBy);
        const orderId = 'orderId' in row && row.orderId;
        return (
          <Page>
            <Notice
              {...KIND_LOOKS[kindOf(entry)]}
              title={table === 'deliveries' ? formatKg(row.flourGrams) : formatMoney(row.amountPaise)}
              body={t(`kinds.${kindOf(entry)}`)}
            />
            <Card>
              {customer && (
                <FigureLine
                  label={t('fields.customer')}
                  value={customerNameOf(customer.id, customer.name)}
                  onPress={() => navigation.push('Customer', { id: customer.id })}
                />
              )}
              {isAssumed && <FigureLine label={t('order.weight')} value={t('order.notWeighed')} />}
              {table === 'payments' && row.roundOffPaise !== 0 && (
                <FigureLine label={t('tender.roundOff')} value={describeRoundOff(row.roundOffPaise) || ''} />
              )}
              {table === 'expenses' && (
                <FigureLine label={t('fields.category')} value={t(`categories.${row.category}`)} />
              )}
              {table !== 'deliveries' && row.method && (
                <FigureLine label={t('fields.method')} value={t(`methods.${row.method}`)} />
              )}
              <FigureLine label={t('fields.date')} value={formatEntryTime(eventTimeOf(table, row), row.dayOnly)} />
              {author && <FigureLine label={t('entry.author')} value={author.displayName} />}
              {table !== 'deliveries' && !!row.note && <FigureLine label={t('entry.note')} value={row.note} />}
              {!!orderId && (
                <FigureLine
                  label={t('titles.Order')}
                  value={t('entry.openOrder')}
                  onPress={() => navigation.push('Order', { id: orderId })}
                />
              )}
            </Card>
            <Actions entry={entry} />
            <EntryHistory table={table} id={row.id} />
          </Page>
        );
      }}
    </Loaded>
  );
}
