// What the Owner seldom does to a customer, and must not do by a slip of the thumb.
import {
  ADJUSTMENT_KINDS,
  deleteCustomer,
  listMergedInto,
  readOpening,
  separateCustomer,
  type AdjustmentKind,
  type Books,
  type Customer,
  type CustomerAccount,
} from '@mill/core';
import { t } from 'i18next';
import { ask, confirm } from '../../components/questions';
import { describeBalance } from '../../i18n/describe';
import { tellApart } from '../../i18n/namesakes';
import { showToast } from '../../native/toast';
import type { useNavigator } from '../../navigation/routes';
import { KIND_LOOKS } from '../../shared/entries/kindLooks';

interface Viewing {
  books: Books;
  navigator: ReturnType<typeof useNavigator>;
  customer: CustomerAccount;
}

async function adjust({ books, navigator, customer: { id, name } }: Viewing, kind: AdjustmentKind) {
  // A second balance from the paper book would double the first.
  const opening = kind === 'opening' ? await readOpening(books, id) : undefined;
  if (opening) {
    const isToChange = await confirm({
      title: t('adjustments.openingExists'),
      body: t('adjustments.openingExistsBody', { name, balance: describeBalance(opening.amountPaise) }),
      icon: 'pencil-outline',
      label: t('adjustments.changeOpening'),
    });
    if (!isToChange) return;
  }
  navigator.navigate('AdjustmentForm', { id: opening?.id, customerId: id, kind });
}

async function undoMerge({ books, customer }: Viewing, merged: Customer[]) {
  const chosen = await ask({
    title: t('merge.undoTitle'),
    body: t('merge.undoBody', { name: customer.name }),
    rows: merged.map((value) => ({
      value,
      icon: 'call-split' as const,
      title: t('merge.separate', { name: value.name }),
      subtitle: tellApart({ ...value, isNamesake: true }),
    })),
    answers: [],
  });
  if (!chosen) return;
  await separateCustomer(books, chosen.id);
  showToast(t('merge.separated', { name: chosen.name }));
}

async function remove({ books, navigator, customer: { id, name, balancePaise } }: Viewing) {
  const isSure = await confirm({
    title: t('customers.deleteTitle', { name }),
    body: t('customers.deleteBody', { balance: describeBalance(balancePaise) }),
    icon: 'delete-outline',
    kind: 'danger',
    label: t('common.delete'),
  });
  if (!isSure) return;
  await deleteCustomer(books, id);
  showToast(t('standings.deleted'));
  navigator.goBack();
}

export async function offerMore(viewing: Viewing): Promise<void> {
  const { books, navigator, customer } = viewing;
  const merged = await listMergedInto(books, customer.id);
  const isDeleted = customer.standing === 'deleted';
  const actions = [
    ...ADJUSTMENT_KINDS.map((kind) => ({
      icon: KIND_LOOKS[kind].icon,
      label: t(`adjustments.${kind}.action`),
      value: () => adjust(viewing, kind),
    })),
    !isDeleted &&
      ({
        icon: 'call-merge',
        label: t('merge.action'),
        value: async () => navigator.navigate('MergeCustomer', { id: customer.id }),
      } as const),
    merged.length > 0 &&
      ({ icon: 'call-split', label: t('merge.undoTitle'), value: () => undoMerge(viewing, merged) } as const),
    !isDeleted &&
      ({ kind: 'danger', icon: 'delete-outline', label: t('common.delete'), value: () => remove(viewing) } as const),
  ];
  const answers = actions.filter((action) => !!action).map((action) => ({ kind: 'tinted' as const, ...action }));
  const chosen = await ask({ title: customer.name, answers });
  await chosen?.();
}
