import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { leftToRight } from '@/lib/i18n/language';
import { changeSettings } from '@/lib/settings';
import { requiredServer } from '../services/requiredServer';

/** The way back for someone who finds that their account is under another address. */
export function VerifiedEmail({ email }: { email: string }) {
  const { t } = useTranslation('auth');
  const { mutate, isPending } = useMutation({
    mutationFn: () => requiredServer().signOut(),
    onSettled: () => changeSettings({ signingIn: null }),
  });
  return (
    <View>
      <Text variant="small" color="muted" align="center">
        {leftToRight(email)}
      </Text>
      <Button compact plain tone="brand" label={t('changeEmail')} loading={isPending} onPress={mutate} />
    </View>
  );
}
