import { countAyahs, countWords } from '@/domain/range';
import { cleanText } from '@/domain/typedText';
import type { LocalStore } from '@/lib/database/localStore';
import { saveSession } from '@/sync/writes';
import { deleteDraft, writeDraft, type Draft } from '../services/drafts';
import { useAssessment } from './assessment';

const { getState, setState } = useAssessment;

/** Resolves to false when the assessment is already ending. If `write` fails, it goes on running. */
async function end(write: (draft: Draft) => Promise<unknown>): Promise<boolean> {
  const { draft, stage } = getState();
  if (stage !== 'running') return false;
  setState({ stage: 'ending' });
  try {
    await write(draft);
    setState({ stage: 'ended' });
    return true;
  } catch (error) {
    setState({ stage: 'running' });
    throw error;
  }
}

export const setAssessmentAside = (store: LocalStore) =>
  end((draft) => store.write((db) => writeDraft(db, draft)));

export const discardAssessment = (store: LocalStore) =>
  end(({ student }) => store.write((db) => deleteDraft(db, student?.id)));

/** A trial enters no history, so finishing it only removes its draft. */
export function saveAssessment(store: LocalStore): Promise<boolean> {
  const { student } = getState().draft;
  if (!student) return discardAssessment(store);
  return end(({ id, type, range, marks, feedback, sessionNote }) =>
    saveSession(store, {
      id,
      studentId: student.id,
      studentName: student.name,
      type,
      range,
      ayahCount: countAyahs(range),
      wordCount: countWords(range),
      marks,
      feedback: cleanText(feedback) || null,
      sessionNote: cleanText(sessionNote) || null,
    }),
  );
}
