import {
  addDrawerRecord,
  deleteDrawerRecord,
  drawerAmountOf,
  editDrawerRecord,
  expectedAtNewCount,
  formatMoney,
  isCashMove,
  readDrawerDay,
  toTyped,
  type DrawerDay,
  type DrawerKind,
  type DrawerRecord,
} from '@mill/core';
import { t } from 'i18next';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card, Heading } from '../../../components/Card';
import { FigureLine } from '../../../components/FigureLine';
import { ChoiceField, NoteField, QuantityField } from '../../../components/form/fields';
import { Form } from '../../../components/form/Form';
import { soFar, typedNote, typedQuantity } from '../../../components/form/schemas';
import { Loaded } from '../../../components/Loaded';
import { attempt, confirm } from '../../../components/questions';
import { useBooks } from '../../../data/books';
import { useRowToCorrect } from '../../../data/queries';
import { queryKeys } from '../../../data/queryKeys';
import { useToday } from '../../../data/today';
import { useRead } from '../../../data/useRead';
import { formatPeriodFrom } from '../../../i18n/dates';
import { showToast } from '../../../native/toast';
import type { ScreenProps } from '../../../navigation/routes';
import { useNewId, useScreenForm } from '../../../shared/useScreenForm';
import { verdictOf } from './drawerWords';

/** Short or over, as the count is typed. */
function CountSoFar({ expectedPaise }: { expectedPaise: number }) {
  const countedPaise = soFar(drawerAmountOf('count'), useWatch({ name: 'amountPaise' }));
  return (
    <Card>
      <FigureLine label={t('drawer.expected')} value={formatMoney(expectedPaise)} />
      {countedPaise !== undefined && <FigureLine {...verdictOf(countedPaise - expectedPaise)} />}
    </Card>
  );
}

/** Catches a 0 too many. It does not stop the save, because another phone's cash may not have arrived yet. */
function MoreThanHeld({ heldPaise }: { heldPaise: number }) {
  const [typed, isBeforeCount] = useWatch({ name: ['amountPaise', 'isBeforeCount'] });
  const takenPaise = soFar(drawerAmountOf('takenHome'), typed);
  if (!takenPaise || isBeforeCount || takenPaise <= heldPaise) return null;
  return <Banner text={t('drawer.moreThanHeld', { amount: formatMoney(heldPaise) })} />;
}

function DeleteButton({ id, onDeleted }: { id: string; onDeleted(): void }) {
  const books = useBooks();
  const button = { icon: 'delete-outline', kind: 'danger', label: t('common.delete') } as const;
  async function remove() {
    if (!(await confirm({ title: t('drawer.deleteTitle'), body: t('drawer.deleteBody'), ...button }))) return;
    await attempt(async () => {
      await deleteDrawerRecord(books, id);
      showToast(t('drawer.since.deleted'));
      onDeleted();
    });
  }
  return <Button {...button} onPress={remove} />;
}

function expectedFor(drawer: DrawerDay, record: DrawerRecord | null): number | null {
  if (!record) return expectedAtNewCount(drawer);
  return record.id === drawer.count?.id ? drawer.expectedPaise : null;
}

interface DrawerFormProps {
  kind: DrawerKind;
  drawer: DrawerDay;
  record: DrawerRecord | null;
  onDeleted(): void;
}

function DrawerForm({ kind, drawer, record, onDeleted }: DrawerFormProps) {
  const books = useBooks();
  const newId = useNewId();
  const today = useToday();
  const { day, count, leftPaise } = drawer;
  const quantity = drawerAmountOf(kind);
  const entryForm = useScreenForm({
    schema: z.object({ amountPaise: typedQuantity(quantity), isBeforeCount: z.boolean(), note: typedNote }),
    initial: {
      amountPaise: record ? toTyped(quantity, record.amountPaise) : '',
      isBeforeCount: !!record && !!count && record.madeAt < count.at,
      note: record?.note ?? '',
    },
    save: (values, changes) =>
      record ? editDrawerRecord(books, record.id, changes) : addDrawerRecord(books, newId, { ...values, kind, day }),
  });
  const hints = {
    morning: t('drawer.hints.morning'),
    count: !record && day < today && t('drawer.hints.pastCount'),
    takenHome: t('drawer.hints.move'),
    putIn: t('drawer.hints.move'),
  };
  const expectedPaise = kind === 'count' ? expectedFor(drawer, record) : null;
  return (
    <Form {...entryForm}>
      <Heading>{formatPeriodFrom(today, { unit: 'day', day })}</Heading>
      <QuantityField
        name="amountPaise"
        label={t(`drawer.amounts.${kind}`)}
        hint={hints[kind]}
        quantity={quantity}
        autoFocus
      />
      {expectedPaise !== null && <CountSoFar expectedPaise={expectedPaise} />}
      {kind === 'takenHome' && !record && leftPaise !== null && <MoreThanHeld heldPaise={leftPaise} />}
      {isCashMove(kind) && count && (
        <ChoiceField
          name="isBeforeCount"
          label={t('drawer.sides.label')}
          options={[
            { value: false, label: t('drawer.sides.after') },
            { value: true, label: t('drawer.sides.before') },
          ]}
        />
      )}
      <NoteField />
      {record && <DeleteButton id={record.id} onDeleted={onDeleted} />}
    </Form>
  );
}

export function DrawerFormScreen({ route: { params }, navigation }: ScreenProps<'DrawerForm'>) {
  const { id, day, kind } = params;
  const drawer = useRead([queryKeys.drawerDay(day), (books) => readDrawerDay(books, day)]);
  const held = useRowToCorrect('drawerRecords', id);
  // The form goes before the screen does, or it would ask whether to keep what was typed for a deleted record.
  const [isDeleted, setIsDeleted] = useState(false);
  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);
  if (isDeleted) return null;
  return (
    <Loaded query={held}>
      {(record) => (
        <Loaded query={drawer}>
          {(data) => <DrawerForm kind={kind} drawer={data} record={record} onDeleted={() => setIsDeleted(true)} />}
        </Loaded>
      )}
    </Loaded>
  );
}
