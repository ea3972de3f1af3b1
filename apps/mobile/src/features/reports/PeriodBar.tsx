import { containsDay, type Day, type Period } from '@mill/core';
import { t } from 'i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/Button';
import { Chip, Toggle } from '../../components/Choices';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { layout } from '../../design/layout';
import { useTheme } from '../../design/theme';
import { size, space } from '../../design/tokens';
import { formatPeriodFrom } from '../../i18n/dates';
import { View } from '../../native/elements';
import { DayPicker } from '../../shared/days/DayPicker';

interface PeriodBarProps {
  period: Period;
  /** The period whose figures are on screen. It trails `period` until the new figures are read. */
  shown: Period;
  today: Day;
  onShow(period: Period): void;
  onStep(count: number): void;
  onUnit(unit: Period['unit']): void;
}

export function PeriodBar({ period, shown, today, onShow, onStep, onUnit }: PeriodBarProps) {
  const { edges, pageWidth, textScale } = useTheme();
  const { unit } = period;
  const isCurrent = containsDay(period, today);
  const title = formatPeriodFrom(today, shown);
  const units = (['day', 'month'] as const).map((value) => ({ value, label: t(`reports.${value}.name`) }));
  // In large text its word would push the toggle onto two lines, and this bar never scrolls away.
  const toToday = {
    icon: 'calendar-today',
    label: t('reports.today'),
    disabled: isCurrent,
    onPress: () => onShow({ unit, day: today }),
  } as const;
  return (
    <View style={[styles.bar, edges.border]}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <Toggle label={t('reports.unit')} options={units} value={unit} onChange={onUnit} />
        </View>
        {textScale > 1 ? <IconButton {...toToday} /> : <Chip {...toToday} />}
      </View>
      <View style={styles.stepper}>
        <IconButton icon="chevron-left" label={t(`reports.${unit}.previous`)} onPress={() => onStep(-1)} />
        <DayPicker
          label={t('reports.pickDate', { period: title })}
          day={period.day}
          latest={today}
          onPick={(day) => onShow({ unit, day })}
          style={styles.picker}
        >
          <Icon name="calendar-month-outline" tone="primary" />
          <Text
            role="heading"
            variant="headline"
            isCentered
            fit={pageWidth - 2 * size.header - space.xl}
            style={layout.shrink}
          >
            {title}
          </Text>
        </DayPicker>
        <IconButton
          icon="chevron-right"
          label={t(`reports.${unit}.next`)}
          disabled={isCurrent}
          onPress={() => onStep(1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { ...layout.page, gap: 0, paddingTop: space.xxs, paddingBottom: 0, borderBottomWidth: size.line },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  picker: { ...layout.row, flex: 1, justifyContent: 'center' },
});
