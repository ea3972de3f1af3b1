import { isMendable, letStand, listToCheck, putRight, type EntryTable, type TableRow, type ToCheck } from '@mill/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, type ButtonProps } from '../../components/Button';
import { Card } from '../../components/Card';
import { Loaded } from '../../components/Loaded';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { attempt } from '../../components/questions';
import { Text } from '../../components/Text';
import { useBooks } from '../../data/books';
import { useRead } from '../../data/queries';
import { queryKeys } from '../../data/queryKeys';
import { layout } from '../../design/layout';
import { formatEntryDate } from '../../i18n/dates';
import { useNavigator } from '../../navigation/routes';
import { openCorrection, openEntry } from '../../shared/entries/openEntry';
import { wordsFor } from './itemWords';

/** The forms that put an item right, where something must be typed. */
function useFormsFor(item: ToCheck): Pick<ButtonProps, 'icon' | 'label' | 'onPress'>[] {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const entry = item.subject as TableRow<EntryTable>;
  const icon = 'pencil-outline';
  const correct = () => openCorrection(navigator, entry);
  const regrind = () => navigator.navigate('GrindForm', { orderId: entry.row.id });
  const flour = { icon: 'grain', label: t('order.correctFlour'), onPress: regrind } as const;
  if (item.kind === 'flourAboveWheat') return [{ icon, label: t('order.correctWheat'), onPress: correct }, flour];
  if (item.kind === 'deliveredAboveFlour') return [flour];
  if (item.kind !== 'date') return [];
  const isGrinding = entry.table === 'orders' && entry.row.receivedAt !== item.at;
  return [{ icon, label: t('toCheck.date.change'), onPress: isGrinding ? regrind : correct }];
}

function Item({ item }: { item: ToCheck }) {
  const { t } = useTranslation();
  const books = useBooks();
  const navigator = useNavigator();
  const forms = useFormsFor(item);
  const { says, details, mend, stand } = wordsFor(item);
  const { table, row } = item.subject;
  const open = () =>
    table === 'customers'
      ? navigator.push('Customer', { id: row.id })
      : openEntry(navigator, table as EntryTable, row.id);
  return (
    <Card role="region" aria-label={says} style={layout.padded}>
      <View style={layout.tight}>
        {item.kind !== 'date' && (
          <Text variant="caption" tone="muted">
            {formatEntryDate(item.at)}
          </Text>
        )}
        <Text>{says}</Text>
        {details?.map((line) => (
          <Text key={line} variant="strong">
            {line}
          </Text>
        ))}
      </View>
      <View style={layout.wrap}>
        {!!mend && isMendable(item) && (
          <Button isPaired icon="wrench-outline" label={mend} onPress={() => attempt(() => putRight(books, item))} />
        )}
        {forms.map((form) => (
          <Button isPaired key={form.label} {...form} />
        ))}
        {!!stand && (
          <Button
            isPaired
            kind="tinted"
            icon="check"
            label={stand}
            onPress={() => attempt(() => letStand(books, item))}
          />
        )}
        <Button isPaired kind="outlined" icon="text-box-outline" label={t('toCheck.open')} onPress={open} />
      </View>
    </Card>
  );
}

/** Everything that may be wrong in the books, for the Owner to settle. */
export function ToCheckScreen() {
  const { t } = useTranslation();
  return (
    <Page>
      <Loaded query={useRead(queryKeys.toCheck(), listToCheck)}>
        {(items) =>
          items.length ? (
            items.map((item) => <Item key={item.id} item={item} />)
          ) : (
            <Notice icon="check-circle-outline" title={t('toCheck.none')} body={t('toCheck.noneBody')} />
          )
        }
      </Loaded>
    </Page>
  );
}
