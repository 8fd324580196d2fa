import { FlashList } from '@shopify/flash-list';
import { memo, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorTypeDisc } from '@/components/ErrorTypeDisc';
import { Icon } from '@/components/Icon';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { wordKey, type Mark } from '@/domain/marks';
import { QuranText } from '@/features/mushaf/components/QuranText';
import { useFormat } from '@/lib/i18n/format';
import { colors, sizes } from '@/lib/theme/tokens';
import { isWord, wordOrdinal } from '@/quran/ayahs';

interface Props {
  marks: readonly Mark[];
  onPress: (mark: Mark) => void;
  header?: ReactNode;
  footer?: ReactNode;
}

const MarkRow = memo(function MarkRow({ mark, onPress }: { mark: Mark; onPress: Props['onPress'] }) {
  const { t } = useTranslation('assessment');
  const format = useFormat();
  return (
    <Touchable
      namedByContent
      testID={`marked-${wordKey(mark)}`}
      onPress={() => onPress(mark)}
      className="mt-3 gap-2 rounded-card border border-hairline p-3"
    >
      <View className="flex-row items-center gap-2.5">
        <ErrorTypeDisc type={mark.type} />
        <View className="flex-1">
          <Text medium>{t(`errorType.${mark.type}`)}</Text>
          <Text variant="small" color="muted">
            {t('ayahOfSurah', { surah: format.surah(mark.surah), ayah: mark.ayah })}
          </Text>
        </View>
        <QuranText word={mark} />
        <Icon name="chevron-forward" size={16} color={colors.muted} />
      </View>
      {!!mark.note && (
        <View className="rounded-inner bg-surface px-3 py-2">
          <Text color="slate">{mark.note}</Text>
        </View>
      )}
    </Touchable>
  );
});

/** A screen's whole scrolling content, so that only the marks in view are drawn. */
export function MarkList({ marks, onPress, header, footer }: Props) {
  const { t } = useTranslation('assessment');
  const inOrder = useMemo(
    () => marks.filter(isWord).sort((a, b) => wordOrdinal(a) - wordOrdinal(b)),
    [marks],
  );
  return (
    <FlashList
      testID="mark-list"
      data={inOrder}
      keyExtractor={wordKey}
      renderItem={({ item }) => <MarkRow mark={item} onPress={onPress} />}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ padding: sizes.gutter }}
      ListHeaderComponent={
        <View className="gap-6">
          {header}
          {inOrder.length > 0 && (
            <Section label={t('mistakes', { count: inOrder.length })} title={t('result.markedWords')} />
          )}
        </View>
      }
      ListFooterComponent={footer ? <View className="gap-6 pt-6">{footer}</View> : null}
    />
  );
}
