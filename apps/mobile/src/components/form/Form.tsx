import { t } from 'i18next';
import type { ReactNode } from 'react';
import { FormProvider, useFormState, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { layout } from '../../design/layout';
import { useTheme } from '../../design/theme';
import { space } from '../../design/tokens';
import { View } from '../../native/elements';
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
  /** Under the main button, or in large text at the end of the page. */
  moreButtons?: ReactNode;
  /** In place of the one button, for a form with several ways to end. */
  ending?: ReactNode;
  /** Fields that are seldom filled. They come after an ending that is not pinned. */
  details?: ReactNode;
  isCloseSet?: boolean;
  children: ReactNode;
}

const LARGE_TEXT_SCALE = 1.5;

/** In large text an ending of several buttons scrolls with the fields, or it would leave them no room. */
const useIsEndingPinned = () => useTheme().textScale < LARGE_TEXT_SCALE;

/** Fields that scroll, and one large button at the bottom. */
export function Form<Typed extends FieldValues, Values extends FieldValues>(props: FormProps<Typed, Values>) {
  const { form, submit, submitLabel, submitIcon = 'check', isDisabled, pinned, children } = props;
  const { moreButtons, ending, details, isCloseSet } = props;
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const isPinned = useIsEndingPinned();
  const scrollsEnding = !isPinned && !!ending;
  const failure = errors.root?.message;
  const button = (
    <Button
      icon={submitIcon}
      label={submitLabel ?? t('common.save')}
      onPress={submit}
      disabled={isSubmitting || isDisabled}
    />
  );
  return (
    <FormProvider {...form}>
      <Page contentContainerStyle={[layout.page, isCloseSet && layout.closeSet]}>
        {children}
        {scrollsEnding && <View style={layout.stack}>{ending}</View>}
        {details}
        {!isPinned && moreButtons}
      </Page>
      {(!scrollsEnding || !!pinned || !!failure) && (
        <>
          <Rule />
          <View style={[layout.page, styles.foot]}>
            {!!failure && <Banner tint="danger" text={failure} />}
            {pinned}
            {!scrollsEnding && (ending ?? button)}
            {isPinned && moreButtons}
          </View>
        </>
      )}
    </FormProvider>
  );
}

const styles = StyleSheet.create({ foot: { paddingVertical: space.sm, gap: space.xs } });
