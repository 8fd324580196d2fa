import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '@/components/Button';
import { FormField } from '@/components/FormField';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { confirmDiscardTyped } from '@/components/useUnsavedGuard';
import { cleanText } from '@/domain/typedText';
import type { ScreenProps } from '@/lib/routes';
import { fonts } from '@/lib/theme/tokens';
import { useSync, useSyncStatus } from '@/sync/SyncProvider';
import { linkFailureMessage } from '../services/failureMessages';
import { codeInMessage, readInviteCode } from '../services/inviteCode';

// Codes are in Latin letters, whatever language the phone's keyboard is in.
const LATIN_KEYBOARD = Platform.select({ ios: 'ascii-capable', android: 'visible-password' } as const);

const codeStyle = {
  minHeight: 64,
  fontFamily: fonts.medium,
  fontSize: 26,
  letterSpacing: 4,
  textAlign: 'center',
  writingDirection: 'ltr',
} as const;

export function LinkChildScreen({ navigation }: ScreenProps<'LinkChild'>) {
  const { t } = useTranslation('parents');
  const { redeemInvite } = useSync();
  const online = useSyncStatus((status) => status.online);
  const { control, handleSubmit, setError, setValue, getValues, formState } = useForm({
    defaultValues: { typed: '' },
  });
  const isOfflineError = formState.errors.typed?.type === 'offline';

  const link = handleSubmit(async ({ typed }) => {
    const reading = readInviteCode(typed);
    if ('problem' in reading) return setError('typed', { message: t(`link.${reading.problem}`) });
    const outcome = await redeemInvite(reading.code);
    if (!outcome.ok)
      return setError('typed', { type: outcome.reason, message: t(linkFailureMessage(outcome)) });
    showToast(t('link.done'));
    if (navigation.isFocused()) navigation.goBack();
  });

  function submit() {
    if (!formState.isSubmitting) void link();
  }

  function type(text: string) {
    setValue('typed', codeInMessage(text) ?? text, { shouldValidate: true });
  }

  async function close() {
    const hasUnsentText = cleanText(getValues('typed')) !== '' && !formState.isSubmitting;
    if (!hasUnsentText || (await confirmDiscardTyped())) navigation.goBack();
  }

  return (
    <Sheet label={t('link.action')} onClose={close}>
      <Text role="heading" variant="title">
        {t('link.action')}
      </Text>
      {!online && !isOfflineError && <Notice icon="cloud-offline-outline" text={t('link.offline')} />}
      <FormField
        control={control}
        name="typed"
        label={t('invite.code')}
        hint={t('link.hint')}
        style={codeStyle}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        keyboardType={LATIN_KEYBOARD}
        enterKeyHint="go"
        submitBehavior="submit"
        onChangeText={type}
        onSubmitEditing={submit}
      />
      <Button label={t('link.submit')} loading={formState.isSubmitting} onPress={submit} />
    </Sheet>
  );
}
