import { METHODS, type Method, type Quantity } from '@mill/core';
import { t } from 'i18next';
import { useController } from 'react-hook-form';
import { Chips, type ChoicesProps } from '../Choices';
import { Input, Labelled, type InputProps } from '../Input';
import { Text } from '../Text';

type TextFieldProps = InputProps & { name: string; hint?: string | false; onType?(): void };

export function TextField({ name, hint, onType, ...input }: TextFieldProps) {
  const { field, fieldState } = useController({ name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <Labelled label={input.label} error={fieldState.error?.message} hint={hint}>
      <Input
        ref={ref}
        value={value ?? ''}
        onChangeText={(text) => {
          onChange(text);
          onType?.();
        }}
        onBlur={onBlur}
        isInvalid={fieldState.invalid}
        {...input}
      />
    </Labelled>
  );
}

export function QuantityField({ quantity: { unit }, ...field }: TextFieldProps & { quantity: Quantity }) {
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
  return <TextField name="note" label={t('fields.note')} variant="body" multiline />;
}

export function ChoiceField<Value>({
  name,
  label,
  options,
  onChoose,
}: Pick<ChoicesProps<Value>, 'label' | 'options'> & { name: string; onChoose?(value: Value): void }) {
  const { field, fieldState } = useController({ name });
  return (
    <Labelled label={label} error={fieldState.error?.message}>
      <Chips
        label={label}
        options={options}
        value={field.value}
        onChange={(value) => {
          field.onChange(value);
          onChoose?.(value);
        }}
      />
    </Labelled>
  );
}

export function MethodField({ onChoose }: { onChoose?(method: Method): void }) {
  return (
    <ChoiceField
      name="method"
      onChoose={onChoose}
      label={t('fields.method')}
      options={METHODS.map((value) => ({ value, label: t(`methods.${value}`) }))}
    />
  );
}
