import { isOwner, type Day } from '@mill/core';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { inputStyles, Labelled } from '../../components/Input';
import { Text } from '../../components/Text';
import { useBooks } from '../../data/books';
import { useToday } from '../../data/today';
import { layout } from '../../design/layout';
import { useTheme } from '../../design/theme';
import { formatPeriodFrom } from '../../i18n/dates';
import { DayPicker } from './DayPicker';

export function DayButton({
  label,
  day,
  text,
  onPick,
}: {
  label: string;
  day?: Day;
  text: string;
  onPick(day: Day): void;
}) {
  const { colors } = useTheme();
  const style = [inputStyles.frame, { borderColor: colors.outline, backgroundColor: colors.surface }];
  return (
    <DayPicker label={day ? `${label}: ${text}` : label} day={day} latest={useToday()} onPick={onPick} style={style}>
      <Icon name="calendar-month-outline" tone="primary" />
      <Text style={layout.shrink}>{text}</Text>
    </DayPicker>
  );
}

/** Only the Owner dates an entry. Left alone, a new one is dated when it is saved, even if midnight passes first. */
export function DayField() {
  const { t } = useTranslation();
  const today = useToday();
  const { field, fieldState } = useController({ name: 'day' });
  const day: Day = field.value ?? today;
  if (!isOwner(useBooks().actor)) return null;
  return (
    <Labelled label={t('fields.date')} error={fieldState.error?.message}>
      <DayButton
        label={t('fields.date')}
        day={day}
        text={formatPeriodFrom(today, { unit: 'day', day })}
        onPick={field.onChange}
      />
    </Labelled>
  );
}
