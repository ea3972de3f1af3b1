import {
  duesForBags,
  expectedYieldBpsOf,
  formatMoney,
  giveFlour,
  isFlourAssumed,
  QUANTITIES,
  readOpenBags,
  type Bag,
  type Books,
  type Mill,
  type OpenBags,
} from '@mill/core';
import { t } from 'i18next';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Choices';
import { FigureLine } from '../../components/FigureLine';
import { Form } from '../../components/form/Form';
import { optionalQuantity } from '../../components/form/schemas';
import { Loaded } from '../../components/Loaded';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { useBooks } from '../../data/books';
import { customerQuery, millQuery } from '../../data/queries';
import { queryKeys } from '../../data/queryKeys';
import { query, readAhead, readNow, useFreshRead } from '../../data/useRead';
import { layout } from '../../design/layout';
import { formatKg } from '../../i18n/weights';
import { View } from '../../native/elements';
import { useNavigator, type Routes, type ScreenProps } from '../../navigation/routes';
import { CustomerCard } from '../../shared/customers/CustomerRow';
import { DayField } from '../../shared/days/dayFields';
import { showLastJob } from '../../shared/orders/LastJob';
import { rounderFor, type Till } from '../../shared/tender/tender';
import { useNewId, useScreenForm } from '../../shared/useScreenForm';
import { BagRow } from './BagRow';
import { FINISHING_START, finishingSchema, goHome, needsName, paymentFor } from './finishing';
import { DueChips, Endings, OtherAmountField } from './FinishParts';
import { useRequireName } from './useAskForName';
import { WeighedFlourField } from './WeighedFlourField';

const schema = finishingSchema.extend({
  orderIds: z.array(z.string()),
  /** By order. */
  weights: z.record(z.string(), optionalQuantity(QUANTITIES.weight).optional()),
  day: z.string().optional(),
});

const isUnweighed = (bag: Bag) => bag.status === 'received' || (isFlourAssumed(bag) && !bag.flourDeliveredGrams);

/** With earlier dues, the chips below give this job's part. */
function DueLine({ till: { dues }, hasOtherBags }: { till: Till; hasOtherBags: boolean }) {
  if (dues.all <= dues.job) return <FigureLine isRuled label={t('giveFlour.job')} value={formatMoney(dues.job)} />;
  const label = t(hasOtherBags ? 'giveFlour.earlierAndOthers' : 'giveFlour.earlier');
  return <FigureLine isRuled label={label} value={formatMoney(dues.all - dues.job)} tone="accent" />;
}

function NoBags() {
  return (
    <Page>
      <Notice icon="sack-outline" title={t('giveFlour.none')} body={t('giveFlour.noneBody')} />
    </Page>
  );
}

interface GiveFlourFormProps extends OpenBags {
  customerId: string;
  /** The bag that starts ticked. Without one they all do. */
  orderId?: string;
  mill: Mill;
}

function GiveFlourForm({ customerId, orderId, bags, balancePaise, mill }: GiveFlourFormProps) {
  const books = useBooks();
  const navigator = useNavigator();
  const newId = useNewId();
  const requireName = useRequireName();
  const allIds = bags.map(({ id }) => id);
  const entryForm = useScreenForm({
    schema,
    initial: { ...FINISHING_START, orderIds: orderId ? [orderId] : allIds, weights: {}, day: undefined },
    async save(values) {
      const payment = paymentFor(values, till);
      const namedCustomerId = needsName(customerId, till.dues, payment) ? await requireName() : undefined;
      const given = ticked.map((bag) => ({
        orderId: bag.id,
        flourGrams: isUnweighed(bag) ? values.weights[bag.id] : undefined,
      }));
      const { day } = values;
      showLastJob(books, await giveFlour(books, newId, { bags: given, payment, day, namedCustomerId }), day);
    },
    savedMessage: () => null,
    onSaved: () => goHome(navigator),
  });
  const { form, submit } = entryForm;
  const orderIds = useWatch({ control: form.control, name: 'orderIds' });
  // A copy, because the form changes its own object in place, and the React Compiler would take it for the same.
  const weights = useWatch({ control: form.control, name: 'weights', compute: (typed) => ({ ...typed }) });
  const ticked: Bag[] = bags.filter(({ id }) => orderIds.includes(id));
  const hasOtherBags = ticked.length < bags.length;
  const till: Till = { dues: duesForBags(customerId, balancePaise, ticked), rounder: rounderFor(books, mill) };
  const tick = (ids: string[]) => form.setValue('orderIds', ids);

  const weightFields = ticked
    .filter(isUnweighed)
    .map((bag) => (
      <WeighedFlourField
        key={bag.id}
        name={`weights.${bag.id}`}
        label={t('giveFlour.weighed', { wheat: formatKg(bag.wheatGrams) })}
        wheatGrams={bag.wheatGrams}
        yieldBps={expectedYieldBpsOf(bag, mill)}
      />
    ));

  // Asked here and not by the screen: a save also leaves no bags, and the form must still be there to go Home.
  if (!bags.length) return <NoBags />;
  return (
    <Form
      {...entryForm}
      isCloseSet
      ending={<Endings till={till} submit={submit} />}
      details={
        <>
          <OtherAmountField till={till} />
          {weightFields}
          <DayField />
        </>
      }
    >
      <CustomerCard id={customerId} />
      <Card>
        {bags.map((bag) => {
          const isTicked = ticked.includes(bag);
          return (
            <BagRow
              key={bag.id}
              {...{ bag, isTicked }}
              yieldBps={mill.expectedYieldBps}
              isWeighed={isTicked && isUnweighed(bag) && !!weights[bag.id]}
              onPress={() => tick(isTicked ? orderIds.filter((id) => id !== bag.id) : [...orderIds, bag.id])}
            />
          );
        })}
        <DueLine {...{ till, hasOtherBags }} />
      </Card>
      {hasOtherBags && bags.length > 1 && (
        <View style={layout.wrap}>
          <Chip icon="check-all" label={t('giveFlour.allBags', { count: bags.length })} onPress={() => tick(allIds)} />
        </View>
      )}
      <DueChips till={till} />
    </Form>
  );
}

export async function readGivingStart(books: Books, { customerId, orderId }: Routes['GiveFlour']) {
  await readAhead(books, customerQuery(customerId));
  const bagsQuery = query(queryKeys.openBags(customerId, orderId), (books) => readOpenBags(books, customerId, orderId));
  return { ...(await readNow(books, bagsQuery)), mill: await readNow(books, millQuery) };
}

export function GiveFlourScreen({ route: { params } }: ScreenProps<'GiveFlour'>) {
  const open = useFreshRead((books) => readGivingStart(books, params));
  return <Loaded query={open}>{(found) => <GiveFlourForm {...found} {...params} />}</Loaded>;
}
