import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { TopBar } from '@/components/TopBar';
import type { Failure } from '@/lib/supabase/outcome';
import { useOnline } from '@/sync/connection';
import { problemOf } from '../services/emailCode';

interface Props {
  title: string;
  hint: string;
  failure: Failure | null;
  action: { label: string; loading: boolean; onPress: () => void };
  onBack?: () => void;
  children?: ReactNode;
}

/** The frame of each step. What went wrong stands on the button, where an open keyboard leaves it in view. */
export function SignInStep({ title, hint, failure, action, onBack, children }: Props) {
  const { t } = useTranslation('auth');
  const foreseen = useOnline() ? null : 'offline';
  const problem = failure ? problemOf(failure) : foreseen;
  return (
    <Screen
      header={<TopBar title={t('signIn')} onLeave={onBack} />}
      footer={
        <View className="flex-1 gap-3">
          {problem && (
            <Notice
              text={t(`problem.${problem}`)}
              icon={problem === 'offline' ? 'cloud-offline-outline' : undefined}
            />
          )}
          <Button {...action} />
        </View>
      }
    >
      <View className="gap-2 pt-2">
        <Text role="heading" variant="hero" color="brand">
          {title}
        </Text>
        <Text color="muted">{hint}</Text>
      </View>
      {children}
    </Screen>
  );
}
