import { useTranslation } from 'react-i18next';
import { confirmRemoval } from '@/components/Dialog';
import { useFormat } from '@/lib/i18n/format';
import type { Draft } from '../services/drafts';

export function useDraftWording() {
  const { t } = useTranslation('assessment');
  const format = useFormat();
  const passage = ({ type, range }: Pick<Draft, 'type' | 'range'>) =>
    `${t(`sessionType.${type}`)} · ${format.range(range)}`;
  return {
    passage,
    summary: (draft: Draft) => `${passage(draft)} · ${t('mistakes', { count: draft.marks.length })}`,
    confirmDiscard: () =>
      confirmRemoval({
        title: t('result.discardTitle'),
        hint: t('result.discardHint'),
        action: t('result.discard'),
      }),
  };
}
