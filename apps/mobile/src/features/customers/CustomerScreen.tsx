import {
  ADJUSTMENT_KINDS,
  bringBackCustomer,
  formatMoney,
  isWalkIn,
  listLedger,
  listOrders,
  mayWrite,
  readOpening,
  type Adjustment,
  type CustomerAccount,
  type LedgerLine,
} from '@mill/core';
import { t as translate } from 'i18next';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card, Heading, Section } from '../../components/Card';
import { Loaded } from '../../components/Loaded';
import { Notice } from '../../components/Notice';
import { ask, attempt, confirm } from '../../components/questions';
import { Stat, StatRow } from '../../components/Stat';
import { Text } from '../../components/Text';
import { useBooks } from '../../data/books';
import { useCustomer, usePages, useRead, useWhyNot } from '../../data/queries';
import { queryKeys } from '../../data/queryKeys';
import { layout } from '../../design/layout';
import { describeBalance, dotted } from '../../i18n/describe';
import { useNavigator, type ScreenProps } from '../../navigation/routes';
import { TakeButtons } from '../../shared/customers/TakeButtons';
import { LedgerRow } from '../../shared/entries/EntryRow';
import { KIND_LOOKS } from '../../shared/entries/kindLooks';
import { OrderRow } from '../../shared/orders/OrderRow';
import { PagedList } from '../../shared/PagedList';
import { shareStatement } from './statement';
import { WalkInJobs } from './WalkInJobs';

/** A second balance from the paper book would double the first. */
const confirmChange = (name: string, opening: Adjustment) =>
  confirm({
    title: translate('adjustments.openingExists'),
    body: translate('adjustments.openingExistsBody', { name, balance: describeBalance(opening.amountPaise) }),
    icon: 'pencil-outline',
    label: translate('adjustments.changeOpening'),
  });

const Actions = memo(function Actions({ customer }: { customer: CustomerAccount }) {
  const { t } = useTranslation();
  const books = useBooks();
  const navigator = useNavigator();
  const { id, name, standing } = customer;
  const whyNot = useWhyNot({ table: 'customers', row: customer });
  const deleted = standing === 'deleted';

  async function adjust() {
    const answers = ADJUSTMENT_KINDS.map((value) => ({
      value,
      kind: 'tinted' as const,
      icon: KIND_LOOKS[value].icon,
      label: t(`adjustments.${value}.action`),
    }));
    const kind = await ask({ title: t('customers.adjust'), answers });
    if (!kind) return;
    const opening = kind === 'opening' ? await readOpening(books, id) : undefined;
    if (opening && !(await confirmChange(name, opening))) return;
    navigator.navigate('AdjustmentForm', { id: opening?.id, customerId: id, kind });
  }

  return (
    <View style={layout.stack}>
      {standing !== 'active' && (
        <Banner
          tint="muted"
          icon="archive-outline"
          text={t(deleted ? 'customers.isDeleted' : 'customers.isArchived')}
        />
      )}
      {standing !== 'active' && !whyNot('bringBack') && (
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
        {mayWrite(books.actor, 'adjustments') && (
          <Button
            isPaired
            kind="outlined"
            icon="scale-balance"
            label={t('customers.adjust')}
            onPress={() => attempt(adjust)}
          />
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
  return isWalkIn(params.id) ? <WalkInJobs /> : <Ledger params={params} />;
}

function Ledger({ params }: { params: { id: string } }) {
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
