import { BEFORE_ALL_ENTRIES, dialNumberOf, formatMoney, isWalkIn, type Debtor } from '@mill/core';
import { t } from 'i18next';
import { StyleSheet } from 'react-native';
import { TileButton } from '../../components/Button';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useBooks } from '../../data/books';
import { layout } from '../../design/layout';
import { useTheme } from '../../design/theme';
import { size, space } from '../../design/tokens';
import { customerNameOf } from '../../i18n/customerName';
import { formatDate } from '../../i18n/dates';
import { dotted } from '../../i18n/describe';
import { tellApart } from '../../i18n/namesakes';
import { View } from '../../native/elements';
import { useLinkTo } from '../../navigation/links';
import { call, remind } from './chase';

function detailsOf(debtor: Debtor): string[] {
  const { id, standing, balancePaise, partPaise, owingSince, lastPaidAt } = debtor;
  const paid = lastPaidAt === null ? t('collect.neverPaid') : t('collect.lastPaid', { date: formatDate(lastPaidAt) });
  return [
    dotted(tellApart(debtor), standing !== 'active' && t(`standings.${standing}`)),
    partPaise !== balancePaise && t('collect.inAll', { amount: formatMoney(balancePaise) }),
    owingSince === BEFORE_ALL_ENTRIES
      ? t('collect.sinceBeforeTheApp')
      : t('collect.since', { date: formatDate(owingSince) }),
    // What one stranger paid says nothing about another.
    isWalkIn(id) ? t('collect.walkIn') : paid,
  ].filter((line): line is string => !!line);
}

export function DebtorRow({ debtor }: { debtor: Debtor }) {
  const { grounds, edges, pageWidth, textScale } = useTheme();
  const books = useBooks();
  const linkTo = useLinkTo();
  const { id } = debtor;
  const [name, amount, details] = [customerNameOf(id, debtor.name), formatMoney(debtor.partPaise), detailsOf(debtor)];
  // The buttons move under the words before these get narrower than this.
  const wordsWidth = Math.min(size.column * textScale, pageWidth - 2 * space.md);
  const number = dialNumberOf(debtor.phone);
  return (
    <View style={[styles.row, grounds.surface, edges.border]}>
      <Tappable
        label={[name, amount, ...details].join(', ')}
        {...linkTo('Customer', { id })}
        style={[layout.start, { flexBasis: wordsWidth }]}
      >
        <Text variant="strong">{name}</Text>
        <Text variant="headline" tone="accent" fit={wordsWidth}>
          {amount}
        </Text>
        <Text variant="caption" tone="muted">
          {details.join('\n')}
        </Text>
      </Tappable>
      {!isWalkIn(id) && (
        <View style={layout.row}>
          {!!number && (
            <TileButton
              icon="phone-outline"
              label={t('collect.call')}
              spokenLabel={t('collect.callCustomer', { name })}
              onPress={() => call(number)}
            />
          )}
          <TileButton
            icon="message-text-outline"
            label={t('collect.remind')}
            spokenLabel={t('collect.remindCustomer', { name })}
            onPress={() => remind(books, debtor)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.wrap, paddingVertical: space.xs, paddingHorizontal: space.md, borderTopWidth: size.line },
});
