import { View, type ViewProps } from 'react-native';

export type DirectionProps = ViewProps & { direction: 'ltr' | 'rtl' };

/** Lays its children out in one direction. Unlike I18nManager, it needs no restart to change. */
export function Direction({ direction, style, ...props }: DirectionProps) {
  return <View {...props} style={[{ direction }, style]} />;
}
