import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData } from '@tanstack/react-query';
import { useKeepAwake } from 'expo-keep-awake';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsAsking } from '@/components/Dialog';
import { Screen } from '@/components/Screen';
import { Mushaf, type MushafHandle } from '@/features/mushaf/components/Mushaf';
import { TextSizePicker } from '@/features/mushaf/components/TextSizePicker';
import { useLocalQuery } from '@/lib/localData';
import type { ScreenProps } from '@/lib/routes';
import { useSettings } from '@/lib/settings';
import type { WordRef } from '@/quran/types';
import { AssessmentHeader } from '../components/AssessmentHeader';
import { DraftKeeper } from '../components/DraftKeeper';
import { DraftTextField } from '../components/DraftTextField';
import { MarkSheet } from '../components/MarkSheet';
import { SurahDrawer } from '../components/SurahDrawer';
import { Toolbar, type Panel } from '../components/Toolbar';
import { ToolSheet } from '../components/ToolSheet';
import { useLeaveGuard } from '../hooks/useLeaveGuard';
import { useRangeChanges } from '../hooks/useRangeChanges';
import { readEarlierMistakes } from '../services/earlierMistakes';
import { editDraft, isSameWord, selectWord, useAssessment, useDraft } from '../store/assessment';

function KeepAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

const rememberPlace = (place: WordRef) => editDraft({ place });

export function AssessmentScreen({ navigation, route }: ScreenProps<'Assessment'>) {
  const { t } = useTranslation('assessment');
  const { studentId } = route.params;
  const focused = useIsFocused();
  const asking = useIsAsking();
  const range = useDraft((draft) => draft.range);
  const marks = useDraft((draft) => draft.marks);
  const selected = useAssessment((state) => state.selected);
  const speed = useSettings((settings) => settings.scrollSpeed);
  const [initialWord] = useState(() => useAssessment.getState().draft.place);
  const [panel, setPanel] = useState<Panel | null>(null);
  const [scrolling, setScrolling] = useState(false);
  const [sheetHeight, setSheetHeight] = useState(0);
  const mushaf = useRef<MushafHandle>(null);
  const { offerEndAt, reachSurah } = useRangeChanges();
  useLeaveGuard();

  const { data: earlierMistakes } = useLocalQuery(
    ['earlierMistakes', route.key, range],
    (db) => readEarlierMistakes(db, studentId ?? '', range),
    // Static, or every write of the draft would read them again.
    { enabled: !!studentId, staleTime: 'static', gcTime: 0, placeholderData: keepPreviousData },
  );

  const finish = useCallback(() => navigation.navigate('Result', { studentId }), [navigation, studentId]);
  const closePanel = () => setPanel(null);

  // The jump waits for a render, since the passage may just have been extended to that surah.
  const [jump, setJump] = useState<{ surah: number }>();
  useEffect(() => jump && mushaf.current?.scrollToSurah(jump.surah), [jump]);

  async function goToSurah(surah: number) {
    const reached = await reachSurah(surah);
    if (reached) setJump({ surah });
    return reached;
  }

  const panels = {
    surahs: <SurahDrawer onPick={goToSurah} onClosed={closePanel} />,
    textSize: (
      <ToolSheet title={t('tools.textSize')} onClose={closePanel}>
        <TextSizePicker />
      </ToolSheet>
    ),
    sessionNote: (
      <ToolSheet title={t('sessionNote.title')} onClose={closePanel}>
        <DraftTextField name="sessionNote" />
      </ToolSheet>
    ),
  };

  const overlay = selected ? (
    <MarkSheet
      word={selected}
      missedBefore={!!earlierMistakes?.some((word) => isSameWord(word, selected))}
      onHeight={setSheetHeight}
    />
  ) : (
    panel && panels[panel]
  );

  return (
    <Screen testID="assessment" scroll={false} header={<AssessmentHeader />} overlay={focused && overlay}>
      <Mushaf
        ref={mushaf}
        range={range}
        marks={marks}
        earlierMistakes={earlierMistakes}
        selectedWord={focused ? selected : null}
        coveredHeight={selected ? sheetHeight : 0}
        initialWord={initialWord}
        onPlaceChange={rememberPlace}
        onWordPress={selectWord}
        onWordLongPress={selectWord}
        onAyahNumberPress={offerEndAt}
        autoScrollSpeed={scrolling && focused && !overlay && !asking ? speed : null}
        onAutoScrollEnd={() => setScrolling(false)}
      />
      <DraftKeeper />
      <Toolbar scrolling={scrolling} onScrollingChange={setScrolling} onOpen={setPanel} onFinish={finish} />
      {focused && <KeepAwake />}
    </Screen>
  );
}
