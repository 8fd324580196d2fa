import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconDisc } from '@/components/Icon';
import { Text } from '@/components/Text';
import { countAyahs, countWords, isValidRange } from '@/domain/range';
import { formatInterval } from '@/lib/i18n/format';
import { hizbOf, lastWordOrdinal, pageOf, pageOfWord } from '@/quran/ayahs';
import type { AyahRange } from '@/quran/types';

function Counts({ range }: { range: AyahRange }) {
  const { t } = useTranslation('assessment');
  const [first, last] = [pageOf(range.start), pageOfWord(lastWordOrdinal(range.end))];
  const pages = t(first === last ? 'setup.page' : 'setup.pages', { pages: formatInterval(first, last) });
  const hizbs = t('setup.hizb', { hizbs: formatInterval(hizbOf(range.start), hizbOf(range.end)) });
  return (
    <>
      <Text variant="strong">
        {t('ayahs', { count: countAyahs(range) })} · {t('words', { count: countWords(range) })}
      </Text>
      <Text variant="small" color="slate">
        {pages} · {hizbs}
      </Text>
    </>
  );
}

export function RangeSummary({ range, isRepeat }: { range: AyahRange; isRepeat: boolean }) {
  const { t } = useTranslation('assessment');
  const valid = isValidRange(range);
  return (
    <View
      accessible
      aria-live="polite"
      className="flex-row items-center gap-3 rounded-card border border-hairline bg-surface p-4"
    >
      <IconDisc name="book-outline" tone={valid ? 'brand' : 'neutral'} />
      <View testID="range-summary" className="flex-1">
        {valid ? <Counts range={range} /> : <Text color="slate">{t('setup.fixRange')}</Text>}
        {isRepeat && (
          <Text variant="small" medium color="warning">
            {t('setup.repeat')}
          </Text>
        )}
      </View>
    </View>
  );
}
