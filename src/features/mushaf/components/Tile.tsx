import { memo } from 'react';
import { View } from 'react-native';
import type { Passage } from '../layout/passage';
import type { Painter } from '../services/painter';
import { Glyphs } from './Glyphs';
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
  const rows = passage
    .rows(firstRow, firstRow + size)
    .map(({ row, index }) => ({ row, top: (index - firstRow) * rowHeight }));

  return (
    <View style={{ position: 'absolute', top: firstRow * rowHeight, width }}>
      {rows.map(({ row, top }) => {
        if (row.kind === 'heading') return <HeadingFrame key={top} top={top} height={rowHeight} />;
        return row.kind === 'pageEnd' && <PageEnd key={top} top={top} height={rowHeight} page={row.page} />;
      })}
      <Glyphs painter={painter} rows={rows} metrics={metrics} height={size * rowHeight} />
    </View>
  );
});
