import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconDisc } from '@/components/Icon';
import { Loaded } from '@/components/Loaded';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useLocalQuery, useLocalStore } from '@/lib/localData';
import { useSettings } from '@/lib/settings';
import { markSessionRead } from '@/sync/writes';
import { readThread } from '../services/thread';
import { CommentBubble } from './CommentBubble';

/** Showing it marks the session as read. Each comment is marked once it has been in view. */
export function CommentThread({ sessionId }: { sessionId: string }) {
  const { t } = useTranslation('comments');
  const role = useSettings(({ account }) => account?.role ?? 'parent');
  const store = useLocalStore();
  // Not kept between visits, or what was new last time would be shown as new again.
  const thread = useLocalQuery(['thread', sessionId], (db) => readThread(db, sessionId), { gcTime: 0 });
  // A failure only leaves the badge in place, so it is not reported.
  const { mutate: markRead } = useMutation({
    mutationFn: (commentIds: string[]) => markSessionRead(store, sessionId),
  });

  const isSessionUnread = thread.data?.isSessionUnread;
  useEffect(() => {
    if (isSessionUnread) markRead([]);
  }, [isSessionUnread, sessionId, markRead]);

  return (
    <Section title={t('title')}>
      <Loaded query={thread}>
        {({ comments }) =>
          comments.length === 0 ? (
            <View className="flex-row items-center gap-3">
              <IconDisc name="chatbubbles-outline" />
              <Text color="muted" className="flex-1">
                {t(`empty.${role}`)}
              </Text>
            </View>
          ) : (
            comments.map((comment) => (
              <CommentBubble key={comment.id} comment={comment} onSeen={() => markRead([comment.id])} />
            ))
          )
        }
      </Loaded>
    </Section>
  );
}
