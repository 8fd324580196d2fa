import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ask } from '@/components/Dialog';
import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { TopBar } from '@/components/TopBar';
import type { SessionType } from '@/domain/kinds';
import { wholeSurah } from '@/domain/range';
import { OfflineBanner } from '@/features/connection/components/OfflineBanner';
import type { Database } from '@/lib/database/localStore';
import { useLocalQuery } from '@/lib/localData';
import type { ScreenProps } from '@/lib/routes';
import type { AyahRange } from '@/quran/types';
import { findStudent } from '@/sync/applyChange';
import { DraftCard } from '../components/DraftCard';
import { SetupForm } from '../components/SetupForm';
import { useDraftWording } from '../hooks/useDraftWording';
import { readDraft, type Draft, type StoredDraft } from '../services/drafts';
import { NO_HISTORY, readHistory } from '../services/history';
import { newDraft, resumeAssessment } from '../store/assessment';

const TRIAL_PRESET = { range: wholeSurah(93) };

async function readSetup(db: Database, studentId: string | undefined) {
  const student = studentId ? await findStudent(db, studentId) : undefined;
  return {
    student: student ? { id: student.id, name: student.name } : null,
    history: student ? await readHistory(db, student) : NO_HISTORY,
    draft: await readDraft(db, studentId),
  };
}

export function SessionSetupScreen({ navigation, route }: ScreenProps<'SessionSetup'>) {
  const { t } = useTranslation('assessment');
  const wording = useDraftWording();
  const { studentId, ...preset } = route.params;
  // Keyed by this visit, so the form never opens on what an earlier one read.
  const setup = useLocalQuery(['setup', route.key], (db) => readSetup(db, studentId), { gcTime: 0 });

  const header = (
    <>
      <OfflineBanner />
      <TopBar title={t('setup.title')} subtitle={studentId ? setup.data?.student?.name : t('trial')} />
    </>
  );

  if (!setup.data || (studentId && !setup.data.student)) {
    return (
      <Screen header={header} scroll={false}>
        <Loaded query={setup}>
          {() => (
            <EmptyState icon="person-remove-outline" title={t('studentGone')}>
              <Button label={t('back')} onPress={navigation.goBack} />
            </EmptyState>
          )}
        </Loaded>
      </Screen>
    );
  }

  const { student, history, draft } = setup.data;

  function open(assessment: Draft) {
    resumeAssessment(assessment);
    navigation.replace('Assessment', { studentId });
  }

  async function chooseBetween(stored: StoredDraft, fresh: Draft) {
    const readable = stored !== 'unreadable';
    const answer = await ask({
      icon: 'bookmark-outline',
      title: t('draft.replaceTitle'),
      hint: `${readable ? wording.summary(stored) : t('draft.unreadable')}\n${t('draft.replaceHint')}`,
      choices: [
        ...(readable ? [{ value: 'resume', label: t('draft.resume') }] : []),
        { value: 'replace', label: t('draft.replace'), tone: 'danger' },
      ],
    });
    if (answer) open(readable && answer === 'resume' ? stored : fresh);
  }

  function start(type: SessionType, range: AyahRange) {
    const fresh = newDraft({ student, type, range });
    if (draft) void chooseBetween(draft, fresh);
    else open(fresh);
  }

  return (
    <SetupForm
      header={header}
      history={history}
      preset={student ? preset : { ...TRIAL_PRESET, ...preset }}
      onStart={start}
    >
      {draft && <DraftCard draft={draft} onResume={open} />}
    </SetupForm>
  );
}
