// The part that every form which takes money has in common.
import {
  DUE_NAMES,
  formatMoney,
  readPayersDues,
  roundOffTo,
  type AmountsDue,
  type Books,
  type DueName,
  type Mill,
  type Payer,
  type Rounder,
  type Tender,
} from '@mill/core';
import { t } from 'i18next';
import { z } from 'zod';
import { queryKeys } from '../../data/queryKeys';
import { query } from '../../data/useRead';

/** What is due, and how far the person at the counter may round it. */
export interface Till {
  dues: AmountsDue;
  rounder: Rounder;
}

export const rounderFor = ({ actor }: Books, mill: Mill): Rounder => ({ actor, limitPaise: mill.roundOffLimitPaise });

/** `paymentId` is the payment that is being changed, which counts as not yet made. */
export const duesQuery = (payer: Payer, paymentId?: string) =>
  query(queryKeys.payersDues(payer, paymentId), (books) => readPayersDues(books, payer, paymentId));

/** A form's `roundsTo`: the due that its amount is agreed to settle. Only a tap sets it, and typing clears it. */
export const roundsToSchema = z.enum(DUE_NAMES).nullable();

export function typedTender(amountPaise: number, roundsTo: DueName | null, till: Till | undefined): Tender {
  const roundOffPaise = roundsTo && till ? roundOffTo(till.dues[roundsTo], amountPaise, till.rounder) : 0;
  return { amountPaise, roundOffPaise };
}

/** As it is said at the counter: ₹101, and not ₹101.00. */
export const formatRupees = (paise: number) => formatMoney(paise).replace(/\.00$/, '');

export const describeRoundOff = (paise: number) =>
  paise !== 0 && t(paise > 0 ? 'tender.letGo' : 'tender.kept', { amount: formatMoney(Math.abs(paise)) });
