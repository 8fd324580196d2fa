import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { confirmRemoval } from '@/components/Dialog';
import { IconButton } from '@/components/IconButton';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { useLocalWrite } from '@/components/useLocalWrite';
import { SyncState } from '@/features/connection/components/SyncState';
import { useFormat } from '@/lib/i18n/format';
import { isolated } from '@/lib/i18n/language';
import { deleteComment } from '@/sync/writes';
import { useWhenSeen } from '../hooks/useWhenSeen';
import type { ThreadComment } from '../services/thread';

export function CommentBubble({ comment, onSeen }: { comment: ThreadComment; onSeen: () => void }) {
  const { t } = useTranslation('comments');
  const format = useFormat();
  const view = useWhenSeen(comment.unread, onSeen);
  // Stays marked for this visit, after it has been stored as read.
  const [isNew] = useState(comment.unread);
  const remove = useLocalWrite(deleteComment);
  const role = t(`role.${comment.authorRole}`);

  async function askToRemove() {
    if (await confirmRemoval({ title: t('remove.title'), hint: t('remove.hint'), action: t('delete') }))
      remove.mutate(comment.id);
  }

  return (
    <View
      ref={view}
      testID="comment"
      className={`gap-1.5 rounded-control border px-4 py-3 ${
        comment.isOwn ? 'ms-6 border-tint bg-tint' : 'me-6 border-hairline bg-surface'
      }`}
    >
      <View className="flex-row items-center gap-2">
        <View accessible className="flex-1">
          <Text medium color="brand" numberOfLines={2}>
            {isolated(comment.authorName ?? role)}
          </Text>
          <Text variant="small" color="slate">
            {role} · {format.dayAndTime(comment.createdAt)}
          </Text>
        </View>
        {isNew && <Pill testID="new-comment" tone="alert" text={t('new')} />}
        {comment.isOwn && (
          <View className="-me-2">
            <IconButton icon="trash-outline" label={t('remove.label')} onPress={askToRemove} />
          </View>
        )}
      </View>
      <Text selectable>{comment.body}</Text>
      {comment.state !== 'synced' && (
        <SyncState recordId={comment.id} state={comment.state} failure={comment.failure} />
      )}
    </View>
  );
}
