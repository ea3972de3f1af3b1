import { isMendable, letStand, putRight, type Books, type EntryTable, type TableRow, type ToCheck } from '@mill/core';
import { t } from 'i18next';
import { Button, type ButtonProps } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { layout } from '../../design/layout';
import { formatEntryDate } from '../../i18n/dates';
import { View } from '../../native/elements';
import { useNavigator } from '../../navigation/routes';
import { openCorrection, openEntry } from '../../shared/entries/openEntry';
import { wordsFor } from './itemWords';

/** The forms that put an item right, where something must be typed. */
function useFormsFor(item: ToCheck): Pick<ButtonProps, 'icon' | 'label' | 'onPress'>[] {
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

interface ToCheckItemProps {
  item: ToCheck;
  /** Undefined while the last item is still being settled. */
  settle?(work: (books: Books) => Promise<void>): void;
}

export function ToCheckItem({ item, settle }: ToCheckItemProps) {
  const navigator = useNavigator();
  const forms = useFormsFor(item);
  const { says, details = [], mend, stand } = wordsFor(item);
  const { table, row } = item.subject;
  const open = () =>
    table === 'customers'
      ? navigator.push('Customer', { id: row.id })
      : openEntry(navigator, table as EntryTable, row.id);
  const button = { isPaired: true, kind: 'tinted', disabled: !settle } as const;
  return (
    <Card role="region" aria-label={says} style={layout.padded}>
      <Tappable label={[t('toCheck.open'), says, ...details].join(', ')} onPress={open} style={layout.row}>
        <View style={[layout.fill, layout.tight]}>
          {item.kind !== 'date' && (
            <Text variant="caption" tone="muted">
              {formatEntryDate(item.at)}
            </Text>
          )}
          <Text>{says}</Text>
          {details.map((line) => (
            <Text key={line} variant="strong">
              {line}
            </Text>
          ))}
        </View>
        <Icon name="chevron-right" scale="small" />
      </Tappable>
      <View style={layout.wrap}>
        {!!mend && isMendable(item) && (
          <Button
            {...button}
            icon="wrench-outline"
            label={mend}
            onPress={() => settle?.((books) => putRight(books, item))}
          />
        )}
        {'delivery' in item && item.payment && (
          <Button
            {...button}
            icon="sack-outline"
            label={t('toCheck.deleteFlourOnly')}
            onPress={() => settle?.((books) => putRight(books, { ...item, payment: undefined }))}
          />
        )}
        {forms.map((form) => (
          <Button {...button} key={form.label} {...form} />
        ))}
        {!!stand && (
          <Button
            {...button}
            kind="outlined"
            icon="check"
            label={stand}
            onPress={() => settle?.((books) => letStand(books, item))}
          />
        )}
      </View>
    </Card>
  );
}
