import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { ScorePill } from '@/components/Score';
import { Text } from '@/components/Text';
import type { Change } from '@/lib/database/changes';
import { rangeOf } from '@/lib/database/sessionRange';
import { useFormat } from '@/lib/i18n/format';
import { isolated } from '@/lib/i18n/language';
import type { FailedWork } from '@/sync/unsentWork';
import { Refusal } from './Refusal';

/** What the user wrote, so that it can be copied before the change is discarded. */
function writtenIn(change: Change): string | null | undefined {
  switch (change.kind) {
    case 'saveSession':
      return [change.session.feedback, change.session.sessionNote, ...change.marks.map(({ note }) => note)]
        .filter(Boolean)
        .join('\n');
    case 'editFeedback':
      return change.edit.values.feedback;
    case 'editStudent':
      return change.edit.values.notes;
    case 'addComment':
      return change.comment.body;
    default:
      return null;
  }
}

export function FailedCard({
  work: { recordId, reason, studentName, queuedAt, change },
}: {
  work: FailedWork;
}) {
  const { t } = useTranslation('sync');
  const format = useFormat();
  const what = t(`change.${change.kind}`, { defaultValue: t('change.other') });
  const written = writtenIn(change);
  return (
    <Card testID="failed-work" className="gap-3">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="strong">{studentName ? `${what} · ${isolated(studentName)}` : what}</Text>
          {change.kind === 'saveSession' && (
            <Text variant="small" color="muted">
              {`${format.range(rangeOf(change.session))} · ${t('mistakes', { count: change.marks.length })}`}
            </Text>
          )}
          <Text variant="small" color="muted">
            {format.dayAndTime(queuedAt)}
          </Text>
        </View>
        {change.kind === 'saveSession' && <ScorePill score={change.session.score} />}
      </View>
      {!!written && <Text selectable>{written}</Text>}
      <Refusal recordId={recordId} reason={reason} />
    </Card>
  );
}
