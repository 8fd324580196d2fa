import { shallow } from 'zustand/shallow';
import type { LocalStore } from '@/lib/database/localStore';
import { oneAtATime } from '@/sync/oneAtATime';
import { writeDraft } from '../services/drafts';
import { useAssessment } from './assessment';

const EVERY_MS = 10_000;
/** A new place waits for the scrolling to rest, and a new assessment for its text to be painted. */
const REST_MS = 500;

const { getState, setState, subscribe } = useAssessment;

/** Writes the running assessment's draft after every change and every ten seconds, until stopped. */
export function keepDraft(store: LocalStore) {
  let soon: ReturnType<typeof setTimeout> | undefined;

  const { run: write } = oneAtATime(async () => {
    // The store works in order, so a write that gets past this lands before Save or Discard.
    if (getState().stage !== 'running') return;
    const failed = await store
      .write((db) => writeDraft(db, getState().draft))
      .then(
        () => false,
        () => true,
      );
    if (failed !== getState().draftFailed) setState({ draftFailed: failed });
  });

  const regular = setInterval(write, EVERY_MS);
  let atRest = setTimeout(write, REST_MS);

  const unsubscribe = subscribe(({ draft, stage }, before) => {
    const failedToEnd = before.stage === 'ending' && stage === 'running';
    if (failedToEnd) void write();
    if (draft === before.draft) return;
    clearTimeout(atRest);
    if (shallow({ ...draft, place: null }, { ...before.draft, place: null })) {
      atRest = setTimeout(write, REST_MS);
    } else {
      // A task of its own, so that React draws the change first.
      clearTimeout(soon);
      soon = setTimeout(write);
    }
  });

  return {
    write,
    stop() {
      unsubscribe();
      clearInterval(regular);
      clearTimeout(atRest);
      clearTimeout(soon);
    },
  };
}
