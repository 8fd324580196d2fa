import type { SkPicture, SkPoint, SkTypeface } from '@shopify/react-native-skia';
import { colors, tajweedColors } from '@/lib/theme/tokens';
import { glyphsOf } from '@/quran/shapes';
import { pointsPerUnit } from '../layout/line';
import type { PageMetrics } from '../layout/metrics';
import type { Row } from '../layout/sections';
import type { SkiaLibrary } from './skia';

export interface RowAt {
  row: Row;
  top: number;
}

/** Colour only sorts the glyphs into runs: it cannot change which they are or where they go. */
function glyphsByColour(rows: readonly RowAt[], metrics: PageMetrics, tajweed: boolean) {
  const scale = pointsPerUnit(metrics);
  const runs: Record<string, { ids: number[]; places: SkPoint[] }> = {};
  for (const { row, top } of rows) {
    const baseline = top + (row.kind === 'heading' ? metrics.headingBaseline : metrics.baseline);
    for (const { kind, shape, left } of row.pieces) {
      const plain = kind === 'word' ? colors.mushaf : colors.brand;
      for (const { id, x, y, colour } of glyphsOf(shape)) {
        const run = (runs[tajweed && colour ? tajweedColors[colour] : plain] ??= { ids: [], places: [] });
        run.ids.push(id);
        run.places.push({ x: left + x * scale, y: baseline + y * scale });
      }
    }
  }
  return Object.entries(runs);
}

export function createPainter({ Skia, SkiaPictureView, FontHinting }: SkiaLibrary, typeface: SkTypeface) {
  const paint = Skia.Paint();
  const font = Skia.Font(typeface);
  font.setHinting(FontHinting.None);

  /** The caller disposes of the picture. */
  function record(rows: readonly RowAt[], metrics: PageMetrics, tajweed: boolean): SkPicture {
    const recorder = Skia.PictureRecorder();
    const canvas = recorder.beginRecording();
    font.setSize(metrics.fontSize);
    for (const [colour, { ids, places }] of glyphsByColour(rows, metrics, tajweed)) {
      paint.setColor(Skia.Color(colour));
      canvas.drawGlyphs(ids, places, 0, 0, font, paint);
    }
    const picture = recorder.finishRecordingAsPicture();
    recorder.dispose();
    return picture;
  }

  return { record, PictureView: SkiaPictureView };
}

export type Painter = ReturnType<typeof createPainter>;
