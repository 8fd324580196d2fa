import { memo, useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSettings } from '@/lib/settings';
import type { Passage } from '../layout/passage';
import type { Painter } from '../services/painter';
import { HeadingFrame, PageEnd } from './Ornaments';

interface Props {
  passage: Passage;
  painter: Painter;
  firstRow: number;
  size: number;
}

/** `size` rows of the text, painted once and then moved by the scroller. */
export const Tile = memo(function Tile({ passage, painter, firstRow, size }: Props) {
  const { metrics } = passage;
  const { width, rowHeight } = metrics;
  const tajweed = useSettings((settings) => settings.tajweedColors);
  const rows = useMemo(
    () =>
      passage
        .rows(firstRow, firstRow + size)
        .map(({ row, index }) => ({ row, top: (index - firstRow) * rowHeight })),
    [passage, firstRow, size, rowHeight],
  );
  const picture = useMemo(() => painter.record(rows, metrics, tajweed), [painter, rows, metrics, tajweed]);
  useEffect(() => () => picture.dispose(), [picture]);

  return (
    <View style={{ position: 'absolute', top: firstRow * rowHeight, width, height: size * rowHeight }}>
      {rows.map(({ row, top }) => {
        if (row.kind === 'heading') return <HeadingFrame key={top} top={top} height={rowHeight} />;
        return row.kind === 'pageEnd' && <PageEnd key={top} top={top} height={rowHeight} page={row.page} />;
      })}
      <painter.PictureView picture={picture} style={StyleSheet.absoluteFill} />
    </View>
  );
});
