import { View } from 'react-native';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  testID?: string;
}

/** The platform's switch follows the phone's direction rather than the app's, and is under 44 high. */
export function Toggle({ label, value, onChange, testID }: Props) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      testID={testID}
      onPress={() => onChange(!value)}
      className="min-h-touch justify-center"
    >
      <View className={`w-12 rounded-full p-[3px] ${value ? 'items-end bg-brand' : 'items-start bg-muted'}`}>
        <View className="h-[22px] w-[22px] rounded-full bg-white" />
      </View>
    </Touchable>
  );
}
