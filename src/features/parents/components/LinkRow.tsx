import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { IconDisc } from '@/components/Icon';
import { Text } from '@/components/Text';
import { SyncState } from '@/features/connection/components/SyncState';
import { isolated } from '@/lib/i18n/language';
import type { Link } from '../services/links';
import { RevokeButton } from './RevokeButton';

const CAPTIONS = { active: 'follows', pending: 'invite.expired', revoked: 'revokeParent.queued' } as const;

/** A linked parent, an expired code, or either kind of link on its way to being revoked. */
export function LinkRow({ link }: { link: Link }) {
  const { t } = useTranslation('parents');
  const name = link.parentId ? (link.parentName ?? t('role.parent')) : (link.code ?? t('invite.code'));
  return (
    <Card testID="parent-link" className="gap-2">
      <View className="flex-row items-center gap-3">
        {link.parentId ? <Avatar name={name} /> : <IconDisc name="key-outline" tone="neutral" />}
        <View accessible className="flex-1">
          <Text variant="strong">{isolated(name)}</Text>
          <Text variant="small" color="muted">
            {t(CAPTIONS[link.status])}
          </Text>
        </View>
        {link.status !== 'revoked' && (
          <View className="-me-2">
            <RevokeButton link={link} />
          </View>
        )}
      </View>
      {link.state !== 'synced' && <SyncState recordId={link.id} state={link.state} failure={link.failure} />}
    </Card>
  );
}
