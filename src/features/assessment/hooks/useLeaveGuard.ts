import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ask } from '@/components/Dialog';
import { useLocalWrite } from '@/components/useLocalWrite';
import { useAssessment } from '../store/assessment';
import { discardAssessment, setAssessmentAside } from '../store/endings';

/** However the screen is left, a running assessment is first kept as a draft or discarded. */
export function useLeaveGuard(): void {
  const { t } = useTranslation('assessment');
  const navigation = useNavigation();
  const leave = useLocalWrite((store, keep: boolean) =>
    keep ? setAssessmentAside(store) : discardAssessment(store),
  );

  usePreventRemove(true, async ({ data }) => {
    const { stage } = useAssessment.getState();
    if (stage === 'ended') navigation.dispatch(data.action);
    if (stage !== 'running') return;
    const answer = await ask({
      icon: 'bookmark-outline',
      title: t('leave.title'),
      hint: t('leave.hint'),
      choices: [
        { value: 'keep', label: t('leave.keep') },
        { value: 'discard', label: t('result.discard'), tone: 'danger' },
      ],
      cancelLabel: t('leave.stay'),
    });
    if (answer) leave.mutate(answer === 'keep', { onSuccess: () => navigation.dispatch(data.action) });
  });
}
