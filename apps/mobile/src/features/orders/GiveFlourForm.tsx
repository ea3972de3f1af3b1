import {
  duesForBags,
  expectedYieldBpsOf,
  formatMoney,
  giveFlour,
  isFlourAssumed,
  QUANTITIES,
  type Bag,
  type Mill,
  type OpenBags,
} from '@mill/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Choices';
import { FigureLine } from '../../components/FigureLine';
import { Form } from '../../components/form/Form';
import { optionalQuantity } from '../../components/form/schemas';
import { useBooks } from '../../data/books';
import { layout } from '../../design/layout';
import { formatKg } from '../../i18n/weights';
import { useNavigator } from '../../navigation/routes';
import { CustomerCard } from '../../shared/customers/CustomerRow';
import { DayField } from '../../shared/days/dayFields';
import { showLastJob } from '../../shared/orders/LastJob';
import { rounderFor, type Till } from '../../shared/tender/tender';
import { useNewId, useScreenForm } from '../../shared/useScreenForm';
import { BagRow } from './BagRow';
import { FINISHING_START, finishingSchema, goHome, needsName, paymentFor } from './finishing';
import { DueChips, FinishNote, OtherAmountField, PaidButtons, UnpaidButtons } from './FinishParts';
import { useRequireName } from './useAskForName';
import { WeighedFlourField } from './WeighedFlourField';

const schema = finishingSchema.extend({
  orderIds: z.array(z.string()),
  /** By order. */
  weights: z.record(z.string(), optionalQuantity(QUANTITIES.weight).optional()),
  day: z.string().optional(),
});

const isUnweighed = (bag: Bag) => bag.status === 'received' || (isFlourAssumed(bag) && !bag.flourDeliveredGrams);

function DueLines({ till: { dues }, hasOtherBags }: { till: Till; hasOtherBags: boolean }) {
  const { t } = useTranslation();
  return (
    <Card>
      <FigureLine label={t('giveFlour.job')} value={formatMoney(dues.job)} />
      {dues.all > dues.job && (
        <FigureLine
          label={t(hasOtherBags ? 'giveFlour.earlierAndOthers' : 'giveFlour.earlier')}
          value={formatMoney(dues.all - dues.job)}
          tone="accent"
        />
      )}
    </Card>
  );
}

interface GiveFlourFormProps extends OpenBags {
  customerId: string;
  /** The bag that starts ticked. Without one they all do. */
  orderId: string | undefined;
  mill: Mill;
}

export function GiveFlourForm({ customerId, orderId, bags, balancePaise, mill }: GiveFlourFormProps) {
  const { t } = useTranslation();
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
      showLastJob(books, await giveFlour(books, newId, { bags: given, payment, day: values.day, namedCustomerId }));
    },
    savedMessage: () => null,
    onSaved: () => goHome(navigator),
  });
  const { form, submit } = entryForm;
  const [orderIds, weights] = useWatch({ control: form.control, name: ['orderIds', 'weights'] });
  const ticked: Bag[] = bags.filter(({ id }) => orderIds.includes(id));
  const hasOtherBags = ticked.length < bags.length;
  const till: Till = { dues: duesForBags(customerId, balancePaise, ticked), rounder: rounderFor(books, mill) };
  const tick = (ids: string[]) => form.setValue('orderIds', ids);

  return (
    <Form
      {...entryForm}
      note={<FinishNote till={till} />}
      buttons={<PaidButtons till={till} submit={submit} />}
      moreButtons={<UnpaidButtons till={till} submit={submit} />}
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
      </Card>
      {hasOtherBags && bags.length > 1 && (
        <View style={layout.wrap}>
          <Chip icon="check-all" label={t('giveFlour.allBags', { count: bags.length })} onPress={() => tick(allIds)} />
        </View>
      )}
      <DueLines {...{ till, hasOtherBags }} />
      <DueChips till={till} />
      <OtherAmountField till={till} autoFocus />
      {ticked.filter(isUnweighed).map((bag) => (
        <WeighedFlourField
          key={bag.id}
          name={`weights.${bag.id}`}
          label={t('giveFlour.weighed', { wheat: formatKg(bag.wheatGrams) })}
          wheatGrams={bag.wheatGrams}
          yieldBps={expectedYieldBpsOf(bag, mill)}
        />
      ))}
      <DayField />
    </Form>
  );
}
