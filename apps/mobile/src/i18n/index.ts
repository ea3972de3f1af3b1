// The phone's engine has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import i18next from 'i18next';
import { followCalendar } from './calendar';
import * as catalogues from './languages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof catalogues.en };
  }
}

export type Language = keyof typeof catalogues;

export const LANGUAGES = Object.keys(catalogues) as Language[];

export const DEFAULT_LANGUAGE: Language = 'en';

/** In the language itself, so that its readers can find it on a screen that they cannot read. */
export const nameOfLanguage = (language: Language): string => catalogues[language].language.ownName;

i18next.on('languageChanged', followCalendar);

void i18next.init({
  lng: DEFAULT_LANGUAGE,
  resources: Object.fromEntries(LANGUAGES.map((language) => [language, { translation: catalogues[language] }])),
  initAsync: false,
  // Nothing here is HTML: React shows text as text.
  interpolation: { escapeValue: false },
});
