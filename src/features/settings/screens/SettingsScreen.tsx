import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { OfflineBanner } from '@/features/connection/components/OfflineBanner';
import { TextSizePicker } from '@/features/mushaf/components/TextSizePicker';
import { NotificationSetting } from '@/features/notifications/components/NotificationSetting';
import { About } from '../components/About';
import { ActionRow } from '../components/ActionRow';
import { LanguagePicker } from '../components/LanguagePicker';
import { ProfileCard } from '../components/ProfileCard';
import { useSignOut } from '../hooks/useSignOut';

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { signOut, isSigningOut } = useSignOut();
  return (
    <Screen testID="settings" header={<OfflineBanner />}>
      <View className="gap-3">
        <View className="py-1">
          <Text role="heading" variant="hero">
            {t('tabs.settings')}
          </Text>
        </View>
        <ProfileCard />
        <Card>
          <NotificationSetting />
        </Card>
      </View>
      <Section label={t('language')}>
        <LanguagePicker />
      </Section>
      <Section label={t('textSize')}>
        <TextSizePicker />
      </Section>
      <Section label={t('account')}>
        <Card className="gap-3">
          <ActionRow
            icon="log-out-outline"
            label={t('signOut.action')}
            busy={isSigningOut}
            onPress={signOut}
          />
          <View className="h-px bg-track" />
          <ActionRow
            danger
            icon="trash-outline"
            label={t('deletion.action')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </Card>
      </Section>
      <About />
    </Screen>
  );
}
