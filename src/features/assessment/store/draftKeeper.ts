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
    const failed = await store
      .write(async (db) => {
        // Read when the write's turn comes, so one that waited behind Save or Discard brings nothing back.
        const { draft, stage } = getState();
        if (stage === 'running') await writeDraft(db, draft);
      })
      .then(
        () => false,
        () => true,
      );
    if (failed !== getState().draftFailed) setState({ draftFailed: failed });
  });

  const regular = setInterval(write, EVERY_MS);
  let atRest = setTimeout(write, REST_MS);

  const unsubscribe = subscribe(({ draft }, before) => {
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
