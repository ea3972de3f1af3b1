import { formatMoney, listOrders, listUnevenWalkInJobs, WALK_IN_ID, type OrderLine, type OrderPlace } from '@mill/core';
import { t } from 'i18next';
import { Banner } from '../../components/Banner';
import { Card, Heading, Section } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { queryKeys } from '../../data/queryKeys';
import { usePages } from '../../data/usePages';
import { useRead } from '../../data/useRead';
import { formatDate } from '../../i18n/dates';
import { formatKg } from '../../i18n/weights';
import { useLinkTo } from '../../navigation/links';
import { OrderRow } from '../../shared/orders/OrderRow';
import { PagedList } from '../../shared/PagedList';

const jobRow = (order: OrderLine) => <OrderRow order={order} isCustomerKnown />;

function UnevenJobs() {
  const linkTo = useLinkTo();
  const jobs = useRead([queryKeys.unevenWalkInJobs(), listUnevenWalkInJobs]).data;
  if (!jobs?.length) return null;
  return (
    <>
      <Section title={t('customers.uneven.title')}>
        <Text tone="muted">{t('customers.uneven.body')}</Text>
        <Card>
          {jobs.map(({ id, receivedAt, wheatGrams, unpaidPaise }) => (
            <ListRow
              key={id}
              icon="alert-circle-outline"
              tint="accent"
              title={formatKg(wheatGrams)}
              subtitle={formatDate(receivedAt)}
              figure={formatMoney(Math.abs(unpaidPaise))}
              figureTone="accent"
              underFigure={t(unpaidPaise > 0 ? 'customers.uneven.unpaid' : 'customers.uneven.overpaid')}
              {...linkTo('Order', { id })}
            />
          ))}
        </Card>
      </Section>
      <Heading>{t('customers.walkInJobs')}</Heading>
    </>
  );
}

/** Each job is another stranger's, so there is no balance and no ledger. */
export function WalkInJobs() {
  const jobs = usePages([
    queryKeys.walkInJobs(),
    (books, after?: OrderPlace) => listOrders(books, { customerId: WALK_IN_ID }, after),
  ]);
  return (
    <PagedList
      pages={jobs}
      row={jobRow}
      header={
        <>
          <Banner tint="muted" icon="walk" text={t('customers.walkInBody')} />
          <UnevenJobs />
        </>
      }
      empty={<Notice icon="barley" title={t('customers.emptyLedger')} />}
    />
  );
}
