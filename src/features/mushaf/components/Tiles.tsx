import { memo, useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Place } from '../hooks/usePlace';
import type { Passage } from '../layout/passage';
import { missingTiles, rowsPerTile, tileSpan, withTile, type Tiling } from '../layout/tiles';
import type { Painter } from '../services/painter';
import { Tile } from './Tile';

interface Props {
  passage: Passage;
  painter: Painter;
  place: Place;
  openingRow: number;
  rowsInView: number;
}

const PAINT_AHEAD_DELAY_MS = 40;

const useSpan = (place: Place, tiling: Tiling, above: number, below: number) =>
  useStore(
    place,
    useShallow(({ topRow }) => tileSpan(tiling, topRow - above, topRow + below)),
  );

/** Tiles in view are painted at once; those within a screen of it follow one by one. */
export const Tiles = memo(function Tiles({ passage, painter, place, openingRow, rowsInView }: Props) {
  const size = rowsPerTile(passage.metrics.rowHeight, useWindowDimensions());
  const tiling = { origin: openingRow, rowCount: passage.rowCount, rowsPerTile: size };
  const inView = useSpan(place, tiling, 0, rowsInView - 1);
  const near = useSpan(place, tiling, rowsInView, 2 * rowsInView);

  const [canvases, setCanvases] = useState([inView.first]);
  const [urgent] = missingTiles(canvases, inView);
  if (urgent !== undefined) setCanvases(withTile(canvases, urgent, near));

  useEffect(() => {
    const [next] = missingTiles(canvases, near);
    if (next === undefined) return;
    const timer = setTimeout(() => setCanvases(withTile(canvases, next, near)), PAINT_AHEAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [canvases, near]);

  return canvases.map((tile, canvas) => (
    <Tile key={canvas} passage={passage} painter={painter} firstRow={openingRow + tile * size} size={size} />
  ));
});
