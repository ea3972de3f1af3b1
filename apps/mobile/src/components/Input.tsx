import { t } from 'i18next';
import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { layout } from '../design/layout';
import { useTheme } from '../design/theme';
import { radius, size, space, TYPE } from '../design/tokens';
import { View } from '../native/elements';
import { selectOnFocus } from '../native/selectOnFocus';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

export interface InputProps extends TextInputProps {
  label: string;
  isInvalid?: boolean;
  before?: ReactNode;
  after?: ReactNode;
  variant?: keyof typeof TYPE;
  ref?: Ref<TextInput>;
}

export function Input({
  label,
  isInvalid,
  before,
  after,
  variant = 'headline',
  ref,
  onFocus,
  onBlur,
  style,
  ...props
}: InputProps) {
  const { colors, textScale } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const input = useRef<TextInput>(null);
  useImperativeHandle(ref, () => input.current!, []);
  const borderColor = isInvalid
    ? colors.danger
    : isFocused
      ? colors.primary
      : props.readOnly
        ? colors.border
        : colors.outline;
  const frame = {
    borderColor,
    outlineColor: borderColor,
    backgroundColor: props.readOnly ? colors.surfaceMuted : colors.surface,
  };
  return (
    <View style={[inputStyles.frame, frame, (isFocused || isInvalid) && inputStyles.emphasised]}>
      {before}
      <TextInput
        ref={input}
        aria-label={label}
        aria-invalid={isInvalid}
        allowFontScaling={false}
        placeholderTextColor={colors.muted}
        onFocus={(event) => {
          setIsFocused(true);
          if (props.selectTextOnFocus) selectOnFocus(input.current, props.value);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[inputStyles.text, { color: colors.text, fontSize: TYPE[variant].fontSize * textScale }, style]}
        {...props}
      />
      {after}
    </View>
  );
}

/** A label above a control, and its error or hint below. */
export function Labelled({
  label,
  error,
  hint,
  children,
}: {
  label: string;
  error?: string;
  hint?: string | false;
  children: ReactNode;
}) {
  return (
    <View style={layout.tight}>
      <Text variant="strong">{label}</Text>
      {children}
      {error ? (
        <Text role="alert" tone="danger">
          {error}
        </Text>
      ) : (
        !!hint && (
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

export function SearchBox({
  label,
  value,
  onChangeText,
  autoFocus,
}: {
  label: string;
  value: string;
  onChangeText(text: string): void;
  autoFocus?: boolean;
}) {
  return (
    <Input
      {...{ label, value, onChangeText, autoFocus }}
      placeholder={label}
      variant="body"
      inputMode="search"
      autoCorrect={false}
      before={<Icon name="magnify" />}
      after={
        !!value && (
          <IconButton icon="close" tone="muted" label={t('common.clearSearch')} onPress={() => onChangeText('')} />
        )
      }
    />
  );
}

export const inputStyles = StyleSheet.create({
  frame: {
    ...layout.row,
    minHeight: size.button,
    paddingHorizontal: space.sm,
    borderWidth: size.line,
    borderRadius: radius.small,
  },
  emphasised: { outlineWidth: size.line, outlineStyle: 'solid' },
  text: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: space.xs,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
