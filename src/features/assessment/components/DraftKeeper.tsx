import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, View } from 'react-native';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useLocalStore } from '@/lib/localData';
import { useAssessment } from '../store/assessment';
import { keepDraft } from '../store/draftKeeper';

/** Keeps the draft written for as long as it is mounted, and says so when it cannot. */
export function DraftKeeper() {
  const { t } = useTranslation('assessment');
  const store = useLocalStore();
  const failed = useAssessment(({ draftFailed }) => draftFailed);
  const writeNow = useRef<() => void>(null);

  useEffect(() => {
    const { write, stop } = keepDraft(store);
    writeNow.current = write;
    // Timers stop in the background, which is where apps get killed.
    const subscription = AppState.addEventListener('change', write);
    return () => {
      subscription.remove();
      stop();
    };
  }, [store]);

  if (!failed) return null;
  return (
    <View className="p-2">
      <Notice testID="draft-failed" tone="danger" text={t('draft.failed')}>
        <Button compact tone="white" label={t('retry')} onPress={() => writeNow.current?.()} />
      </Notice>
    </View>
  );
}
