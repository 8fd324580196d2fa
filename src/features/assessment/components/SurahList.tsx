import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '@/components/EmptyState';
import { SearchField } from '@/components/SearchField';
import { InsideSheet } from '@/components/Sheet';
import type { Surah } from '@/quran/types';
import { searchSurahs } from '../services/surahSearch';
import { SURAH_ROW_HEIGHT, SurahRow } from './SurahRow';

interface Props {
  current: number;
  markCounts?: ReadonlyMap<number, number>;
  onPick: (surah: number) => void;
}

const ROWS_ABOVE_CURRENT = 2;

const rowLayout = (_: unknown, index: number) => ({
  index,
  length: SURAH_ROW_HEIGHT,
  offset: SURAH_ROW_HEIGHT * index,
});

/** All the surahs under a search field, opened at the current one. */
export function SurahList({ current, markCounts, onPick }: Props) {
  const { t } = useTranslation('assessment');
  const insets = useSafeAreaInsets();
  const [search, setSearch] = useState('');
  const List = use(InsideSheet) ? BottomSheetFlatList<Surah> : FlatList<Surah>;
  return (
    <>
      <SearchField label={t('surahs.search')} value={search} onChangeText={setSearch} />
      <List
        // Each search starts again from its best match.
        key={search}
        data={searchSurahs(search)}
        keyExtractor={(surah: Surah) => String(surah.number)}
        getItemLayout={rowLayout}
        initialScrollIndex={search ? 0 : Math.max(current - 1 - ROWS_ABOVE_CURRENT, 0)}
        initialNumToRender={12}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom + 16 }}
        ListEmptyComponent={
          <EmptyState icon="search" iconSize={56} title={t('surahs.none')} hint={t('surahs.noneHint')} />
        }
        renderItem={({ item }: { item: Surah }) => (
          <SurahRow
            surah={item}
            current={item.number === current}
            markCount={markCounts?.get(item.number)}
            onPress={onPick}
          />
        )}
      />
    </>
  );
}
