import { useMutation } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { showToast } from '@/components/Toast';
import { TopBar } from '@/components/TopBar';
import { useLocalWrite } from '@/components/useLocalWrite';
import { LIMITS } from '@/domain/limits';
import { OfflineBanner } from '@/features/connection/components/OfflineBanner';
import { useLocalStore } from '@/lib/localData';
import type { ScreenProps } from '@/lib/routes';
import { tooLongMessage } from '@/lib/textRules';
import type { WordRef } from '@/quran/types';
import { DRAFT_TEXTS } from '../components/DraftTextField';
import { MarkList } from '../components/MarkList';
import { ResultSummary } from '../components/ResultSummary';
import { useDraftWording } from '../hooks/useDraftWording';
import { selectWord, useAssessment, useDraft } from '../store/assessment';
import { discardAssessment, saveAssessment } from '../store/endings';

export function ResultScreen({ navigation }: ScreenProps<'Result'>) {
  const { t } = useTranslation('assessment');
  const store = useLocalStore();
  const wording = useDraftWording();
  // Only the texts change on this screen, and their fields follow the store themselves.
  const [finished] = useState(() => useAssessment.getState().draft);
  const tooLong = useDraft((draft) => DRAFT_TEXTS.find((name) => tooLongMessage(draft[name], LIMITS[name])));
  const draftFailed = useAssessment((state) => state.draftFailed);

  // Setup gave its place to the assessment, so two steps back is where the teacher began.
  const leave = () => navigation.pop(2);

  const discard = useLocalWrite(async () => (await discardAssessment(store)) && leave());
  const save = useMutation({
    mutationFn: () => saveAssessment(store),
    onSuccess(saved) {
      if (!saved) return;
      if (finished.student) showToast(t('result.saved'));
      leave();
    },
  });

  const showWord = useCallback(
    (word: WordRef) => {
      selectWord(word);
      navigation.goBack();
    },
    [navigation],
  );

  const problem =
    (tooLong && t('result.shorten', { field: t(`${tooLong}.title`) })) ||
    (save.isError && t('result.notSaved')) ||
    (draftFailed && t('draft.failed'));

  return (
    <Screen
      testID="result"
      scroll={false}
      header={
        <>
          <OfflineBanner />
          <TopBar title={t('result.title')} subtitle={finished.student?.name ?? t('trial')} />
        </>
      }
      footer={
        <View className="flex-1 gap-3">
          {!!problem && <Notice testID="result-problem" tone="danger" text={problem} />}
          <View className="flex-row gap-3">
            <Button
              tone="neutral"
              label={t('result.discard')}
              onPress={async () => (await wording.confirmDiscard()) && discard.mutate()}
              className="min-w-24"
            />
            <Button
              label={t(finished.student ? 'save' : 'done')}
              loading={save.isPending}
              disabled={!!tooLong}
              onPress={save.mutate}
              className="flex-1"
            />
          </View>
        </View>
      }
    >
      <MarkList marks={finished.marks} onPress={showWord} header={<ResultSummary finished={finished} />} />
    </Screen>
  );
}
