import { View } from 'react-native';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  selected: boolean;
  onPress: () => void;
  disabled?: boolean;
  testID?: string;
}

/** One of a row of choices. */
export function Chip({ label, selected, ...props }: Props) {
  return (
    <Touchable
      {...props}
      role="radio"
      aria-label={label}
      aria-checked={selected}
      className={`min-h-touch justify-center ${props.disabled ? 'opacity-40' : ''}`}
    >
      <View className={`rounded-full px-3 py-2 ${selected ? 'bg-brand' : 'bg-tint'}`}>
        <Text variant="small" medium color={selected ? 'white' : 'brand'}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
