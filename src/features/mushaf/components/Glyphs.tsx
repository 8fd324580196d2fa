import { useEffect, useMemo } from 'react';
import { useSettings } from '@/lib/settings';
import type { PageMetrics } from '../layout/metrics';
import type { Painter, RowAt } from '../services/painter';

interface Props {
  painter: Painter;
  rows: readonly RowAt[];
  metrics: PageMetrics;
  height: number;
}

/** A see-through canvas with the rows' text on it. On Android it is a TextureView, which scrolls like any view. */
export function Glyphs({ painter, rows, metrics, height }: Props) {
  const tajweed = useSettings((settings) => settings.tajweedColors);
  const picture = useMemo(() => painter.record(rows, metrics, tajweed), [painter, rows, metrics, tajweed]);
  useEffect(() => () => picture.dispose(), [picture]);
  return <painter.PictureView picture={picture} style={{ width: metrics.width, height }} />;
}
