import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

export function ScrollingTab({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow gap-6 px-gutter pb-6 pt-3"
    >
      {children}
    </ScrollView>
  );
}
