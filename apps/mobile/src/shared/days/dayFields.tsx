import { daysOf, roleRefusal, type Day, type Period } from '@mill/core';
import { t } from 'i18next';
import { useController } from 'react-hook-form';
import { Icon } from '../../components/Icon';
import { inputStyles, Labelled } from '../../components/Input';
import { Text } from '../../components/Text';
import { useBooks } from '../../data/books';
import { useToday } from '../../data/today';
import { layout } from '../../design/layout';
import { useTheme } from '../../design/theme';
import { formatPeriod, formatPeriodFrom } from '../../i18n/dates';
import { DayPicker } from './DayPicker';

export function DayButton({
  label,
  day,
  text,
  latest,
  onPick,
}: {
  label: string;
  day?: Day;
  text: string;
  /** Today, unless given. */
  latest?: Day;
  onPick(day: Day): void;
}) {
  const { grounds, edges } = useTheme();
  const today = useToday();
  const style = [inputStyles.frame, grounds.surface, edges.outline];
  return (
    <DayPicker
      label={day ? `${label}: ${text}` : label}
      day={day}
      latest={latest ?? today}
      onPick={onPick}
      style={style}
    >
      <Icon name="calendar-month-outline" tone="primary" />
      <Text style={layout.shrink}>{text}</Text>
    </DayPicker>
  );
}

/**
 * Only the Owner dates an entry. Left alone, a new one is dated when it is saved, even if midnight passes first.
 * With `toPickIn` it starts empty, and its calendar opens in that month.
 */
export function DayField({ toPickIn }: { toPickIn?: Period }) {
  const today = useToday();
  const { field, fieldState } = useController({ name: 'day' });
  const day: Day | undefined = field.value ?? (toPickIn ? undefined : today);
  if (roleRefusal(useBooks().actor, 'redate')) return null;
  return (
    <Labelled label={t('fields.date')} error={fieldState.error?.message}>
      <DayButton
        label={t('fields.date')}
        day={day}
        text={
          day
            ? formatPeriodFrom(today, { unit: 'day', day })
            : t('common.pickDayIn', { month: formatPeriod(toPickIn!) })
        }
        latest={toPickIn && !day ? daysOf(toPickIn).pop() : undefined}
        onPick={field.onChange}
      />
    </Labelled>
  );
}
