import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Loaded, LoadingCards } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { FailedWork } from '@/features/connection/components/FailedWork';
import { FirstPullProgress } from '@/features/connection/components/FirstPullProgress';
import { OfflineBanner } from '@/features/connection/components/OfflineBanner';
import { SyncStatusButton } from '@/features/connection/components/SyncStatusButton';
import { useFormat } from '@/lib/i18n/format';
import { useLocalQuery } from '@/lib/localData';
import type { Tone } from '@/lib/theme/tokens';
import { useToday } from '@/lib/useToday';
import { useSyncStatus } from '@/sync/SyncProvider';
import { ChildCard } from '../components/ChildCard';
import { listChildren } from '../services/children';

export function ParentHomeScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const query = useLocalQuery(['children'], listChildren);
  return (
    <Screen testID="parent-home" header={<OfflineBanner />}>
      <View className="grow gap-3">
        <View className="flex-row items-center gap-3 py-1">
          <View className="flex-1">
            <Text variant="label" color="muted">
              {format.weekdayAndDate(today)}
            </Text>
            <Text role="heading" variant="hero">
              {t('tabs.children')}
            </Text>
          </View>
          <SyncStatusButton />
        </View>
        <FirstPullProgress />
        <FailedWork />
        <Loaded query={query}>
          {(children) =>
            children.length === 0 ? (
              <NoChildren />
            ) : (
              <>
                {children.map((child) => (
                  <ChildCard key={child.id} child={child} />
                ))}
                <LinkChildButton tone="brand" />
              </>
            )
          }
        </Loaded>
      </View>
    </Screen>
  );
}

function LinkChildButton({ tone }: { tone?: Tone }) {
  const { t } = useTranslation('parents');
  const navigation = useNavigation();
  return (
    <Button
      tone={tone}
      icon="link-outline"
      label={t('link.action')}
      onPress={() => navigation.navigate('LinkChild')}
    />
  );
}

function NoChildren() {
  const { t } = useTranslation('parents');
  const hasPulled = useSyncStatus((status) => status.hasPulled);
  const online = useSyncStatus((status) => status.online);
  if (hasPulled) {
    return (
      <EmptyState icon="people-outline" title={t('home.empty.title')} hint={t('home.empty.hint')}>
        <LinkChildButton />
      </EmptyState>
    );
  }
  if (!online)
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title={t('home.unreached.title')}
        hint={t('home.unreached.hint')}
      />
    );
  return (
    <View className="-m-gutter">
      <LoadingCards />
    </View>
  );
}
