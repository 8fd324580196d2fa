import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { secondsUntilResend, type SentCode } from '../services/emailCode';

interface Props {
  sent: SentCode;
  loading: boolean;
  onPress: () => void;
}

export function ResendButton({ sent, ...props }: Props) {
  const { t } = useTranslation('auth');
  const [seconds, setSeconds] = useState(() => secondsUntilResend(sent));
  const isWaiting = seconds > 0;
  useEffect(() => {
    if (!isWaiting) return;
    // Read from the clock, because timers stand still while the user is in their mail app.
    const timer = setInterval(() => setSeconds(secondsUntilResend(sent)), 1000);
    return () => clearInterval(timer);
  }, [sent, isWaiting]);
  if (!isWaiting) return <Button {...props} compact tone="brand" label={t('code.resend')} />;
  return (
    <View className="min-h-touch justify-center">
      <Text testID="resend-wait" color="muted" align="center">
        {t('code.resendIn', { seconds })}
      </Text>
    </View>
  );
}
