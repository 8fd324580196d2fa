import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScoreBadge } from '@/components/Score';
import { TopBar } from '@/components/TopBar';
import { TajweedLegend } from '@/features/mushaf/components/TajweedLegend';
import { useDraftWording } from '../hooks/useDraftWording';
import { scoreOfDraft, useDraft } from '../store/assessment';

const LiveScore = () => <ScoreBadge testID="live-score" score={useDraft(scoreOfDraft)} />;

// It has no offline banner: one that came and went would move the words under the teacher's finger.
export const AssessmentHeader = memo(function AssessmentHeader() {
  const { t } = useTranslation('assessment');
  const wording = useDraftWording();
  const name = useDraft(({ student }) => student?.name);
  const type = useDraft((draft) => draft.type);
  const range = useDraft((draft) => draft.range);
  return (
    <>
      <TopBar
        leave="close"
        title={name ?? t('trial')}
        subtitle={wording.passage({ type, range })}
        trailing={<LiveScore />}
      />
      <TajweedLegend />
    </>
  );
});
