import { listPossibleDoubles, type Books, type CustomerLine, type NewCustomerInput } from '@mill/core';
import { t } from 'i18next';
import { FormMessage } from '../../components/form/useEntryForm';
import { ask } from '../../components/questions';
import { describeBalance } from '../../i18n/describe';
import { customerLooks } from '../../shared/customers/CustomerRow';

const DOUBLES_OFFERED = 4;

const rowFor = (value: CustomerLine) => ({ ...customerLooks({ ...value, isNamesake: true }), value });

/** The customer whom this person turns out to be, or null if they are new. Backing out stops the save. */
export async function askAboutDoubles(books: Books, input: NewCustomerInput): Promise<CustomerLine | null> {
  const doubles = await listPossibleDoubles(books, input);
  if (!doubles[0]) return null;
  const { openingPaise = 0 } = input;
  const chosen = await ask<CustomerLine | null>({
    title: t('doubles.title'),
    body: t(openingPaise ? 'doubles.bodyWithBalance' : 'doubles.body', { balance: describeBalance(openingPaise) }),
    rows: doubles.slice(0, DOUBLES_OFFERED).map(rowFor),
    answers: [{ value: null, kind: 'outlined', icon: 'account-plus-outline', label: t('doubles.addAnyway') }],
  });
  if (chosen === undefined) throw new FormMessage('name', t('doubles.notSaved', { name: doubles[0].name }));
  return chosen;
}
