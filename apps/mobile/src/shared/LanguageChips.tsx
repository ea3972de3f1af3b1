import { t } from 'i18next';
import { Chips } from '../components/Choices';
import { attempt } from '../components/questions';
import { LANGUAGES, nameOfLanguage } from '../i18n';
import { chooseLanguage, useLanguage, type LanguageChoice } from '../i18n/language';

/** Without `offersPhones`, the language in use is shown as the chosen one. */
export function LanguageChips({ offersPhones }: { offersPhones?: boolean }) {
  const { choice, language = choice } = useLanguage();
  const languages = LANGUAGES.map((value) => ({ value, label: nameOfLanguage(value) }));
  return (
    <Chips<LanguageChoice>
      label={t('language.title')}
      options={offersPhones ? [...languages, { value: 'phone', label: t('language.phones') }] : languages}
      value={offersPhones ? choice : language}
      onChange={(chosen) => attempt(() => chooseLanguage(chosen))}
    />
  );
}
