import { Button as ElementsButton, type ButtonProps } from '@rneui/themed';
import { View } from 'react-native';
import { colors, radii, sizes, tones, type Tone } from '@/lib/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  tone?: Tone;
  /** The tone's ink without its wash. */
  plain?: boolean;
  compact?: boolean;
  icon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  className?: string;
  testID?: string;
}

// RNEUI types this prop as a class, though it renders any component.
const touchable = Touchable as unknown as ButtonProps['TouchableComponent'];

export function Button({ label, onPress, tone = 'solid', plain, compact, icon, className, ...props }: Props) {
  const { wash, ink } = tones[props.disabled ? 'neutral' : tone];
  const background = { backgroundColor: plain ? 'transparent' : colors[wash] };
  return (
    <View className={className}>
      <ElementsButton
        {...props}
        onPress={() => onPress()}
        aria-label={label}
        aria-busy={props.loading}
        TouchableComponent={touchable}
        android_ripple={undefined}
        radius={radii.control}
        loadingProps={{ color: colors[ink], 'aria-label': label }}
        disabledStyle={[background, { opacity: 0.7 }]}
        buttonStyle={[
          background,
          { minHeight: compact ? sizes.touch : sizes.button, paddingHorizontal: 16, gap: 8 },
        ]}
      >
        {icon && <Icon name={icon} size={20} color={colors[ink]} />}
        <Text variant={compact ? 'body' : 'strong'} medium color={ink} align="center" className="shrink">
          {label}
        </Text>
      </ElementsButton>
    </View>
  );
}
