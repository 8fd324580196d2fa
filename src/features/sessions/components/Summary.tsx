import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import type { Mark } from '@/domain/marks';
import { MarkList } from '@/features/assessment/components/MarkList';
import { ResultHero } from '@/features/assessment/components/ResultHero';
import { SyncState } from '@/features/connection/components/SyncState';
import type { SessionRecord } from '../services/session';
import { TeacherText } from './TeacherText';

interface Props {
  session: SessionRecord;
  canEdit: boolean;
  onMarkPress: (mark: Mark) => void;
  onEditFeedback: () => void;
  onDelete: () => void;
}

export function Summary({ session, canEdit, onMarkPress, onEditFeedback, onDelete }: Props) {
  const { t } = useTranslation('sessions');
  const { feedback, marks, sessionNote, state } = session;

  const header = (
    <View className="gap-4">
      {state !== 'synced' && <SyncState recordId={session.id} state={state} failure={session.failure} />}
      <ResultHero
        range={session.range}
        score={session.score}
        fact={{ label: t('ayahCount'), value: String(session.ayahCount) }}
      />
      {feedback !== null && (
        <TeacherText label={t('feedback.title')} text={feedback} tone="brand">
          {canEdit && (
            <IconButton
              icon="create-outline"
              tone="white"
              label={t('feedback.edit')}
              onPress={onEditFeedback}
            />
          )}
        </TeacherText>
      )}
      {feedback === null && canEdit && (
        <Button icon="create-outline" tone="brand" label={t('feedback.add')} onPress={onEditFeedback} />
      )}
      {marks.length === 0 && <Notice tone="success" icon="checkmark-circle-outline" text={t('marks.none')} />}
    </View>
  );

  const footer = (
    <>
      {sessionNote !== null && <TeacherText label={t('note')} text={sessionNote} tone="neutral" />}
      {canEdit && <Button icon="trash-outline" tone="danger" label={t('remove.action')} onPress={onDelete} />}
    </>
  );

  return <MarkList marks={marks} onPress={onMarkPress} header={header} footer={footer} />;
}
