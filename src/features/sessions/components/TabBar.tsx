import type { ComponentProps } from 'react';
import { Keyboard, View } from 'react-native';
import { Segments } from '@/components/Segments';

/** Stays in place over a tab that scrolls. */
export function TabBar<Tab extends string>(props: ComponentProps<typeof Segments<Tab>>) {
  return (
    <View className="px-gutter pb-1 pt-3">
      <Segments
        {...props}
        onChange={(tab) => {
          Keyboard.dismiss();
          props.onChange(tab);
        }}
      />
    </View>
  );
}
