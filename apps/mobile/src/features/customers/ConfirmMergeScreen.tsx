import { mergeCustomer, readCustomer, readOpening, type Books } from '@mill/core';
import { t } from 'i18next';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { FigureLine } from '../../components/FigureLine';
import { ChoiceField } from '../../components/form/fields';
import { Form } from '../../components/form/Form';
import { Loaded } from '../../components/Loaded';
import { Text } from '../../components/Text';
import { useBooks } from '../../data/books';
import { useFreshRead } from '../../data/useRead';
import { describeBalance, dotted } from '../../i18n/describe';
import { tellApart } from '../../i18n/namesakes';
import { useNavigator, type ScreenProps } from '../../navigation/routes';
import { useScreenForm } from '../../shared/useScreenForm';

const readSide = async (books: Books, id: string) => ({
  ...(await readCustomer(books, id)),
  opening: await readOpening(books, id),
});

type Side = Awaited<ReturnType<typeof readSide>>;

const schema = z.object({ keepsOther: z.boolean() });

const describeSide = (side: Side) => dotted(side.name, tellApart({ ...side, notes: '', isNamesake: true }));

function SideLine({ side, sign }: { side: Side; sign?: '+' }) {
  const note = tellApart({ ...side, isNamesake: true });
  return <FigureLine sign={sign} label={side.name} value={describeBalance(side.balancePaise)} note={note} />;
}

function MergeForm({ viewed, other }: { viewed: Side; other: Side }) {
  const books = useBooks();
  const navigator = useNavigator();
  const sidesFor = (keepsOther: boolean) =>
    keepsOther ? { kept: other, merged: viewed } : { kept: viewed, merged: other };
  const entryForm = useScreenForm({
    schema,
    initial: { keepsOther: false as boolean },
    save({ keepsOther }) {
      const { kept, merged } = sidesFor(keepsOther);
      return mergeCustomer(books, merged.id, kept.id);
    },
    savedMessage: () => t('merge.done'),
    // Past the picker, to the ledger.
    onSaved: () => navigator.pop(2),
  });
  const { kept } = sidesFor(useWatch({ control: entryForm.form.control, name: 'keepsOther' }));
  const choices = [false, true].map((value) => ({ value, label: describeSide(sidesFor(value).kept) }));
  return (
    <Form {...entryForm} submitIcon="call-merge" submitLabel={t('merge.confirm')}>
      <Text>{t('merge.body', { name: kept.name })}</Text>
      <Card>
        <SideLine side={viewed} />
        <SideLine side={other} sign="+" />
        <FigureLine
          sign="="
          label={t('merge.together')}
          value={describeBalance(viewed.balancePaise + other.balancePaise)}
        />
      </Card>
      {viewed.opening && other.opening && (
        <Banner
          text={t('merge.twoOpenings', {
            first: describeBalance(viewed.opening.amountPaise),
            second: describeBalance(other.opening.amountPaise),
          })}
        />
      )}
      {describeSide(viewed) !== describeSide(other) && (
        <ChoiceField name="keepsOther" label={t('merge.keep')} options={choices} />
      )}
      <Text tone="muted">{t('merge.canUndo')}</Text>
    </Form>
  );
}

export function ConfirmMergeScreen({ route: { params } }: ScreenProps<'ConfirmMerge'>) {
  const sides = useFreshRead(async (books) => ({
    viewed: await readSide(books, params.id),
    other: await readSide(books, params.otherId),
  }));
  return <Loaded query={sides}>{(found) => <MergeForm {...found} />}</Loaded>;
}
