import { useEffect } from 'react';
import { AccessibilityInfo, Text as NativeText, type TextProps, type TextStyle } from 'react-native';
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
const MAX_LARGE_TEXT_SCALE = 1.1;

const isLargeVariant = (variant: Variant) => textStyles[variant].size >= textStyles.hero.size;

/** In ems, the lowest line that holds the dots under a final ي. Phones clip all text to its box. */
const WHOLE_LINE = 1.72;

function getTextStyle(variant: Variant, arabic: boolean, medium: boolean, clips: boolean): TextStyle {
  const { size, font } = textStyles[variant];
  const isLabel = variant === 'label';
  const isLarge = isLargeVariant(variant);
  const fontSize = arabic ? Math.max(size, textStyles.small.size) : size;
  const tallLine = isLarge ? 1.45 : 1.6;
  const tightLine = isLarge ? 1.2 : 1.4;
  const wholeLine = Math.ceil(fontSize * WHOLE_LINE);
  const lineHeight = clips ? wholeLine : Math.round(fontSize * (arabic ? tallLine : tightLine));
  const overhang = Math.ceil((wholeLine - lineHeight) / 2);
  return {
    fontFamily: fonts[medium || (arabic && isLabel) ? 'medium' : font],
    fontSize,
    lineHeight,
    // The box reaches below the last line, and takes no more room for it.
    ...(!clips && { overflow: 'visible', paddingBottom: overhang, marginBottom: -overhang }),
    ...(!arabic && isLarge && { letterSpacing: -size / 40 }),
    ...(!arabic && isLabel && { letterSpacing: 1.4, textTransform: 'uppercase' }),
  };
}

/** On phones a Text is never a live region, so an alert announces itself. */
function AlertText(props: TextProps) {
  const { children } = props;
  useEffect(() => {
    if (typeof children === 'string') AccessibilityInfo.announceForAccessibility(children);
  }, [children]);
  return <NativeText {...props} />;
}

/** Size, weight, colour and alignment are props. className is for layout only, and sets no space below. */
export function Text({
  variant = 'body',
  color = 'ink',
  align = 'start',
  medium = false,
  style,
  ...props
}: Props) {
  const arabic = useLanguage() === 'ar';
  const Host = props.role === 'alert' ? AlertText : NativeText;
  return (
    <Host
      maxFontSizeMultiplier={isLargeVariant(variant) ? MAX_LARGE_TEXT_SCALE : MAX_FONT_SCALE}
      {...props}
      style={[
        getTextStyle(variant, arabic, medium, !!props.numberOfLines || !!props.selectable),
        { color: colors[color], textAlign: align },
        style,
      ]}
    />
  );
}
