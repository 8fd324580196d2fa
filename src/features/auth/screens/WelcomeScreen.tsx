import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import type { ScreenProps } from '@/lib/routes';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation('auth');
  return (
    <Screen>
      <Button label={t('tryAssessment')} onPress={() => navigation.navigate('SessionSetup', {})} />
    </Screen>
  );
}
