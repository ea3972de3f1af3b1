import { BEFORE_ALL_ENTRIES, dialNumberOf, formatMoney, isWalkIn, type Debtor } from '@mill/core';
import { t as translate } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useBooks } from '../../data/books';
import { layout } from '../../design/layout';
import { useTheme } from '../../design/theme';
import { radius, size, space } from '../../design/tokens';
import { customerNameOf } from '../../i18n/customerName';
import { formatDate } from '../../i18n/dates';
import { dotted } from '../../i18n/describe';
import { useNavigator } from '../../navigation/routes';
import { call, remind } from './chase';

function detailsOf({ id, village, standing, balancePaise, partPaise, owingSince, lastPaidAt }: Debtor): string[] {
  const paid =
    lastPaidAt === null
      ? translate('collect.neverPaid')
      : translate('collect.lastPaid', { date: formatDate(lastPaidAt) });
  return [
    dotted(village, standing !== 'active' && translate(`standings.${standing}`)),
    partPaise !== balancePaise && translate('collect.inAll', { amount: formatMoney(balancePaise) }),
    owingSince === BEFORE_ALL_ENTRIES
      ? translate('collect.sinceBeforeTheApp')
      : translate('collect.since', { date: formatDate(owingSince) }),
    // What one stranger paid says nothing about another.
    isWalkIn(id) ? translate('collect.walkIn') : paid,
  ].filter((line): line is string => !!line);
}

function Action({ icon, word, label, onPress }: { icon: IconName; word: string; label: string; onPress(): unknown }) {
  const backgroundColor = useTheme().colors.primaryTint;
  return (
    <Tappable label={label} onPress={() => onPress()} style={[styles.action, { backgroundColor }]}>
      <Icon name={icon} tone="primary" />
      <Text variant="caption" tone="primary">
        {word}
      </Text>
    </Tappable>
  );
}

export function DebtorRow({ debtor }: { debtor: Debtor }) {
  const { t } = useTranslation();
  const { colors, textScale } = useTheme();
  const books = useBooks();
  const navigator = useNavigator();
  const { id } = debtor;
  const [name, amount, details] = [customerNameOf(id, debtor.name), formatMoney(debtor.partPaise), detailsOf(debtor)];
  const number = dialNumberOf(debtor.phone);
  return (
    <View style={[styles.row, { backgroundColor: colors.surface, borderColor: colors.border }]}>
      <Tappable
        label={[name, amount, ...details].join(', ')}
        onPress={() => navigator.push('Customer', { id })}
        style={[layout.start, { flexBasis: size.column * textScale }]}
      >
        <Text variant="strong">{name}</Text>
        <Text variant="headline" tone="accent" fit>
          {amount}
        </Text>
        <Text variant="caption" tone="muted">
          {details.join('\n')}
        </Text>
      </Tappable>
      {!isWalkIn(id) && (
        <View style={layout.row}>
          {!!number && (
            <Action
              icon="phone-outline"
              word={t('collect.call')}
              label={t('collect.callCustomer', { name })}
              onPress={() => call(number)}
            />
          )}
          <Action
            icon="message-text-outline"
            word={t('collect.remind')}
            label={t('collect.remindCustomer', { name })}
            onPress={() => remind(books, debtor)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.wrap, paddingVertical: space.xs, paddingHorizontal: space.md, borderTopWidth: size.line },
  action: {
    ...layout.centered,
    minHeight: size.button,
    paddingHorizontal: space.xs,
    paddingVertical: space.xxs,
    borderRadius: radius.small,
  },
});
