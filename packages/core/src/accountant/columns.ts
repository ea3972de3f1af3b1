// The files are a format that others' spreadsheets rely on, so their words stay English in every language.
import { localTimeOf, type Day } from '../periods';
import { toDecimal } from '../quantities/decimal';
import { KG, MONEY, QUANTITIES } from '../quantities/limits';
import type { Category, Customer, Method } from '../rows/types';
import { BEFORE_ALL_ENTRIES } from '../rules/balance';
import { isWalkIn } from '../rules/walkIn';
import type { Entry } from '../store/queries/entries';
import type { EntryKind } from '../store/queries/entryKinds';
import { asText, type Columns } from './csv';

const TYPES: Partial<Record<EntryKind, string>> = {
  opening: 'Paper-book balance',
  charge: 'Job',
  cancelled: 'Cancelled job',
  delivery: 'Flour out',
  writeBack: 'Write-off taken back',
  payment: 'Payment',
  writeOff: 'Write-off',
  refund: 'Refund',
  expense: 'Expense',
};

export const EXPORTED_KINDS = Object.keys(TYPES) as EntryKind[];

const METHOD_NAMES: Record<Method, string> = { cash: 'Cash', upi: 'UPI', other: 'Other' };
const CATEGORY_NAMES: Record<Category, string> = {
  electricity: 'Electricity',
  wages: 'Wages',
  repair: 'Repair',
  other: 'Other',
};

export type Contact = Pick<Customer, 'name' | 'village' | 'phone'>;

/** `customer` is missing while their row has yet to reach this phone. */
interface WithCustomer {
  customerId: string | null;
  customer: Contact | undefined;
}

const nameOf = ({ customerId, customer }: WithCustomer) => (isWalkIn(customerId) ? 'Walk-in' : asText(customer?.name));

const money = (paise: number) => toDecimal(paise, MONEY.decimals);

type EntryRow = WithCustomer & { day: Day; entry: Entry };

/** A column that only some kinds fill, each with its sign, so that it adds up to one figure of the summary. */
const figure =
  (field: 'paise' | 'grams' | 'rateMilliPerKg' | 'extraPaise', decimals: number) =>
  (signs: Partial<Record<EntryKind, 1 | -1>>) =>
  ({ entry }: EntryRow) => {
    const sign = signs[entry.kind];
    return sign ? toDecimal(sign * entry[field]!, decimals) : null;
  };

const amount = figure('paise', MONEY.decimals);
const weight = figure('grams', KG.decimals);

const hasNoDay = ({ at }: Entry) => at === BEFORE_ALL_ENTRIES;

export const ENTRY_COLUMNS: Columns<EntryRow> = {
  Date: ({ day, entry }) => (hasNoDay(entry) ? 'Before the app' : day),
  Time: ({ entry }) => (entry.dayOnly || hasNoDay(entry) ? null : localTimeOf(entry.at).format('HH:mm')),
  Type: ({ entry }) => TYPES[entry.kind]!,
  Customer: nameOf,
  Village: ({ customer }) => asText(customer?.village),
  'Wheat kg': weight({ charge: 1 }),
  Rate: figure('rateMilliPerKg', QUANTITIES.rate.unit.decimals)({ charge: 1 }),
  Extra: figure('extraPaise', MONEY.decimals)({ charge: 1 }),
  Charge: amount({ charge: 1 }),
  Payment: amount({ payment: 1, refund: -1 }),
  Expense: amount({ expense: 1 }),
  Method: ({ entry }) => entry.method && METHOD_NAMES[entry.method],
  Category: ({ entry }) => entry.category && CATEGORY_NAMES[entry.category],
  'Rounded off': ({ entry }) => (entry.roundOffPaise ? money(entry.roundOffPaise) : null),
  'Written off': amount({ writeOff: 1, writeBack: 1 }),
  'Paper book': amount({ opening: 1 }),
  'Flour out kg': weight({ delivery: 1 }),
  Note: ({ entry }) => asText(entry.note),
  'Entered by': ({ entry }) => asText(entry.memberName),
  'Customer id': ({ customerId }) => customerId,
};

export const BALANCE_COLUMNS: Columns<WithCustomer & { balancePaise: number }> = {
  Customer: nameOf,
  Village: ({ customer }) => asText(customer?.village),
  Phone: ({ customer }) => asText(customer?.phone),
  Balance: ({ balancePaise }) => money(balancePaise),
  Owes: ({ balancePaise }) => (balancePaise > 0 ? money(balancePaise) : null),
  Advance: ({ balancePaise }) => (balancePaise < 0 ? money(-balancePaise) : null),
  'Customer id': ({ customerId }) => customerId,
};
