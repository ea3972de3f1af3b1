import { bringBackCustomer, formatMoney, isOwner, listOrders, sideOfBalance, type CustomerAccount } from '@mill/core';
import { t } from 'i18next';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card, Heading } from '../../components/Card';
import { attempt } from '../../components/questions';
import { Stat } from '../../components/Stat';
import { Text } from '../../components/Text';
import { useBooks } from '../../data/books';
import { useWhyNot } from '../../data/queries';
import { queryKeys } from '../../data/queryKeys';
import { query, useRead } from '../../data/useRead';
import { layout } from '../../design/layout';
import { dotted } from '../../i18n/describe';
import { View } from '../../native/elements';
import { useLinkTo } from '../../navigation/links';
import { useNavigator } from '../../navigation/routes';
import { TakeButtons } from '../../shared/customers/TakeButtons';
import { OrderRow } from '../../shared/orders/OrderRow';
import { offerMore } from './moreActions';
import { shareStatement } from './statement';

type Props = { customer: CustomerAccount };

/** A longer note would push the ledger off the screen. Edit shows all of it. */
const NOTE_LINES = 2;

function BalanceCard({ customer: { id, village, phone, notes, balancePaise, standing } }: Props) {
  const navigator = useNavigator();
  const side = sideOfBalance(balancePaise);
  return (
    <Card style={[layout.padded, layout.tight]}>
      <View style={layout.spread}>
        <Stat
          isLarge
          label={t('balance.label')}
          value={formatMoney(Math.abs(balancePaise))}
          note={t(`balance.notes.${side}`)}
          tone={side === 'owed' ? 'accent' : 'primary'}
        />
        {standing !== 'deleted' && (
          <Button
            kind="plain"
            icon="pencil-outline"
            label={t('common.edit')}
            style={styles.edit}
            onPress={() => navigator.navigate('CustomerForm', { id })}
          />
        )}
      </View>
      {!!(village || phone) && <Text tone="muted">{dotted(village, phone)}</Text>}
      {!!notes && (
        <Text variant="caption" tone="muted" numberOfLines={NOTE_LINES}>
          {notes}
        </Text>
      )}
    </Card>
  );
}

function PutAwayNotice({ customer }: Props) {
  const books = useBooks();
  const whyNot = useWhyNot({ table: 'customers', row: customer });
  const text = t(customer.standing === 'deleted' ? 'customers.isDeleted' : 'customers.isArchived');
  return (
    <>
      <Banner tint="muted" icon="archive-outline" text={text} />
      {!whyNot('bringBack') && (
        <Button
          icon="restore"
          label={t('customers.bringBack')}
          onPress={() => attempt(() => bringBackCustomer(books, customer.id))}
        />
      )}
    </>
  );
}

export const openOrdersQuery = (customerId: string) =>
  query(queryKeys.openOrders(customerId), (books) => listOrders(books, { customerId, status: 'open' }));

/** Of several only the latest shows at first, which leaves room for the ledger's start. */
function OpenOrders({ customerId }: { customerId: string }) {
  const linkTo = useLinkTo();
  const [showsAll, setShowsAll] = useState(false);
  const orders = useRead(openOrdersQuery(customerId)).data?.items;
  if (!orders?.length) return null;
  const shown = showsAll ? orders : orders.slice(0, 1);
  return (
    <View role="region" aria-label={t('home.openOrders')}>
      <Card>
        {shown.map((order) => (
          <OrderRow key={order.id} order={order} isCustomerKnown />
        ))}
        <View style={layout.wrap}>
          <Button
            isPaired
            kind="plain"
            icon="sack-outline"
            label={t('customers.giveFlour')}
            {...linkTo('GiveFlour', { customerId })}
          />
          {shown.length < orders.length && (
            <Button
              isPaired
              kind="plain"
              icon="chevron-down"
              label={t('customers.allOpenOrders', { count: orders.length })}
              onPress={() => setShowsAll(true)}
            />
          )}
        </View>
      </Card>
    </View>
  );
}

/** All that stands above a customer's ledger. */
export function CustomerHead({ customer }: Props) {
  const books = useBooks();
  const navigator = useNavigator();
  return (
    <View style={layout.stack}>
      <BalanceCard customer={customer} />
      {customer.standing !== 'active' && <PutAwayNotice customer={customer} />}
      {customer.standing !== 'deleted' && <TakeButtons customerId={customer.id} />}
      <View style={layout.wrap}>
        <Button
          isPaired
          kind="outlined"
          icon="share-variant-outline"
          label={t('statement.share')}
          onPress={() => shareStatement(books, customer)}
        />
        {isOwner(books.actor) && (
          <Button
            isPaired
            kind="outlined"
            icon="dots-horizontal"
            label={t('customers.more')}
            onPress={() => attempt(() => offerMore({ books, navigator, customer }))}
          />
        )}
      </View>
      <OpenOrders customerId={customer.id} />
      <Heading>{t('customers.ledger')}</Heading>
    </View>
  );
}

const styles = StyleSheet.create({ edit: { marginLeft: 'auto', paddingHorizontal: 0 } });
