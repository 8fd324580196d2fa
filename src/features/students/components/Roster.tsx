import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { SearchField } from '@/components/SearchField';
import { FailedWork } from '@/features/connection/components/FailedWork';
import { FirstPullProgress } from '@/features/connection/components/FirstPullProgress';
import { useToday } from '@/lib/useToday';
import { searchRoster, type RosterEntry } from '../services/roster';
import { CardList } from './CardList';
import { RosterHero } from './RosterHero';
import { StudentRow } from './StudentRow';

export function Roster({ roster }: { roster: RosterEntry[] }) {
  const { t } = useTranslation('students');
  const today = useToday();
  const [search, setSearch] = useState('');
  // Back from one child, the teacher wants the whole class again.
  useFocusEffect(useCallback(() => setSearch(''), []));
  const found = useMemo(() => searchRoster(roster, search), [roster, search]);
  return (
    <CardList
      data={found}
      renderItem={({ item }) => <StudentRow student={item} today={today} />}
      ListHeaderComponent={
        <View className="gap-4 pb-3">
          {/* While searching, the matches need the room above the keyboard. */}
          {search === '' && <RosterHero roster={roster} today={today} />}
          <FirstPullProgress />
          {search === '' && <FailedWork />}
          <SearchField label={t('search')} value={search} onChangeText={setSearch} />
        </View>
      }
      ListEmptyComponent={
        <EmptyState icon="search" iconSize={56} title={t('noMatch.title')} hint={t('noMatch.hint')} />
      }
    />
  );
}
