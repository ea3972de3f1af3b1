import { dayOf, expectedFlourGrams, flourHeldGrams, formatMoney, isFlourAssumed, type Bag } from '@mill/core';
import { t } from 'i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useToday } from '../../data/today';
import { layout } from '../../design/layout';
import { size, space } from '../../design/tokens';
import { formatShortDate, formatTime } from '../../i18n/dates';
import { dotted } from '../../i18n/describe';
import { formatKg } from '../../i18n/weights';
import { View } from '../../native/elements';
import { useNavigator } from '../../navigation/routes';

function describeFlour(bag: Bag, yieldBps: number): string {
  const isGround = bag.status === 'ground';
  const flour = formatKg(isGround ? flourHeldGrams(bag) : expectedFlourGrams(bag.wheatGrams, yieldBps));
  return t(isGround && !isFlourAssumed(bag) ? 'giveFlour.flour' : 'giveFlour.flourAssumed', { flour });
}

interface BagRowProps {
  bag: Bag;
  yieldBps: number;
  isTicked: boolean;
  /** A weight is typed for it below, so the expected one would mislead. */
  isWeighed?: boolean;
  onPress(): void;
}

export function BagRow({ bag, yieldBps, isTicked, isWeighed, onPress }: BagRowProps) {
  const navigator = useNavigator();
  const today = useToday();
  const wheat = formatKg(bag.wheatGrams);
  const title = t('giveFlour.bag', { wheat, charge: formatMoney(bag.chargePaise) });
  const isFromToday = !bag.dayOnly && dayOf(bag.receivedAt) === today;
  const when = (isFromToday ? formatTime : formatShortDate)(bag.receivedAt);
  const details = dotted(bag.note, when, !isWeighed && describeFlour(bag, yieldBps));
  return (
    <View style={layout.row}>
      <Tappable
        role="checkbox"
        aria-checked={isTicked}
        label={`${title}, ${details}`}
        onPress={onPress}
        style={styles.tick}
      >
        <Icon name={isTicked ? 'checkbox-marked' : 'checkbox-blank-outline'} tone="primary" scale="alone" />
        <View style={layout.fill}>
          <Text variant="strong">{title}</Text>
          <Text variant="caption" tone="muted">
            {details}
          </Text>
        </View>
      </Tappable>
      <IconButton
        icon="chevron-right"
        tone="muted"
        label={t('giveFlour.openOrder', { wheat })}
        onPress={() => navigator.push('Order', { id: bag.id })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tick: {
    ...layout.row,
    flex: 1,
    gap: space.sm,
    minHeight: size.button,
    paddingLeft: space.md,
    paddingVertical: space.xs,
  },
});
