import { View } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors, tones, type Tone } from '@/lib/theme/tokens';

interface Props {
  icon: IconName;
  tone: Tone;
  label: string;
  hint: string;
  onPress: () => void;
  testID?: string;
}

/** Something that waits for the reader, above the history. */
export function Shortcut({ icon, tone, label, hint, onPress, testID }: Props) {
  const { wash, ink } = tones[tone];
  return (
    <Touchable
      namedByContent
      testID={testID}
      onPress={() => onPress()}
      className="flex-row items-center gap-3 rounded-card px-4 py-3"
      style={{ backgroundColor: colors[wash] }}
    >
      <View className="h-touch w-touch items-center justify-center rounded-full bg-white">
        <Icon name={icon} color={colors[ink]} />
      </View>
      <View className="flex-1">
        <Text medium color={ink}>
          {label}
        </Text>
        <Text variant="small" color="slate">
          {hint}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color={colors[ink]} />
    </Touchable>
  );
}
