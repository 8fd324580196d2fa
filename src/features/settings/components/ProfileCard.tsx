import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Failure } from '@/components/Failure';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { profile } from '@/lib/database/schema';
import { leftToRight } from '@/lib/i18n/language';
import { useLocalQuery } from '@/lib/localData';
import { useSettings } from '@/lib/settings';
import { NameEditor } from './NameEditor';

export function ProfileCard() {
  const { t } = useTranslation('settings');
  const email = useSettings(({ account }) => account?.email);
  const query = useLocalQuery(['settingsProfile'], (db) => db.select().from(profile));
  const [isEditing, setEditing] = useState(false);
  const own = query.data?.[0];

  if (own && isEditing) return <NameEditor name={own.displayName} onDone={() => setEditing(false)} />;
  if (query.isError) return <Failure kind="readFailed" onRetry={query.refetch} />;
  return (
    <View className="min-h-28 flex-row items-center gap-3 overflow-hidden rounded-card bg-brand p-4">
      <View className="absolute -end-10 -top-10 h-40 w-40 rounded-full bg-white/5" />
      {own && (
        <>
          <Avatar name={own.displayName} />
          <View accessible className="flex-1">
            <Text variant="label" color="onBrand">
              {t(`role.${own.role}`)}
            </Text>
            <Text variant="heading" color="white">
              {own.displayName}
            </Text>
            {!!email && (
              <Text variant="small" color="onBrand" numberOfLines={1}>
                {leftToRight(email)}
              </Text>
            )}
          </View>
          <IconButton
            icon="create-outline"
            tone="solid"
            label={t('editName')}
            onPress={() => setEditing(true)}
          />
        </>
      )}
    </View>
  );
}
