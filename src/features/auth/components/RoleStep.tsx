import { yupResolver } from '@hookform/resolvers/yup';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { InferType } from 'yup';
import { Text } from '@/components/Text';
import { useUnsavedGuard } from '@/components/useUnsavedGuard';
import { ROLES } from '@/domain/kinds';
import { useLanguage } from '@/lib/i18n/language';
import { createProfile } from '@/sync/account';
import { useServerStep } from '../hooks/useServerStep';
import { enterAccount } from '../services/deviceAccount';
import { requiredServer } from '../services/requiredServer';
import { profileForm } from '../services/signInForms';
import { NameField } from './NameField';
import { RoleCard } from './RoleCard';
import { SignInStep } from './SignInStep';
import { VerifiedEmail } from './VerifiedEmail';

export function RoleStep({ accountId, email }: { accountId: string; email: string }) {
  const { t } = useTranslation('auth');
  const language = useLanguage();
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(profileForm),
    defaultValues: { displayName: '' },
  });
  const { field: chosen, fieldState } = useController({ control, name: 'role' });
  useUnsavedGuard(!!formState.dirtyFields.displayName);

  const creating = useServerStep(async (values: InferType<typeof profileForm>, store) => {
    const outcome = await createProfile(requiredServer(), { id: accountId, language, ...values });
    if (outcome.ok) await enterAccount(store, outcome.data, email);
    return outcome;
  });
  const submit = handleSubmit((values) => creating.run(values));

  return (
    <SignInStep
      title={t('profile.title')}
      hint={t('profile.hint')}
      failure={creating.failure}
      action={{ label: t('profile.start'), loading: creating.isPending, onPress: submit }}
    >
      <View className="gap-1.5">
        <View role="radiogroup" aria-label={t('profile.role')} className="gap-3">
          {ROLES.map((role) => (
            <RoleCard
              key={role}
              role={role}
              selected={role === chosen.value}
              onPress={() => chosen.onChange(role)}
            />
          ))}
        </View>
        {fieldState.error && (
          <Text role="alert" aria-live="polite" variant="small" color="danger">
            {fieldState.error.message}
          </Text>
        )}
      </View>
      <NameField control={control} name="displayName" onSubmitEditing={() => submit()} />
      <VerifiedEmail email={email} />
    </SignInStep>
  );
}
