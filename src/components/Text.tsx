import { Text as NativeText, type TextProps, type TextStyle } from 'react-native';
import { useLanguage } from '@/lib/i18n/language';
import { colors, fonts, textStyles, type ColorName } from '@/lib/theme/tokens';

type Variant = keyof typeof textStyles;

interface Props extends TextProps {
  variant?: Variant;
  color?: ColorName;
  align?: 'start' | 'center' | 'end';
  medium?: boolean;
}

export const MAX_FONT_SCALE = 1.5;

function typography(variant: Variant, arabic: boolean, medium: boolean, clips: boolean): TextStyle {
  const { size, font } = textStyles[variant];
  const isLabel = variant === 'label';
  const isLarge = size >= textStyles.hero.size;
  const fontFamily = fonts[medium || (arabic && isLabel) ? 'medium' : font];
  const tallLine = isLarge ? 1.45 : 1.6;
  const tightLine = isLarge ? 1.2 : 1.4;
  if (arabic) {
    const fontSize = Math.max(size, textStyles.small.size);
    return { fontFamily, fontSize, lineHeight: Math.round(fontSize * tallLine) };
  }
  return {
    fontFamily,
    fontSize: size,
    // A tight line that clips would cut the dots off an Arabic name.
    lineHeight: Math.round(size * (clips ? tallLine : tightLine)),
    ...(isLarge && { letterSpacing: -size / 40 }),
    ...(isLabel && { letterSpacing: 1.4, textTransform: 'uppercase' }),
  };
}

/** Size, weight, colour and alignment are props. className is for layout only. */
export function Text({
  variant = 'body',
  color = 'ink',
  align = 'start',
  medium = false,
  style,
  ...props
}: Props) {
  const arabic = useLanguage() === 'ar';
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        typography(variant, arabic, medium, !!props.numberOfLines),
        { color: colors[color], textAlign: align },
        style,
      ]}
    />
  );
}
