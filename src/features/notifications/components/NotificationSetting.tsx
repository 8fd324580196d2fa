import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { Button } from '@/components/Button';
import { IconDisc } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { Toggle } from '@/components/Toggle';
import { useLocalWrite } from '@/components/useLocalWrite';
import { useLocalQuery } from '@/lib/localData';
import { useSettings } from '@/lib/settings';
import { updateProfile } from '@/sync/writes';
import { usePermission } from '../hooks/usePermission';
import { wantsNotifications } from '../services/preference';

export function NotificationSetting() {
  const { t } = useTranslation('notifications');
  const role = useSettings(({ account }) => account?.role ?? 'parent');
  const { data: isOn } = useLocalQuery(['wantsNotifications'], wantsNotifications);
  const { permission, register } = usePermission();
  const update = useLocalWrite(updateProfile);

  function change(notificationsEnabled: boolean) {
    update.mutate({ notificationsEnabled });
    if (notificationsEnabled && permission === 'askable') register();
  }

  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconDisc name="notifications-outline" />
        <View className="flex-1">
          <Text medium>{t('title')}</Text>
          <Text variant="small" color="muted">
            {t(`purpose.${role}`)}
          </Text>
        </View>
        {isOn !== undefined && <Toggle label={t('title')} value={isOn} onChange={change} />}
      </View>
      {isOn && permission && permission !== 'granted' && (
        <Notice
          tone={permission === 'unsupported' ? 'neutral' : 'warning'}
          icon="notifications-off-outline"
          text={t(permission === 'unsupported' ? 'unsupported' : 'notAllowed')}
        >
          {permission === 'askable' && <Button compact tone="white" label={t('allow')} onPress={register} />}
          {permission === 'blocked' && (
            <Button compact tone="white" label={t('openSettings')} onPress={() => Linking.openSettings()} />
          )}
        </Notice>
      )}
    </View>
  );
}
