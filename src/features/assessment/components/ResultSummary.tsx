import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '@/components/Notice';
import { Section } from '@/components/Section';
import { movesPosition } from '@/domain/position';
import { countAyahs } from '@/domain/range';
import { useFormat } from '@/lib/i18n/format';
import { useLocalQuery } from '@/lib/localData';
import { compareAyahs } from '@/quran/ayahs';
import { findStudent } from '@/sync/applyChange';
import type { Draft } from '../services/drafts';
import { scoreOfDraft } from '../store/assessment';
import { DraftTextField } from './DraftTextField';
import { ErrorTiles } from './ErrorTiles';
import { ResultHero } from './ResultHero';

export function ResultSummary({ finished }: { finished: Draft }) {
  const { t } = useTranslation('assessment');
  const format = useFormat();
  const { id, student, type, range, marks } = finished;
  const score = scoreOfDraft(finished);
  const { data: position } = useLocalQuery(
    ['positionBefore', id],
    async (db) => (student && (await findStudent(db, student.id))?.position) ?? null,
    { enabled: !!student, gcTime: 0 },
  );

  function outcome() {
    if (!student || position === null || type === 'review')
      return { label: t('result.ayahCount'), value: String(countAyahs(range)) };
    if (!movesPosition(type, score))
      return { label: t('result.staysAt'), value: position ? format.position(position) : '' };
    const goesBack = position?.surah === range.end.surah && compareAyahs(range.end, position) < 0;
    return {
      label: t(goesBack ? 'result.movesBackTo' : 'result.movesTo'),
      value: format.position(range.end),
    };
  }

  return (
    <>
      {position === null && <Notice text={t('result.studentGone')} />}
      <View className="gap-4">
        <ResultHero range={range} score={score} fact={{ ...outcome(), testID: 'outcome' }} />
        <ErrorTiles marks={marks} />
      </View>
      <Section label={t('result.forParents')} title={t('feedback.title')}>
        <DraftTextField name="feedback" />
      </Section>
      {finished.sessionNote !== '' && (
        <Section title={t('sessionNote.title')}>
          <DraftTextField name="sessionNote" />
        </Section>
      )}
    </>
  );
}
