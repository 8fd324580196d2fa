import { View } from 'react-native';
import { Text } from './Text';

export function Avatar({ name }: { name: string }) {
  const initial = /[\p{L}\p{N}]/u.exec(name)?.[0] ?? Array.from(name)[0];
  return (
    <View aria-hidden className="h-touch w-touch items-center justify-center rounded-full bg-tint">
      <Text variant="strong" color="brand">
        {initial?.toUpperCase()}
      </Text>
    </View>
  );
}
