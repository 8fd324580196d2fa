import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import { useLocalQuery, useLocalStore } from '@/lib/localData';
import { useSettings } from '@/lib/settings';
import { markSessionRead } from '@/sync/writes';
import { listComments } from '../services/thread';
import { CommentBubble } from './CommentBubble';

/** Belongs in a scrolling view. Each comment is marked as read once it has been in view. */
export function CommentThread({ sessionId }: { sessionId: string }) {
  const { t } = useTranslation('comments');
  const role = useSettings(({ account }) => account?.role ?? 'parent');
  const store = useLocalStore();
  // Not kept between visits, or what was new last time would be shown as new again.
  const thread = useLocalQuery(['thread', sessionId], (db) => listComments(db, sessionId), { gcTime: 0 });
  // A failure only leaves the badge in place, so it is not reported.
  const { mutate: markRead } = useMutation({
    mutationFn: (commentId: string) => markSessionRead(store, sessionId, [commentId]),
  });

  return (
    <Loaded query={thread}>
      {(comments) =>
        comments.length === 0 ? (
          <EmptyState
            icon="chatbubbles-outline"
            iconSize={72}
            title={t('empty.title')}
            hint={t(`empty.${role}`)}
          />
        ) : (
          <View className="gap-3">
            {comments.map((comment) => (
              <CommentBubble key={comment.id} comment={comment} onSeen={() => markRead(comment.id)} />
            ))}
          </View>
        )
      }
    </Loaded>
  );
}
