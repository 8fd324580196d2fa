import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { SearchField } from '@/components/SearchField';
import { FailedWork } from '@/features/connection/components/FailedWork';
import { FirstPullProgress } from '@/features/connection/components/FirstPullProgress';
import { raised, sizes } from '@/lib/theme/tokens';
import { useToday } from '@/lib/useToday';
import { searchRoster, type RosterEntry } from '../services/roster';
import { CardList } from './CardList';
import { RosterHero } from './RosterHero';
import { StudentRow } from './StudentRow';

const RoomForAddButton = () => <View style={{ height: sizes.button + sizes.gutter }} />;

export function Roster({ roster, onAdd }: { roster: RosterEntry[]; onAdd: () => void }) {
  const { t } = useTranslation('students');
  const today = useToday();
  const [typed, setTyped] = useState('');
  const search = useDeferredValue(typed);
  const found = useMemo(() => searchRoster(roster, search), [roster, search]);
  return (
    <>
      <CardList
        data={found}
        renderItem={({ item }) => <StudentRow student={item} today={today} />}
        ListHeaderComponent={
          <View className="gap-4 pb-3">
            {/* While searching, the matches need the room above the keyboard. */}
            {search === '' && <RosterHero roster={roster} today={today} />}
            <FirstPullProgress />
            {search === '' && <FailedWork />}
            <SearchField label={t('search')} value={typed} onChangeText={setTyped} />
          </View>
        }
        ListEmptyComponent={
          <EmptyState icon="search" iconSize={56} title={t('noMatch.title')} hint={t('noMatch.hint')} />
        }
        ListFooterComponent={RoomForAddButton}
      />
      {/* The white ring parts it from the green buttons that scroll beneath. */}
      <View className="absolute bottom-3 end-3 rounded-full bg-white p-1" style={raised}>
        <IconButton icon="add" tone="solid" size={sizes.button} label={t('add')} onPress={onAdd} />
      </View>
    </>
  );
}
