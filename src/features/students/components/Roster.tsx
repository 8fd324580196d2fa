import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { SearchField } from '@/components/SearchField';
import { FailedWork } from '@/features/connection/components/FailedWork';
import { FirstPullProgress } from '@/features/connection/components/FirstPullProgress';
import { useToday } from '@/lib/useToday';
import { groupsOf, searchRoster, type RosterEntry } from '../services/roster';
import { CardList } from './CardList';
import { RosterHero } from './RosterHero';
import { StudentRow } from './StudentRow';

export function Roster({ roster }: { roster: RosterEntry[] }) {
  const { t } = useTranslation('students');
  const today = useToday();
  const [search, setSearch] = useState('');
  // Back from one child, the teacher wants the whole class again.
  useFocusEffect(useCallback(() => setSearch(''), []));

  const groups = useMemo(() => groupsOf(roster, today), [roster, today]);
  const [chosen, setChosen] = useState('all');
  const group = groups.find(({ name }) => name === chosen);
  if (!group) setChosen('all');
  const shown = search === '' ? (group?.students ?? roster) : searchRoster(roster, search);

  return (
    <CardList
      data={shown}
      renderItem={({ item }) => <StudentRow student={item} today={today} />}
      ListHeaderComponent={
        <View className="gap-4 pb-3">
          {/* While searching, the matches need the room above the keyboard. */}
          {search === '' && <RosterHero roster={roster} today={today} />}
          <FirstPullProgress />
          {search === '' && <FailedWork />}
          <SearchField label={t('search')} value={search} onChangeText={setSearch} />
          {search === '' && groups.length > 1 && (
            <View
              role="radiogroup"
              aria-label={t('show.label')}
              className="-mb-1 -mt-2 flex-row flex-wrap gap-x-2"
            >
              {groups.map(({ name }) => (
                <Chip
                  key={name}
                  label={t(`show.${name}`)}
                  selected={name === chosen}
                  onPress={() => setChosen(name)}
                />
              ))}
            </View>
          )}
        </View>
      }
      ListEmptyComponent={
        <EmptyState icon="search" iconSize={56} title={t('noMatch.title')} hint={t('noMatch.hint')} />
      }
    />
  );
}
