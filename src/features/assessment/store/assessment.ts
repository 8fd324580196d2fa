import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { countByType, type ErrorType, type Mark } from '@/domain/marks';
import { countWords, rangeContains, wholeSurah } from '@/domain/range';
import { scoreOf } from '@/domain/score';
import { cleanText } from '@/domain/typedText';
import type { AyahRange, WordRef } from '@/quran/types';
import type { Draft } from '../services/drafts';

/** The marks and range before a change, and the step before that. */
interface UndoStep extends Pick<Draft, 'range' | 'marks'> {
  earlier: UndoStep | null;
}

interface AssessmentState {
  draft: Draft;
  /** It is ending while the write that saves, keeps or discards it is under way. */
  stage: 'running' | 'ending' | 'ended';
  /** The word whose sheet is open. */
  selected: WordRef | null;
  undoStep: UndoStep | null;
  draftFailed: boolean;
}

const UNTOUCHED = { marks: [], typedNote: null, sessionNote: '', feedback: '', place: null };

export const useAssessment = create<AssessmentState>(() => ({
  draft: { id: '', student: null, type: 'memorization', range: wholeSurah(1), ...UNTOUCHED },
  stage: 'ended',
  selected: null,
  undoStep: null,
  draftFailed: false,
}));

const { getState, setState } = useAssessment;

export const useDraft = <T>(select: (draft: Draft) => T) => useAssessment(({ draft }) => select(draft));

export const scoreOfDraft = ({ marks, range }: Draft) => scoreOf(countByType(marks), countWords(range));

export const isSameWord = (a: WordRef, b: WordRef) =>
  a.wordIndex === b.wordIndex && a.ayah === b.ayah && a.surah === b.surah;

export const markOn = (marks: Mark[], word: WordRef) => marks.find((mark) => isSameWord(mark, word));

export function resumeAssessment(draft: Draft): void {
  const selected = draft.typedNote?.word ?? null;
  setState({ draft, stage: 'running', selected, undoStep: null, draftFailed: false });
}

export const newDraft = (setup: Pick<Draft, 'student' | 'type' | 'range'>): Draft => ({
  id: randomUUID(),
  ...setup,
  ...UNTOUCHED,
});

export function editDraft(change: Partial<Pick<Draft, 'typedNote' | 'sessionNote' | 'feedback' | 'place'>>) {
  setState(({ draft }) => ({ draft: { ...draft, ...change } }));
}

export function selectWord({ surah, ayah, wordIndex }: WordRef): void {
  setState({ selected: { surah, ayah, wordIndex } });
}

export function deselectWord(): void {
  setState(({ draft }) => ({
    selected: null,
    draft: draft.typedNote ? { ...draft, typedNote: null } : draft,
  }));
}

function apply({ range, marks }: Pick<Draft, 'range' | 'marks'>, undoStep: UndoStep | null) {
  const { draft } = getState();
  const place = draft.place && rangeContains(range, draft.place) ? draft.place : null;
  setState({ draft: { ...draft, range, marks, place, typedNote: null }, selected: null, undoStep });
}

function changeUndoably(change: Partial<Pick<Draft, 'range' | 'marks'>>) {
  const { draft, undoStep } = getState();
  apply({ ...draft, ...change }, { range: draft.range, marks: draft.marks, earlier: undoStep });
}

const marksWithout = (word: WordRef) => getState().draft.marks.filter((mark) => !isSameWord(mark, word));

/** A word has one mark: marking it again replaces the type, and keeps the note unless another was typed. */
export function markWord(word: WordRef, type: ErrorType): void {
  const { marks, typedNote } = getState().draft;
  const before = markOn(marks, word);
  const note = typedNote ? cleanText(typedNote.text) || null : (before?.note ?? null);
  if (before?.type === type && before.note === note) deselectWord();
  else changeUndoably({ marks: [...marksWithout(word), { ...word, type, note }] });
}

export const removeMark = (word: WordRef) => changeUndoably({ marks: marksWithout(word) });

/** Marks outside the new range go with the change, and come back if it is undone. */
export const changeRange = (range: AyahRange) =>
  changeUndoably({ range, marks: getState().draft.marks.filter((mark) => rangeContains(range, mark)) });

/** The note that the last change wrote, which undoing it would take away. */
export function noteLostByUndo(): string | null {
  const { draft, undoStep } = getState();
  if (!undoStep) return null;
  return (
    draft.marks.find((mark) => mark.note && mark.note !== markOn(undoStep.marks, mark)?.note)?.note ?? null
  );
}

export function undo(): void {
  const { undoStep } = getState();
  if (undoStep) apply(undoStep, undoStep.earlier);
}
