import { memo } from 'react';
import { View } from 'react-native';
import { wordKey, type ErrorType } from '@/domain/marks';
import { markColors } from '@/lib/theme/tokens';
import { wordFromOrdinal } from '@/quran/ayahs';
import type { Passage } from '../layout/passage';
import type { WordState } from '../layout/wordStates';

const STROKE = 3;

/** Phones cannot dash one side of a border, so this shows just the top of a whole one. */
function Underline({ type }: { type: ErrorType }) {
  const { ink: borderColor, underline } = markColors[type];
  if (underline === 'double') {
    return <View style={{ height: 5, borderColor, borderTopWidth: 1.5, borderBottomWidth: 1.5 }} />;
  }
  return (
    <View style={{ height: STROKE, overflow: 'hidden' }}>
      <View style={{ height: 4 * STROKE, borderColor, borderWidth: STROKE, borderStyle: underline }} />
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
          <Underline type={type} />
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
          className="absolute -right-1 -top-1 h-3.5 w-3.5 justify-center rounded-full px-[3px]"
          style={{ backgroundColor: markColors[type].ink }}
        >
          <View className="h-1 border-y border-white" />
        </View>
      )}
    </View>
  );
});
