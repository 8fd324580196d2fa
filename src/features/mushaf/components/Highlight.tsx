import { memo } from 'react';
import { View } from 'react-native';
import { wordKey, type ErrorType } from '@/domain/marks';
import { markColors } from '@/lib/theme/tokens';
import { wordFromOrdinal } from '@/quran/ayahs';
import type { Passage } from '../layout/passage';
import type { WordState } from '../layout/wordStates';

const STROKES = { dashed: { width: 7, borderRadius: 0 }, dotted: { width: 3, borderRadius: 2 } };
const STROKE_GAP = 3;

/** Built from plain views: phones cannot dash or double one side of a border. */
function Underline({ type, width }: { type: ErrorType; width: number }) {
  const { ink, underline } = markColors[type];
  if (underline === 'solid') return <View style={{ height: 3, backgroundColor: ink }} />;
  if (underline === 'double') {
    return <View style={{ height: 5, borderColor: ink, borderTopWidth: 1.5, borderBottomWidth: 1.5 }} />;
  }
  const stroke = { ...STROKES[underline], height: 3, backgroundColor: ink };
  const count = Math.round((width + STROKE_GAP) / (stroke.width + STROKE_GAP));
  return (
    <View className="flex-row justify-between">
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={stroke} />
      ))}
    </View>
  );
}

type Props = WordState & { passage: Passage; word: number };

/** What lies behind one word: its mark, an earlier mistake's outline, the selection. */
export const Highlight = memo(function Highlight({ passage, word, type, note, earlier, selected }: Props) {
  const box = passage.boxOfWord(word);
  const key = wordKey(wordFromOrdinal(word));
  return (
    <View className="absolute" style={box}>
      {type && (
        <View
          testID={`mark-${key}`}
          className="flex-1 justify-end rounded-t-[8px]"
          style={{ backgroundColor: markColors[type].wash }}
        >
          <Underline type={type} width={box.width} />
        </View>
      )}
      {earlier && (
        <View
          testID={`earlier-${key}`}
          className={`absolute inset-0 border border-outline ${type ? 'rounded-t-[8px] border-b-0' : 'rounded-[8px]'}`}
        />
      )}
      {selected && (
        <View
          testID="selected-word"
          className={`absolute inset-0 border-2 border-brand ${type ? 'rounded-t-[8px] border-b-0' : 'rounded-[8px] bg-tint'}`}
        />
      )}
      {type && !!note && (
        <View
          testID={`note-${key}`}
          className="absolute -end-1 -top-1 h-3.5 w-3.5 justify-center rounded-full px-[3px]"
          style={{ backgroundColor: markColors[type].ink }}
        >
          <View className="h-1 border-y border-white" />
        </View>
      )}
    </View>
  );
});
