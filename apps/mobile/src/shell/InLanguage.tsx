import { useLocales } from 'expo-localization';
import { Fragment, useEffect, type ReactNode } from 'react';
import { useIsAnyFormOpen } from '../components/form/openForms';
import { queryClient } from '../data/queryClient';
import { applyChoiceAgain, loadLanguage, onLanguageChange, useLanguage } from '../i18n/language';
import { useToastMessage } from '../native/toast';

// These hold words, and outlive the screens.
onLanguageChange(() => {
  queryClient.clear();
  useToastMessage.setState(null, true);
});

/** The phone's language can change while the app runs. A half-typed form would be lost, so the app waits for it to close. */
function PhonesLanguageWatch() {
  const locales = useLocales();
  const isAnyFormOpen = useIsAnyFormOpen();
  useEffect(() => {
    if (!isAnyFormOpen) applyChoiceAgain();
  }, [locales, isAnyFormOpen]);
  return null;
}

/**
 * Draws nothing until the language is known, and mounts everything afresh when it changes. So no memoised row, date or
 * weight can keep the old words, and any code may call i18next's `t` without subscribing to it.
 */
export function InLanguage({ children }: { children: ReactNode }) {
  const language = useLanguage((state) => state.language);
  useEffect(() => void loadLanguage(), []);
  if (!language) return null;
  return (
    <Fragment key={language}>
      {children}
      <PhonesLanguageWatch />
    </Fragment>
  );
}
