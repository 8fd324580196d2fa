import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { wholeSurah } from '@/domain/range';
import { useSettings } from '@/lib/settings';
import { pageMetrics } from '../layout/metrics';
import { layOutPassage } from '../layout/passage';
import { glyphPainter } from '../services/resources';
import { Glyphs } from './Glyphs';

/** Long enough for a screen to slide in, or a canvas to draw. */
const DELAY_MS = 500;
const SAMPLE = { range: wholeSurah(67), width: 320, rows: 20 };

let warm = false;

function sampleRows() {
  const metrics = pageMetrics(useSettings.getState().textSize, SAMPLE.width);
  const rows = layOutPassage(SAMPLE.range, metrics).rows(0, SAMPLE.rows);
  return { metrics, height: metrics.rowHeight, rows: rows.map(({ row }) => ({ row, top: 0 })) };
}

/**
 * For the screen before the text. Skia's first drawing after launch starts the GPU, compiles a shader
 * and rasterises the common glyphs; this does it out of sight, while nobody is waiting.
 */
export function MushafWarmUp() {
  const painter = glyphPainter.useState(({ value }) => value);
  const [sample, setSample] = useState<ReturnType<typeof sampleRows>>();
  useEffect(() => {
    if (warm || !painter) return;
    const timer = setTimeout(() => {
      warm = true;
      setSample(sampleRows());
    }, DELAY_MS);
    return () => clearTimeout(timer);
  }, [painter]);

  useEffect(() => {
    if (!sample) return;
    const timer = setTimeout(() => setSample(undefined), DELAY_MS);
    return () => clearTimeout(timer);
  }, [sample]);

  if (!painter || !sample) return null;
  return (
    <View aria-hidden className="absolute h-px w-px overflow-hidden">
      <Glyphs painter={painter} {...sample} />
    </View>
  );
}
