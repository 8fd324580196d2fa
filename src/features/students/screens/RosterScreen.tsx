import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { ResumeDraftPrompt } from '@/features/assessment/components/ResumeDraftPrompt';
import { OfflineBanner } from '@/features/connection/components/OfflineBanner';
import { SyncStatusButton } from '@/features/connection/components/SyncStatusButton';
import { useLanguage } from '@/lib/i18n/language';
import { NoStudents } from '../components/NoStudents';
import { Roster } from '../components/Roster';
import { useRoster } from '../hooks/useRoster';

function Masthead() {
  const { t } = useTranslation();
  const isArabic = useLanguage() === 'ar';
  return (
    <>
      <OfflineBanner />
      <View className="min-h-16 w-full max-w-column flex-row items-center justify-between self-center px-gutter">
        <Text variant={isArabic ? 'title' : 'label'} medium color="brand">
          {t('appName')}
        </Text>
        <SyncStatusButton />
      </View>
    </>
  );
}

export function RosterScreen() {
  const query = useRoster();
  return (
    <Screen testID="roster" scroll={false} header={<Masthead />}>
      <ResumeDraftPrompt />
      <Loaded query={query}>
        {(roster) => (roster.length > 0 ? <Roster roster={roster} /> : <NoStudents />)}
      </Loaded>
    </Screen>
  );
}
