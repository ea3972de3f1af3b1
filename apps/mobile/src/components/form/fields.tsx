import { isOwner, METHODS, type Day, type Quantity } from '@mill/core';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../data/today';
import { layout } from '../../design/layout';
import { useTheme } from '../../design/theme';
import { formatPeriodFrom } from '../../i18n/dates';
import { DayPicker } from '../../native/DayPicker';
import { useBooks } from '../../session/sessionState';
import { Chips, type ChoicesProps } from '../Choices';
import { Icon } from '../Icon';
import { Input, inputStyles, Labelled, type InputProps } from '../Input';
import { Text } from '../Text';

type TextFieldProps = InputProps & { name: string; hint?: string | false };

export function TextField({ name, hint, ...input }: TextFieldProps) {
  const { field, fieldState } = useController({ name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <Labelled label={input.label} error={fieldState.error?.message} hint={hint}>
      <Input
        ref={ref}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={fieldState.invalid}
        {...input}
      />
    </Labelled>
  );
}

export function QuantityField({ quantity: { unit }, ...field }: TextFieldProps & { quantity: Quantity }) {
  const { t } = useTranslation();
  const mark = (text: string) => !!text && <Text tone="muted">{text}</Text>;
  return (
    <TextField
      inputMode="decimal"
      variant="section"
      selectTextOnFocus
      before={mark(t(`units.${unit.name}.before`))}
      after={mark(t(`units.${unit.name}.after`))}
      {...field}
    />
  );
}

export function NoteField() {
  const { t } = useTranslation();
  return <TextField name="note" label={t('fields.note')} variant="body" multiline />;
}

export function ChoiceField<Value>({
  name,
  label,
  options,
}: Pick<ChoicesProps<Value>, 'label' | 'options'> & { name: string }) {
  const { field, fieldState } = useController({ name });
  return (
    <Labelled label={label} error={fieldState.error?.message}>
      <Chips label={label} options={options} value={field.value} onChange={field.onChange} />
    </Labelled>
  );
}

export function MethodField() {
  const { t } = useTranslation();
  return (
    <ChoiceField
      name="method"
      label={t('fields.method')}
      options={METHODS.map((value) => ({ value, label: t(`methods.${value}`) }))}
    />
  );
}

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
