import { sizes, type Tone } from '@/lib/theme/tokens';
import { Icon, IconDisc, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Without a tone the icon has no disc. */
  tone?: Tone;
  size?: number;
  disabled?: boolean;
  testID?: string;
}

export function IconButton({ icon, label, onPress, tone, size = sizes.touch, ...props }: Props) {
  return (
    <Touchable
      {...props}
      aria-label={label}
      onPress={() => onPress()}
      className={`items-center justify-center rounded-full ${props.disabled ? 'opacity-40' : ''}`}
      style={{ width: size, height: size }}
    >
      {tone ? <IconDisc name={icon} size={size} tone={tone} /> : <Icon name={icon} size={24} />}
    </Touchable>
  );
}
