import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { View } from 'react-native';
import { sizes } from '@/lib/theme/tokens';

const Gap = () => <View className="h-3" />;
const idOf = ({ id }: { id: string }) => id;

// Holding the visible rows in place would hide a new first row, and scroll away from a search box.
const FROM_THE_TOP = { disabled: true };

/** `data` must not be deferred: FlashList changes its rows while rendering, and crashes if React drops that render. */
export function CardList<Item extends { id: string }>(props: FlashListProps<Item>) {
  return (
    <FlashList
      keyExtractor={idOf}
      ItemSeparatorComponent={Gap}
      maintainVisibleContentPosition={FROM_THE_TOP}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ padding: sizes.gutter, paddingTop: 8 }}
      {...props}
    />
  );
}
