import { useRef, type ComponentRef } from 'react';
import { ScrollView } from 'react-native';
import { CommentThread } from '@/features/comments/components/CommentThread';

/** Keeps the newest comment in view as the thread grows and as the keyboard opens. */
export function Conversation({ sessionId }: { sessionId: string }) {
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const showNewest = () => scroller.current?.scrollToEnd({ animated: false });
  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      onLayout={showNewest}
      onContentSizeChange={showNewest}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow p-gutter"
    >
      <CommentThread sessionId={sessionId} />
    </ScrollView>
  );
}
