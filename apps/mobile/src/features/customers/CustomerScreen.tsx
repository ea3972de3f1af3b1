import {
  ADJUSTMENT_KINDS,
  bringBackCustomer,
  formatMoney,
  isOwner,
  listLedger,
  listOrders,
  type CustomerAccount,
  type LedgerLine,
} from '@mill/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card, Heading, Section } from '../../components/Card';
import { Loaded } from '../../components/Loaded';
import { Notice } from '../../components/Notice';
import { ask, attempt } from '../../components/questions';
import { Stat, StatRow } from '../../components/Stat';
import { Text } from '../../components/Text';
import { useBooks } from '../../data/books';
import { useCustomer, usePages, useRead } from '../../data/queries';
import { queryKeys } from '../../data/queryKeys';
import { layout } from '../../design/layout';
import { dotted } from '../../i18n/describe';
import { useNavigator, type ScreenProps } from '../../navigation/routes';
import { TakeButtons } from '../../shared/customers/TakeButtons';
import { LedgerRow } from '../../shared/entries/EntryRow';
import { KIND_LOOKS } from '../../shared/entries/kindLooks';
import { OrderRow } from '../../shared/orders/OrderRow';
import { PagedList } from '../../shared/PagedList';
import { shareStatement } from './statement';

const Actions = memo(function Actions({ customer }: { customer: CustomerAccount }) {
  const { t } = useTranslation();
  const books = useBooks();
  const navigator = useNavigator();
  const { id, deleted, archived } = customer;
  const owns = isOwner(books.actor);

  async function adjust() {
    const answers = ADJUSTMENT_KINDS.map((value) => ({
      value,
      kind: 'tinted' as const,
      icon: KIND_LOOKS[value].icon,
      label: t(`adjustments.${value}.action`),
    }));
    const kind = await ask({ title: t('customers.adjust'), answers });
    if (kind) navigator.navigate('AdjustmentForm', { customerId: id, kind });
  }

  return (
    <View style={layout.stack}>
      {(deleted || archived) && (
        <Banner
          tint="muted"
          icon="archive-outline"
          text={t(deleted ? 'customers.isDeleted' : 'customers.isArchived')}
        />
      )}
      {(deleted || archived) && owns && (
        <Button
          icon="restore"
          label={t('customers.bringBack')}
          onPress={() => attempt(() => bringBackCustomer(books, id))}
        />
      )}
      {!deleted && <TakeButtons customerId={id} />}
      <View style={layout.wrap}>
        <Button
          isPaired
          kind="outlined"
          icon="share-variant-outline"
          label={t('statement.share')}
          onPress={() => shareStatement(books, customer)}
        />
        {!deleted && (
          <Button
            isPaired
            kind="outlined"
            icon="pencil-outline"
            label={t('common.edit')}
            onPress={() => navigator.navigate('CustomerForm', { id })}
          />
        )}
        {owns && (
          <Button isPaired kind="outlined" icon="scale-balance" label={t('customers.adjust')} onPress={adjust} />
        )}
      </View>
    </View>
  );
});

function Account({ customer }: { customer: CustomerAccount }) {
  const { t } = useTranslation();
  const { id, name, village, phone, notes, balancePaise } = customer;
  const orders = useRead(queryKeys.openOrders(id), (books) => listOrders(books, { customerId: id, status: 'open' }))
    .data?.items;
  const side = balancePaise > 0 ? 'owed' : balancePaise < 0 ? 'advance' : 'settled';
  return (
    <>
      <View>
        <Text role="heading" variant="title">
          {name}
        </Text>
        {!!(village || phone) && <Text tone="muted">{dotted(village, phone)}</Text>}
        {!!notes && <Text tone="muted">{notes}</Text>}
      </View>
      <Card>
        <StatRow>
          <Stat
            isLarge
            label={t('balance.label')}
            value={formatMoney(Math.abs(balancePaise))}
            note={t(`balance.notes.${side}`)}
            tone={side === 'owed' ? 'accent' : 'primary'}
          />
        </StatRow>
      </Card>
      <Actions customer={customer} />
      {!!orders?.length && (
        <Section title={t('home.openOrders')}>
          <Card>
            {orders.map((order) => (
              <OrderRow key={order.id} order={order} isCustomerKnown />
            ))}
          </Card>
        </Section>
      )}
      <Heading>{t('customers.ledger')}</Heading>
    </>
  );
}

const ledgerRow = (line: LedgerLine) => <LedgerRow line={line} />;

export function CustomerScreen({ route: { params } }: ScreenProps<'Customer'>) {
  const { t } = useTranslation();
  const ledger = usePages(queryKeys.ledger(params.id), (books, after: Parameters<typeof listLedger>[2]) =>
    listLedger(books, params.id, after),
  );
  return (
    <Loaded query={useCustomer(params.id)}>
      {(customer) => (
        <PagedList
          pages={ledger}
          row={ledgerRow}
          header={<Account customer={customer} />}
          empty={
            <Notice icon="book-open-variant" title={t('customers.emptyLedger')} body={t('customers.emptyLedgerBody')} />
          }
        />
      )}
    </Loaded>
  );
}
