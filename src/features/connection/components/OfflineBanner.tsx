import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useSettings } from '@/lib/settings';
import { colors } from '@/lib/theme/tokens';
import { useSyncStatus } from '@/sync/SyncProvider';

/** Says why changes are not reaching the server: no connection, or a sign-in that has lapsed. */
export function OfflineBanner() {
  const signedIn = useSettings(({ account }) => account !== null);
  return signedIn && <AccountBanner />;
}

function AccountBanner() {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const online = useSyncStatus((status) => status.online);
  const lapsed = useSyncStatus((status) => status.signIn === 'lapsed');
  if (online && !lapsed) return null;
  return (
    <View className="flex-row items-center justify-center gap-2 bg-warningTint px-gutter py-2">
      {!online && <Icon name="cloud-offline-outline" size={18} color={colors.warning} />}
      <Text role="status" aria-live="polite" variant="small" color="warning" className="shrink">
        {t(online ? 'lapsed' : 'offline')}
      </Text>
      {online && (
        <Button compact tone="white" label={t('signInAgain')} onPress={() => navigation.navigate('SignIn')} />
      )}
    </View>
  );
}
