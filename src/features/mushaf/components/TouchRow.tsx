import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View, type PressableStateCallbackType } from 'react-native';
import { Direction } from '@/components/Direction';
import { wordKey } from '@/domain/marks';
import { useFormat } from '@/lib/i18n/format';
import { wordFromOrdinal } from '@/quran/ayahs';
import type { AyahRef, WordRef } from '@/quran/types';
import { basmalaText, wordText } from '@/quran/words';
import type { PageMetrics } from '../layout/metrics';
import type { Row } from '../layout/sections';
import { touchAreas, type TouchArea } from '../layout/touchAreas';
import type { WordState, WordStates } from '../layout/wordStates';

export interface WordActions {
  onWordPress?: (word: WordRef) => void;
  onWordLongPress?: (word: WordRef) => void;
  onAyahNumberPress?: (ayah: AyahRef) => void;
}

export interface TouchRowProps {
  row: Row;
  index: number;
  metrics: PageMetrics;
  states: WordStates;
  actions: WordActions;
}

const showPress = ({ pressed }: PressableStateCallbackType) =>
  pressed && <View className="my-1 flex-1 rounded-[8px] bg-brand/10" style={{ pointerEvents: 'none' }} />;

const soundsAlike = (a: WordState = {}, b: WordState = {}) =>
  a.type === b.type && a.note === b.note && a.earlier === b.earlier;

const isUnchanged = (before: TouchRowProps, now: TouchRowProps) =>
  before.row === now.row &&
  before.actions === now.actions &&
  now.row.pieces.every(({ word }) => soundsAlike(before.states.get(word), now.states.get(word)));

export const TouchRow = memo(function TouchRow({ row, index, metrics, states, actions }: TouchRowProps) {
  const { t } = useTranslation('mushaf');
  const format = useFormat();
  const { onWordPress, onWordLongPress, onAyahNumberPress } = actions;
  const { width, rowHeight: height } = metrics;
  const style = { position: 'absolute', top: index * height, width, height, flexDirection: 'row' } as const;

  function spoken(word: number): string {
    const { type, note, earlier } = states.get(word) ?? {};
    const parts = [wordText(word), type && t(`errorType.${type}`), note, earlier && t('earlierMistake')];
    return parts.filter(Boolean).join(', ');
  }

  function propsOf({ kind, word }: TouchArea) {
    const ref = wordFromOrdinal(word);
    const { surah, ayah } = ref;
    if (kind === 'ayahNumber') {
      const onPress = onAyahNumberPress && (() => onAyahNumberPress({ surah, ayah }));
      return { testID: `ayah-${surah}-${ayah}`, 'aria-label': t('endOfAyah', { ayah }), onPress };
    }
    const onPress = onWordPress && (() => onWordPress(ref));
    const onLongPress = onWordLongPress && (() => onWordLongPress(ref));
    if (kind === 'margin') return { 'aria-hidden': true, tabIndex: -1 as const, onPress, onLongPress };
    return { testID: `word-${wordKey(ref)}`, 'aria-label': spoken(word), onPress, onLongPress };
  }

  if (row.kind === 'heading') {
    const label = t('surahHeading', { name: format.surah(row.surah) });
    return (
      <View
        accessible
        role="heading"
        aria-label={label}
        testID={`surah-heading-${row.surah}`}
        style={style}
      />
    );
  }
  if (row.kind === 'basmala') return <View accessible role="img" aria-label={basmalaText()} style={style} />;
  if (row.kind === 'pageEnd') return null;
  return (
    <Direction direction="rtl" collapsable={false} style={style}>
      {touchAreas(row.pieces, width).map((area, position) => {
        const props = propsOf(area);
        // Not cancelable: a last step of auto-scroll may be reported after the finger has come down.
        return (
          <Pressable
            key={position}
            role={props.onPress ? 'button' : 'img'}
            cancelable={false}
            style={{ width: area.width }}
            {...props}
          >
            {props.onPress && showPress}
          </Pressable>
        );
      })}
    </Direction>
  );
}, isUnchanged);
