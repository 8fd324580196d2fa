import { selectionAsync } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { confirmRemoval } from '@/components/Dialog';
import { IconButton } from '@/components/IconButton';
import type { Tone } from '@/lib/theme/tokens';
import { noteLostByUndo, undo, useAssessment } from '../store/assessment';

export function UndoButton({ tone }: { tone?: Tone }) {
  const { t } = useTranslation('assessment');
  const canUndo = useAssessment(({ undoStep }) => undoStep !== null);
  const label = t('tools.undo');

  async function press() {
    const note = noteLostByUndo();
    if (note && !(await confirmRemoval({ title: t('mark.undoNote'), hint: note, action: label }))) return;
    undo();
    void selectionAsync();
  }

  return (
    <IconButton icon="arrow-undo-outline" tone={tone} label={label} disabled={!canUndo} onPress={press} />
  );
}
