import { useTranslation } from 'react-i18next';
import { FormField } from '@/components/FormField';
import { Section } from '@/components/Section';
import { AyahPicker } from '@/features/assessment/components/AyahPicker';
import type { ProfileDraft } from '../hooks/useProfileForm';

export function ProfileForm({ form, onChooseSurah }: { form: ProfileDraft; onChooseSurah: () => void }) {
  const { t } = useTranslation('students');
  const { control, position } = form;
  return (
    <>
      <Section title={t('profile.position')}>
        <AyahPicker
          testID="position"
          label={t('profile.reached')}
          value={position.typed}
          error={position.error}
          onChangeAyah={(ayah) => position.change({ ayah })}
          onChooseSurah={onChooseSurah}
        />
      </Section>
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
    </>
  );
}
