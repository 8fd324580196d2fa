import { View, type ViewProps } from 'react-native';

/** For a Touchable that should look like a Card. */
export const CARD_CLASSES = 'rounded-card border border-hairline bg-white p-4';

export function Card({ className = '', ...props }: ViewProps) {
  return <View {...props} className={`${CARD_CLASSES} ${className}`} />;
}
