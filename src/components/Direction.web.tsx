import { View } from 'react-native';
import { useLanguage } from '@/lib/i18n/language';
import type { DirectionProps } from './Direction';

export function Direction({ direction, ...props }: DirectionProps) {
  const attributes = { dir: direction, lang: useLanguage() };
  return <View {...props} {...attributes} />;
}
