import type { ReactNode } from 'react';
import { View } from 'react-native';
import { raised } from '@/lib/theme/tokens';
import { Text } from './Text';

interface Props {
  label: string;
  title: string;
  /** Sits beside the label and title. */
  aside?: ReactNode;
  facts: { label: string; value: string; testID?: string }[];
}

export function HeroCard({ label, title, aside, facts }: Props) {
  return (
    <View className="rounded-hero bg-brand" style={raised}>
      <View className="gap-4 overflow-hidden rounded-hero p-6">
        <View className="absolute -end-10 -top-10 h-40 w-40 rounded-full bg-white/5" />
        <View className="flex-row items-center gap-3">
          <View className="flex-1 gap-1">
            <Text variant="label" color="onBrand">
              {label}
            </Text>
            <Text role="heading" variant="hero" color="white">
              {title}
            </Text>
          </View>
          {aside}
        </View>
        <View className="flex-row gap-4 border-t border-white/20 pt-4">
          {facts.map((fact) => (
            <View key={fact.label} accessible className="flex-1 justify-between">
              <Text variant="label" color="onBrand">
                {fact.label}
              </Text>
              <Text variant="title" color="white" testID={fact.testID}>
                {fact.value}
              </Text>
            </View>
          ))}
        </View>
      </View>
    </View>
  );
}
