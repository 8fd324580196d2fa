import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '@/components/FormField';
import { Section } from '@/components/Section';
import type { ProfileValues } from '../services/profileRules';

export function ProfileForm({ control }: { control: Control<ProfileValues> }) {
  const { t } = useTranslation('students');
  return (
    <Section title={t('profile.title')}>
      <FormField
        control={control}
        name="name"
        label={t('profile.name')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <FormField control={control} name="birthYear" label={t('profile.birthYear')} inputMode="numeric" />
      <FormField control={control} name="halaqa" label={t('profile.halaqa')} />
      <FormField
        control={control}
        name="notes"
        label={t('profile.notes')}
        hint={t('profile.notesHint')}
        multiline
      />
    </Section>
  );
}
