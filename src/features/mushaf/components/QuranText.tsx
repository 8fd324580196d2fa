import { useEffect } from 'react';
import { Text } from 'react-native';
import { Direction } from '@/components/Direction';
import { colors } from '@/lib/theme/tokens';
import type { AyahRef, WordRef } from '@/quran/types';
import { withMarksInPlace, wordAt, wordsOfAyah } from '@/quran/words';
import { rowHeightOf } from '../layout/metrics';
import { textFont } from '../services/resources';

type Props = ({ word: WordRef } | { ayah: AyahRef }) & { size?: number; testID?: string };

const OPENING_WORDS = 8;
const SPACE_EM = 0.22;

/** One word, or as many of an ayah's opening words as fit on a line. A word is never cut short. */
export function QuranText({ size = 24, testID, ...shown }: Props) {
  const fontFamily = textFont.useState((font) => font.value);
  useEffect(() => textFont.load(), []);
  const words = 'word' in shown ? [wordAt(shown.word)] : wordsOfAyah(shown.ayah).slice(0, OPENING_WORDS);
  const lineHeight = rowHeightOf(size);
  const style = { fontFamily, fontSize: size, lineHeight, color: colors.mushaf, marginEnd: -SPACE_EM * size };
  return (
    <Direction
      accessible
      direction="rtl"
      testID={testID}
      className="flex-row flex-wrap overflow-hidden"
      style={{ height: lineHeight, paddingEnd: SPACE_EM * size }}
    >
      {!!fontFamily &&
        words.map(({ wordIndex, text }) => (
          // Phones clip ink that overhangs a Text, and the spaces make room for it.
          <Text key={wordIndex} allowFontScaling={false} accessibilityLanguage="ar" style={style}>
            {`\u00A0${withMarksInPlace(text)}\u00A0`}
          </Text>
        ))}
    </Direction>
  );
}
