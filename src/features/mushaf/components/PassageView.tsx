import { useEffect, useImperativeHandle, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { showToast } from '@/components/Toast';
import type { Mark } from '@/domain/marks';
import { isWord, wordFromOrdinal, wordOrdinal } from '@/quran/ayahs';
import type { WordRef } from '@/quran/types';
import { useAutoScroll } from '../hooks/useAutoScroll';
import { usePlace } from '../hooks/usePlace';
import { useReveal } from '../hooks/useReveal';
import { useScroller } from '../hooks/useScroller';
import { useStableCallback } from '../hooks/useStableCallback';
import { useTouches } from '../hooks/useTouches';
import type { Bookmark } from '../layout/bookmark';
import { scrollPace } from '../layout/pace';
import type { Passage } from '../layout/passage';
import { wordStates } from '../layout/wordStates';
import type { Painter } from '../services/painter';
import { Highlights } from './Highlights';
import { Tiles } from './Tiles';
import { TouchLayer } from './TouchLayer';
import type { WordActions } from './TouchRow';

export interface MushafHandle {
  scrollToWord(word: WordRef): void;
  scrollToSurah(surah: number): void;
}

export interface ReadingProps extends WordActions {
  marks: readonly Mark[];
  earlierMistakes?: readonly WordRef[];
  /** Kept in view above `coveredHeight`. */
  selectedWord?: WordRef | null;
  /** How much of the screen's bottom a sheet covers. */
  coveredHeight?: number;
  /** The top line's first word, once scrolling rests. */
  onPlaceChange?: (word: WordRef) => void;
  /** From 1 to 5; null while it is off or paused. */
  autoScrollSpeed?: number | null;
  onAutoScrollEnd?: () => void;
  ref?: Ref<MushafHandle>;
}

interface Props extends ReadingProps {
  passage: Passage;
  painter: Painter;
  bookmark: Bookmark;
  viewHeight: number;
}

const END_MARGIN = 16;

/** The scrolling text, in three layers: highlights, painted tiles, touch targets. */
export function PassageView({ passage, painter, bookmark, viewHeight, ref, ...props }: Props) {
  const { marks, earlierMistakes, selectedWord, coveredHeight = 0, autoScrollSpeed } = props;
  const { t } = useTranslation('mushaf');
  const { rowHeight } = passage.metrics;
  const rowsInView = Math.ceil(viewHeight / rowHeight);
  const endOffset = Math.max(passage.height + END_MARGIN - viewHeight, 0);
  // Blank paper after a short last surah lets its heading come to the top like any other.
  const lastTopRow = Math.max(Math.ceil(endOffset / rowHeight), passage.rowOfSurah(passage.range.end.surah));

  const [openingRow] = useState(() => Math.min(bookmark.rowIn(passage), lastTopRow));
  const { place, setTopRow } = usePlace(openingRow);
  const scroller = useScroller(openingRow, rowHeight, setTopRow);
  const { actions, touchProps } = useTouches(scroller, props);
  const states = wordStates(marks, earlierMistakes, selectedWord);

  const selectedRow =
    selectedWord && isWord(selectedWord) ? passage.rowOfWord(wordOrdinal(selectedWord)) : null;
  const frame = useReveal(scroller, { row: selectedRow, rowHeight, coveredHeight, viewHeight });

  useAutoScroll(scroller, {
    pace: autoScrollSpeed ? scrollPace(passage, autoScrollSpeed) : 0,
    endOffset,
    onEnd: useStableCallback(() => {
      showToast(t('endOfPassage'), 'flag-outline');
      props.onAutoScrollEnd?.();
    }),
  });

  const onRest = useStableCallback((row: number) => {
    const word = bookmark.moveTo(passage, row);
    if (word !== null) props.onPlaceChange?.(wordFromOrdinal(word));
  });
  useEffect(
    () => place.subscribe(({ topRow, restingRow }) => topRow === restingRow && onRest(topRow)),
    [place, onRest],
  );

  useImperativeHandle(ref, () => {
    function jumpTo(row: number) {
      const topRow = Math.min(row, lastTopRow);
      setTopRow(topRow);
      const scroll = () => scroller.scrollTo(topRow * rowHeight, false);
      scroll();
      // Android scrolls before it lays out, and so stops short in a passage that has just been extended.
      requestAnimationFrame(scroll);
    }
    return {
      scrollToWord: (word) => jumpTo(passage.rowToReadFrom(wordOrdinal(word))),
      scrollToSurah: (surah) => jumpTo(passage.rowOfSurah(surah)),
    };
  });

  const layer = { passage, place, rowsInView };
  return (
    <View ref={frame} collapsable={false} className="flex-1" {...touchProps}>
      <Animated.ScrollView testID="mushaf" tabIndex={0} scrollsToTop={false} {...scroller.scrollProps}>
        <View
          className="overflow-hidden"
          style={{ height: lastTopRow * rowHeight + viewHeight + coveredHeight }}
        >
          <View aria-hidden className="absolute inset-0" style={{ pointerEvents: 'none' }}>
            <Highlights {...layer} states={states} />
            <Tiles {...layer} painter={painter} openingRow={openingRow} />
          </View>
          <TouchLayer {...layer} states={states} actions={actions} />
        </View>
      </Animated.ScrollView>
    </View>
  );
}
