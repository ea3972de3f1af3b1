import { useNavigation, usePreventRemove, useRoute } from '@react-navigation/native';
import { t } from 'i18next';
import { useRef, useState } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useEntryForm } from '../components/form/useEntryForm';
import { confirm } from '../components/questions';
import { saveAndStopReading } from '../data/savingScreen';
import { device } from '../native/device';
import { showToast } from '../native/toast';

type Options<Typed extends FieldValues, Values extends FieldValues> = Parameters<
  typeof useEntryForm<Typed, Values>
>[0] & {
  /** Where to go once it is saved, if not back. */
  onSaved?(): void;
  /** False for the usual words, and null for none, where the next screen says what was saved. */
  savedMessage?(values: Values): string | false | null;
};

/** A form that is a whole screen: it leaves when saved, and asks before it loses what was typed. */
export function useScreenForm<Typed extends FieldValues, Values extends FieldValues>({
  save,
  onSaved,
  savedMessage,
  ...options
}: Options<Typed, Values>) {
  const navigation = useNavigation();
  const route = useRoute();
  const isSaved = useRef(false);
  const entryForm = useEntryForm<Typed, Values>({
    ...options,
    async save(values, changes) {
      if (isSaved.current) return;
      await saveAndStopReading(route.key, () => save(values, changes));
      isSaved.current = true;
      const message = savedMessage?.(values);
      if (message !== null) showToast(message || t('common.saved'));
      // The user may have left during a slow save, and another screen would then be closed.
      const isOpen = navigation.getState()?.routes.some(({ key }) => key === route.key);
      if (isOpen) (onSaved ?? navigation.goBack)();
    },
  });
  const { isDirty } = useFormState({ control: entryForm.form.control });

  const confirmLeaving = () =>
    confirm({
      title: t('common.leaveTitle'),
      body: t('common.leaveBody'),
      icon: 'delete-outline',
      kind: 'danger',
      label: t('common.leave'),
      closeLabel: t('common.keepTyping'),
    });

  usePreventRemove(isDirty, async ({ data }) => {
    if (isSaved.current || (await confirmLeaving())) navigation.dispatch(data.action);
  });

  return entryForm;
}

/** The id of the entry that a form will make, chosen once so that Save tapped twice makes one. */
export const useNewId = () => useState(device.newId)[0];
