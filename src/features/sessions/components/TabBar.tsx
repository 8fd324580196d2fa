import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { Segments } from '@/components/Segments';

/** Stays in place over a tab that scrolls. */
export function TabBar<Tab extends string>(props: ComponentProps<typeof Segments<Tab>>) {
  return (
    <View className="px-gutter py-3">
      <Segments {...props} />
    </View>
  );
}
