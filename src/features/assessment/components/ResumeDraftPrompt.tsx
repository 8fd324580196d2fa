import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { ask } from '@/components/Dialog';
import { useLocalWrite } from '@/components/useLocalWrite';
import type { LocalStore } from '@/lib/database/localStore';
import { isolated } from '@/lib/i18n/language';
import { useLocalStore } from '@/lib/localData';
import { useDraftWording } from '../hooks/useDraftWording';
import { useResumeDraft } from '../hooks/useResumeDraft';
import { deleteDraft, readDraftsToOffer, type Draft } from '../services/drafts';

const alreadyOffered = new WeakSet<LocalStore>();

/** Draws nothing. Once for each launch or sign-in, it offers to resume an unfinished assessment. */
export function ResumeDraftPrompt() {
  const { t } = useTranslation('assessment');
  const store = useLocalStore();
  const wording = useDraftWording();
  const resume = useResumeDraft();
  const discard = useLocalWrite((local, { student }: Draft) =>
    local.write((db) => deleteDraft(db, student?.id)),
  );

  const offer = useEffectEvent(async (drafts: Draft[]) => {
    for (const draft of drafts) {
      const answer = await ask({
        icon: 'bookmark-outline',
        title: t('draft.question'),
        hint: `${isolated(draft.student?.name ?? t('trial'))}\n${wording.summary(draft)}`,
        choices: [
          { value: 'resume', label: t('draft.resume') },
          { value: 'discard', label: t('result.discard'), tone: 'danger' },
        ],
        cancelLabel: t('draft.later'),
      });
      if (answer === 'resume') return resume(draft.student?.id);
      if (answer === 'discard' && (await wording.confirmDiscard())) discard.mutate(draft);
    }
  });

  useEffect(() => {
    if (alreadyOffered.has(store)) return;
    alreadyOffered.add(store);
    store.read(readDraftsToOffer).then(
      (drafts) => offer(drafts),
      () => alreadyOffered.delete(store),
    );
  }, [store]);

  return null;
}
