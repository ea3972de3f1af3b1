import type { ReactNode } from 'react';
import { FormProvider, useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../design/layout';
import { useTheme } from '../../design/theme';
import { space } from '../../design/tokens';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Rule } from '../Card';
import type { IconName } from '../Icon';
import { Page } from '../Page';
import type { EntryForm } from './useEntryForm';

interface FormProps<Typed extends FieldValues, Values extends FieldValues> extends EntryForm<Typed, Values> {
  submitLabel?: string;
  submitIcon?: IconName;
  isDisabled?: boolean;
  /** Stays in view above the button, keyboard or no keyboard. */
  pinned?: ReactNode;
  /** In place of the one button, for a form with several ways to end. */
  buttons?: ReactNode;
  /** Above and below `buttons`. In large text these two end the page instead, or no room would be left for the fields. */
  note?: ReactNode;
  moreButtons?: ReactNode;
  children: ReactNode;
}

const LARGE_TEXT_SCALE = 1.5;

/** Fields that scroll, and one large button at the bottom. */
export function Form<Typed extends FieldValues, Values extends FieldValues>(props: FormProps<Typed, Values>) {
  const { form, submit, submitLabel, submitIcon = 'check', isDisabled, pinned, children } = props;
  const { buttons, note, moreButtons } = props;
  const { t } = useTranslation();
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const isRoomy = useTheme().textScale < LARGE_TEXT_SCALE;
  return (
    <FormProvider {...form}>
      <Page>
        {children}
        {!isRoomy && note}
        {!isRoomy && moreButtons}
      </Page>
      <Rule />
      <View style={[layout.page, styles.foot]}>
        {!!errors.root?.message && <Banner tint="danger" text={errors.root.message} />}
        {pinned}
        {isRoomy && note}
        {buttons ?? (
          <Button
            icon={submitIcon}
            label={submitLabel ?? t('common.save')}
            onPress={submit}
            disabled={isSubmitting || isDisabled}
          />
        )}
        {isRoomy && moreButtons}
      </View>
    </FormProvider>
  );
}

const styles = StyleSheet.create({ foot: { paddingVertical: space.sm, gap: space.xs } });
