import { useTranslation } from 'react-i18next';
import { Segments } from '@/components/Segments';
import { useLocalWrite } from '@/components/useLocalWrite';
import { LANGUAGES, type Language } from '@/domain/kinds';
import { useLanguage } from '@/lib/i18n/language';
import { changeSettings } from '@/lib/settings';
import { updateProfile } from '@/sync/writes';

export function LanguagePicker() {
  const { t } = useTranslation(['settings', 'auth']);
  const current = useLanguage();
  const update = useLocalWrite(updateProfile);

  function choose(language: Language) {
    changeSettings({ language });
    // The server writes notifications in the profile's language.
    update.mutate({ language });
  }

  const options = LANGUAGES.map((value) => ({ value, label: t('auth:languageName', { lng: value }) }));
  return <Segments label={t('language')} options={options} value={current} onChange={choose} />;
}
