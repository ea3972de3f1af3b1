import { getLocales } from 'expo-localization';
import { changeLanguage, t } from 'i18next';
import { create } from 'zustand';
import { DEFAULT_LANGUAGE, LANGUAGES, type Language } from '.';
import { labelPage } from '../native/pageLanguage';
import { readSecret, writeSecret } from '../native/secureStore';

/** Not one of the keys that a sign-out deletes. */
const STORED_AS = 'language';

export type LanguageChoice = Language | 'phone';

/** `language` is undefined until the choice has been read. */
export const useLanguage = create<{ choice: LanguageChoice; language?: Language }>(() => ({ choice: 'phone' }));

/** Called before the screens mount afresh. Returns the function that ends the calls. */
export const onLanguageChange = (listener: () => void) =>
  useLanguage.subscribe((now, before) => now.language !== before.language && listener());

const isLanguage = (code: unknown): code is Language => LANGUAGES.includes(code as Language);

function phonesLanguage(): Language {
  const preferred = getLocales().map(({ languageCode }) => languageCode);
  return preferred.find(isLanguage) ?? DEFAULT_LANGUAGE;
}

function apply(choice: LanguageChoice): void {
  const language = choice === 'phone' ? phonesLanguage() : choice;
  if (language !== useLanguage.getState().language) {
    // Done at once: every catalogue is in the bundle.
    void changeLanguage(language);
    labelPage(language, t('appName'));
  }
  useLanguage.setState({ choice, language });
}

/** A store that cannot be read is reported by the session, which needs a language to say it in. */
export async function loadLanguage(): Promise<void> {
  const stored = await readSecret(STORED_AS).catch(() => null);
  apply(isLanguage(stored) ? stored : 'phone');
}

export function chooseLanguage(choice: LanguageChoice): Promise<void> {
  apply(choice);
  return writeSecret(STORED_AS, choice);
}

/** For when the phone's own language has changed. */
export const applyChoiceAgain = () => apply(useLanguage.getState().choice);
