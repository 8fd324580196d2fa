// The text is painted in tiles, on a few canvases that are handed from tile to tile as it scrolls.

/** The tallest texture that a cheap phone's GPU is sure to take. */
const MAX_TILE_PIXELS = 4096;

export interface Tiling {
  /** The first row of tile 0. Tiles above it are negative. */
  origin: number;
  rowCount: number;
  rowsPerTile: number;
}

export interface TileSpan {
  first: number;
  last: number;
}

/** A tile is as tall as the window, so that opening the text paints just one. */
export const rowsPerTile = (rowHeight: number, window: { height: number; scale: number }) =>
  Math.max(Math.floor(Math.min(window.height, MAX_TILE_PIXELS / window.scale) / rowHeight), 1);

export function tileSpan(tiling: Tiling, firstRow: number, lastRow: number): TileSpan {
  const tileOf = (row: number) =>
    Math.floor((Math.min(Math.max(row, 0), tiling.rowCount - 1) - tiling.origin) / tiling.rowsPerTile);
  return { first: tileOf(firstRow), last: tileOf(lastRow) };
}

/** The span's tiles that no canvas holds, lowest on the page first. */
export const missingTiles = (canvases: readonly number[], { first, last }: TileSpan) =>
  Array.from({ length: last - first + 1 }, (_, step) => last - step).filter((it) => !canvases.includes(it));

/** Gives the tile a canvas whose own tile is outside `kept`, or else a new one. */
export function withTile(canvases: readonly number[], tile: number, kept: TileSpan): number[] {
  const free = canvases.findIndex((held) => held < kept.first || held > kept.last);
  return free < 0 ? [...canvases, tile] : canvases.map((held, index) => (index === free ? tile : held));
}
