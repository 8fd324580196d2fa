import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface Props extends Omit<PressableProps, 'style'> {
  'aria-label': string;
  /** Not a function, which NativeWind drops on phones. */
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped: it has a label, and shows that it was pressed. */
export function Touchable({ className = '', ...props }: Props) {
  return <Pressable role="button" {...props} className={`active:opacity-60 ${className}`} />;
}
