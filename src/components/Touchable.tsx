import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

/** A card is best named by all that it shows; anything else needs a label. */
type Name = { 'aria-label': string; namedByContent?: never } | { namedByContent: true };

type Props = Omit<PressableProps, 'style'> &
  Name & {
    /** Not a function, which NativeWind drops on phones. */
    style?: StyleProp<ViewStyle>;
  };

/** Anything that can be tapped: it has a name, and shows that it was pressed. */
export function Touchable({ className = '', namedByContent, ...props }: Props) {
  return <Pressable role="button" {...props} className={`active:opacity-60 ${className}`} />;
}
