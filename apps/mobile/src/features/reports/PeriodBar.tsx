import { containsDay, stepPeriod, type Day, type Period } from '@mill/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/Button';
import { Chip, Toggle } from '../../components/Choices';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { layout } from '../../design/layout';
import { useTheme } from '../../design/theme';
import { size, space } from '../../design/tokens';
import { formatPeriodFrom } from '../../i18n/dates';
import { DayPicker } from '../../shared/days/DayPicker';

interface PeriodBarProps {
  period: Period;
  /** The period whose figures are on screen. It trails `period` until the new figures are read. */
  shown: Period;
  today: Day;
  onChange(period: Period): void;
}

export function PeriodBar({ period, shown, today, onChange }: PeriodBarProps) {
  const { t } = useTranslation();
  const { pageWidth, textScale } = useTheme();
  const { unit } = period;
  const isCurrent = containsDay(period, today);
  const title = formatPeriodFrom(today, shown);
  const units = (['day', 'month'] as const).map((value) => ({ value, label: t(`reports.${value}.name`) }));
  return (
    <View style={styles.bar}>
      <View style={layout.wrap}>
        <View style={[layout.start, { flexBasis: size.column * textScale }]}>
          <Toggle
            label={t('reports.unit')}
            options={units}
            value={unit}
            onChange={(chosen) => onChange({ ...period, unit: chosen })}
          />
        </View>
        <Chip
          icon="calendar-today"
          label={t('reports.today')}
          disabled={isCurrent}
          onPress={() => onChange({ unit, day: today })}
        />
      </View>
      <View style={styles.stepper}>
        <IconButton
          icon="chevron-left"
          label={t(`reports.${unit}.previous`)}
          onPress={() => onChange(stepPeriod(period, -1, today))}
        />
        <DayPicker
          label={t('reports.pickDate', { period: title })}
          day={period.day}
          latest={today}
          onPick={(day) => onChange({ unit, day })}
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
          onPress={() => onChange(stepPeriod(period, 1, today))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: space.xxs, marginBottom: -space.xs },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  picker: { ...layout.row, flex: 1, justifyContent: 'center' },
});
