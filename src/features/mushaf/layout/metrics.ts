import { sizes } from '@/lib/theme/tokens';

export const FONT_SIZES = [22, 25, 28, 33, 38] as const;

export const fontSizeOf = (textSize: number) => FONT_SIZES[textSize - 1] ?? FONT_SIZES[2];

/** All ink fits in 1.75 em; the rest holds a mark's underline and keeps the lines apart. */
export const rowHeightOf = (fontSize: number) => 2 * Math.round((fontSize * 15) / 14);

/** The page's measurements, in points. Every row has the same height, so a row's place is a product. */
export function pageMetrics(textSize: number, width: number) {
  const fontSize = fontSizeOf(textSize);
  const rowHeight = rowHeightOf(fontSize);
  return {
    width,
    fontSize,
    rowHeight,
    baseline: Math.round(rowHeight * 0.6),
    headingBaseline: Math.round(rowHeight * 0.67),
    lineWidth: width - 2 * sizes.gutter,
  };
}

export type PageMetrics = ReturnType<typeof pageMetrics>;
