// How New intake and Give flour end: the button that is tapped says how the customer paid.
import {
  DUE_NAMES,
  isWalkIn,
  proposedTender,
  QUANTITIES,
  settledPaiseOf,
  type AmountsDue,
  type Giving,
  type Method,
  type Tender,
} from '@mill/core';
import { t } from 'i18next';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { optionalQuantity } from '../../components/form/schemas';
import { FormMessage } from '../../components/form/useEntryForm';
import type { useNavigator } from '../../navigation/routes';
import { roundsToSchema, typedTender, type Till } from '../../shared/tender/tender';

export const finishingSchema = z.object({
  /** Left blank, they pay what the app proposes for `pays`. */
  amountPaise: optionalQuantity(QUANTITIES.optionalAmount),
  pays: z.enum(DUE_NAMES),
  roundsTo: roundsToSchema,
  /** `left` is Save: the wheat stays at the mill. */
  ending: z.enum(['cash', 'upi', 'later', 'left']),
});

type Finishing = z.output<typeof finishingSchema>;

export type Ending = Finishing['ending'];

export const FINISHING_START: z.input<typeof finishingSchema> = {
  amountPaise: '',
  pays: 'job',
  roundsTo: null,
  ending: 'cash',
};

function tenderFor({ amountPaise, pays, roundsTo }: Finishing, method: Method, till: Till): Tender {
  if (amountPaise === undefined) return proposedTender(till.dues[pays], method, till.rounder);
  return typedTender(amountPaise, roundsTo, till);
}

/** What each button would record. Undefined until the charge and the amount can be read. */
export function useTenders(till: Till | undefined) {
  const [amountPaise, pays, roundsTo] = useWatch({ name: ['amountPaise', 'pays', 'roundsTo'] });
  const values = finishingSchema.safeParse({ ...FINISHING_START, amountPaise, pays, roundsTo }).data;
  return values && till && { cash: tenderFor(values, 'cash', till), upi: tenderFor(values, 'upi', till) };
}

export function paymentFor(values: Finishing, till: Till): Giving['payment'] {
  const { ending } = values;
  if (ending === 'cash' || ending === 'upi') return { ...tenderFor(values, ending, till), method: ending };
  // Money that was typed must not be dropped without a word.
  if (values.amountPaise) throw new FormMessage('amountPaise', t('finish.amountUnused'));
}

/** A stranger has no account to owe on. */
export const needsName = (customerId: string, { job }: AmountsDue, payment: Tender | undefined) =>
  isWalkIn(customerId) && (payment ? settledPaiseOf(payment) : 0) < job;

export function goHome(navigator: ReturnType<typeof useNavigator>): void {
  const isHomeUnderneath = !navigator.getState().routes[0]?.state?.index;
  // Naming the tab draws all the tabs twice more.
  if (isHomeUnderneath) navigator.popToTop();
  else navigator.popTo('Tabs', { screen: 'Home' });
}
