import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { CommentThread } from '@/features/comments/components/CommentThread';
import type { SessionRecord } from '../services/session';

interface Props {
  session: SessionRecord;
  canEdit: boolean;
  onEditFeedback: () => void;
  onDelete: () => void;
}

export function Summary({ session, canEdit, onEditFeedback, onDelete }: Props) {
  const { t } = useTranslation('sessions');
  return (
    <ScrollView contentContainerClassName="gap-6 px-gutter pb-6">
      <Text>{session.feedback}</Text>
      {canEdit && <Button tone="brand" label={t('feedback.edit')} onPress={onEditFeedback} />}
      <Text>{session.sessionNote}</Text>
      {canEdit && <Button tone="danger" label={t('remove.action')} onPress={onDelete} />}
      <CommentThread sessionId={session.id} />
    </ScrollView>
  );
}
