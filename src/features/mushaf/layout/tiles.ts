// The text is painted in tiles, on a few canvases that are handed from tile to tile as it scrolls.

/** The tallest texture that a cheap phone's GPU is sure to take. */
const MAX_TILE_PIXELS = 4096;

export interface Tiling {
  /** The first row of tile 0. Tiles above it are negative. */
  origin: number;
  rowCount: number;
  rowsPerTile: number;
  rowsInView: number;
}

export interface TileSpan {
  first: number;
  last: number;
}

/** A tile is as tall as the window, so that opening the text paints just one. */
export const rowsPerTile = (rowHeight: number, window: { height: number; scale: number }) =>
  Math.max(Math.floor(Math.min(window.height, MAX_TILE_PIXELS / window.scale) / rowHeight), 1);

const tileOf = (tiling: Tiling, row: number) =>
  Math.floor((Math.min(Math.max(row, 0), tiling.rowCount - 1) - tiling.origin) / tiling.rowsPerTile);

export const tilesInView = (tiling: Tiling, topRow: number): TileSpan => ({
  first: tileOf(tiling, topRow),
  last: tileOf(tiling, topRow + tiling.rowsInView - 1),
});

/**
 * Enough to cover a screen above the view and one below. They are as many at the passage's ends as in
 * its middle, so that no canvas has to be made during a fling.
 */
export function tilesToKeep(tiling: Tiling, topRow: number): TileSpan {
  const more = Math.ceil((3 * tiling.rowsInView) / tiling.rowsPerTile);
  const last = Math.min(tileOf(tiling, topRow - tiling.rowsInView) + more, tileOf(tiling, Infinity));
  return { first: Math.max(last - more, tileOf(tiling, 0)), last };
}

/** The span's tiles that no canvas holds, nearest to the view first. */
export function missingTiles(canvases: readonly number[], span: TileSpan, inView: TileSpan): number[] {
  const distance = (tile: number) => Math.max(inView.first - tile, tile - inView.last);
  return Array.from({ length: span.last - span.first + 1 }, (_, step) => span.last - step)
    .filter((tile) => !canvases.includes(tile))
    .sort((a, b) => distance(a) - distance(b));
}

/** Gives the tile a canvas whose own tile is outside `kept`, or else a new one. */
export function withTile(canvases: readonly number[], tile: number, kept: TileSpan): number[] {
  const free = canvases.findIndex((held) => held < kept.first || held > kept.last);
  return free < 0 ? [...canvases, tile] : canvases.map((held, index) => (index === free ? tile : held));
}
