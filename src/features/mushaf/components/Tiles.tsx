import { memo, useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Place } from '../hooks/usePlace';
import type { Passage } from '../layout/passage';
import {
  missingTiles,
  rowsPerTile,
  tilesInView,
  tilesToKeep,
  withTile,
  type TileSpan,
} from '../layout/tiles';
import type { Painter } from '../services/painter';
import { Tile } from './Tile';

interface Props {
  passage: Passage;
  painter: Painter;
  place: Place;
  openingRow: number;
  rowsInView: number;
}

/** Lets the frame in hand reach the screen first. */
const PAINT_AHEAD_DELAY_MS = 40;

const useSpan = (place: Place, spanAt: (topRow: number) => TileSpan) =>
  useStore(
    place,
    useShallow(({ topRow }) => spanAt(topRow)),
  );

/** Tiles in view are painted at once; those around it follow one by one. */
export const Tiles = memo(function Tiles({ passage, painter, place, openingRow, rowsInView }: Props) {
  const size = rowsPerTile(passage.metrics.rowHeight, useWindowDimensions());
  const tiling = { origin: openingRow, rowCount: passage.rowCount, rowsPerTile: size, rowsInView };
  const inView = useSpan(place, (topRow) => tilesInView(tiling, topRow));
  const kept = useSpan(place, (topRow) => tilesToKeep(tiling, topRow));

  const [canvases, setCanvases] = useState([inView.first]);
  const [urgent] = missingTiles(canvases, inView, inView);
  if (urgent !== undefined) setCanvases(withTile(canvases, urgent, kept));

  const [next] = missingTiles(canvases, kept, inView);
  useEffect(() => {
    if (next === undefined) return;
    const timer = setTimeout(() => setCanvases(withTile(canvases, next, kept)), PAINT_AHEAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [canvases, next, kept]);

  return canvases.map((tile, canvas) => (
    <Tile key={canvas} passage={passage} painter={painter} firstRow={openingRow + tile * size} size={size} />
  ));
});
