import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '@/components/FormField';
import { changeSettings, useSettings } from '@/lib/settings';
import { useServerStep } from '../hooks/useServerStep';
import { secondsUntilResend, sendCode, type SentCode } from '../services/emailCode';
import { emailForm } from '../services/signInForms';
import { SignInStep } from './SignInStep';

/** `unused` is the code that the user came back from. */
export function EmailStep({ unused }: { unused: SentCode | null }) {
  const { t } = useTranslation('auth');
  const lapsed = useSettings(({ account }) => account);
  const sending = useServerStep(sendCode);
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(emailForm),
    defaultValues: { email: unused?.email ?? lapsed?.email ?? '' },
  });
  const submit = handleSubmit(({ email }) => {
    if (unused?.email === email && secondsUntilResend(unused) > 0) changeSettings({ signingIn: unused });
    else sending.run(email);
  });

  return (
    <SignInStep
      title={t(lapsed ? 'email.titleAgain' : 'email.title')}
      hint={t(lapsed ? 'email.hintAgain' : 'email.hint')}
      failure={sending.failure}
      action={{ label: t('email.send'), loading: sending.isPending, onPress: submit }}
    >
      <FormField
        control={control}
        name="email"
        label={t('email.label')}
        icon="mail-outline"
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        onSubmitEditing={() => submit()}
        style={{ textAlign: 'left', writingDirection: 'ltr' }}
      />
    </SignInStep>
  );
}
