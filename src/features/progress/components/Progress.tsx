import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import { Section } from '@/components/Section';
import { rankSurahs } from '@/domain/statistics';
import { useLocalQuery } from '@/lib/localData';
import { useToday } from '@/lib/useToday';
import { useScores } from '../hooks/useScores';
import { readRecentErrors, readSurahRecords } from '../services/errors';
import { ErrorBars } from './ErrorBars';
import { ScoreCard } from './ScoreCard';
import { SurahRanking } from './SurahRanking';

export function Progress({ studentId }: { studentId: string }) {
  const { t } = useTranslation('progress');
  const { query, view, setView } = useScores(studentId);
  return (
    <Loaded query={query}>
      {(scores) =>
        scores.total === 0 && scores.filter === 'both' ? (
          <EmptyState icon="analytics-outline" title={t('empty.title')} hint={t('empty.hint')} />
        ) : (
          <View className="gap-6">
            <ScoreCard studentId={studentId} scores={scores} filter={view.filter} onView={setView} />
            <Mistakes studentId={studentId} />
          </View>
        )
      }
    </Loaded>
  );
}

function Mistakes({ studentId }: { studentId: string }) {
  const { t } = useTranslation('progress');
  const today = useToday();
  const query = useLocalQuery(['mistakes', studentId, today], async (db) => ({
    recent: await readRecentErrors(db, studentId, today),
    ...rankSurahs(await readSurahRecords(db, studentId)),
  }));
  return (
    <Loaded query={query}>
      {({ recent, weakest, strongest }) => (
        <>
          <Section label={t('errors.label')} title={t('errors.title')}>
            <ErrorBars counts={recent} />
          </Section>
          <SurahRanking kind="weakest" studentId={studentId} records={weakest} />
          <SurahRanking kind="strongest" studentId={studentId} records={strongest} />
        </>
      )}
    </Loaded>
  );
}
