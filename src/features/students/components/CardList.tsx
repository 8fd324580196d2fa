import { FlatList, View, type FlatListProps } from 'react-native';
import { sizes } from '@/lib/theme/tokens';

const Separator = () => <View className="h-3" />;
const getItemId = ({ id }: { id: string }) => id;

/** Uses FlatList because FlashList 2.3 can throw when `data` shrinks (Shopify/flash-list#2291). */
export function CardList<Item extends { id: string }>(props: FlatListProps<Item>) {
  return (
    <FlatList
      keyExtractor={getItemId}
      ItemSeparatorComponent={Separator}
      initialNumToRender={7}
      windowSize={5}
      // On Android, clipping detaches the header and blurs its text input.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ padding: sizes.gutter, paddingTop: 8 }}
      {...props}
    />
  );
}
