import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '@/components/FormField';

export function NameField<Values extends FieldValues, Output>(
  props: Omit<ComponentProps<typeof FormField<Values, Output>>, 'label'>,
) {
  const { t } = useTranslation('auth');
  return (
    <FormField
      {...props}
      label={t('profile.name')}
      hint={t('profile.nameHint')}
      autoCapitalize="words"
      autoComplete="name"
      enterKeyHint="done"
    />
  );
}
