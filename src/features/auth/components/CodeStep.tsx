import { yupResolver } from '@hookform/resolvers/yup';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { showToast } from '@/components/Toast';
import { useBackKey } from '@/components/useBackKey';
import { leftToRight } from '@/lib/i18n/language';
import { useServerStep } from '../hooks/useServerStep';
import { problemOf, sendCode, verifyCode, type SentCode } from '../services/emailCode';
import { arrivedWhole, codeForm } from '../services/signInForms';
import { ResendButton } from './ResendButton';
import { SignInStep } from './SignInStep';

const codeStyle = { textAlign: 'center', writingDirection: 'ltr', fontSize: 26, letterSpacing: 6 } as const;

export function CodeStep({ sent, onChangeEmail }: { sent: SentCode; onChangeEmail: () => void }) {
  const { t } = useTranslation('auth');
  const { control, handleSubmit, reset } = useForm({
    resolver: yupResolver(codeForm),
    defaultValues: { code: '' },
  });
  const { field, fieldState } = useController({ control, name: 'code' });
  useBackKey(onChangeEmail);

  const verifying = useServerStep((code: string) => verifyCode(sent, code));
  const resending = useServerStep(async () => {
    verifying.clearFailure();
    const outcome = await sendCode(sent.email);
    if (outcome.ok) {
      reset();
      showToast(t('code.resent'), 'mail-outline');
    }
    return outcome;
  });
  const submit = handleSubmit(({ code }) => {
    resending.clearFailure();
    verifying.run(code);
  });

  function type(text: string) {
    const isWhole = arrivedWhole(field.value, text);
    field.onChange(text);
    verifying.clearFailure();
    if (isWhole) void submit();
  }

  const failure = verifying.failure ?? resending.failure;
  const isWrong = failure !== null && problemOf(failure) === 'wrongCode';
  return (
    <SignInStep
      title={t('code.title')}
      hint={t('code.hint', { email: leftToRight(sent.email) })}
      failure={isWrong ? null : failure}
      action={{ label: t('signIn'), loading: verifying.isPending, onPress: submit }}
      onBack={onChangeEmail}
    >
      <Field
        label={t('code.label')}
        value={field.value}
        onChangeText={type}
        hint={t('code.spam')}
        error={isWrong ? t('problem.wrongCode') : fieldState.error?.message}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        onSubmitEditing={() => submit()}
        style={codeStyle}
      />
      <View className="gap-1">
        <ResendButton key={sent.sentAt} sent={sent} loading={resending.isPending} onPress={resending.run} />
        <Button compact plain tone="brand" label={t('changeEmail')} onPress={onChangeEmail} />
      </View>
    </SignInStep>
  );
}
