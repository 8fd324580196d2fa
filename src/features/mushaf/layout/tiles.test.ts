import fc from 'fast-check';
import { missingTiles, rowsPerTile, tilesInView, tilesToKeep, withTile } from './tiles';

it('covers the view and a screen either side wherever it goes, on at most four canvases', () => {
  const between = (min, max) => fc.integer({ min, max });
  fc.assert(
    fc.property(
      between(1, 400),
      between(4, 14),
      fc.array(fc.nat(), { minLength: 1 }),
      (rowCount, rowsInView, stops) => {
        const tiling = { origin: stops[0] % rowCount, rowCount, rowsPerTile: 14, rowsInView };
        let canvases = [];
        for (const topRow of stops.map((stop) => stop % rowCount)) {
          const kept = tilesToKeep(tiling, topRow);
          for (const tile of missingTiles(canvases, kept, tilesInView(tiling, topRow))) {
            canvases = withTile(canvases, tile, kept);
          }
          for (
            let row = Math.max(topRow - rowsInView, 0);
            row < Math.min(topRow + 2 * rowsInView, rowCount);
            row++
          ) {
            expect(canvases.filter((tile) => tile === Math.floor((row - tiling.origin) / 14))).toHaveLength(
              1,
            );
          }
          expect(canvases.length).toBeLessThanOrEqual(4);
        }
      },
    ),
    { seed: 4 },
  );
});

it('makes no tile taller than the window or than a small GPU takes', () => {
  expect(rowsPerTile(60, { height: 844, scale: 3 })).toBe(14);
  expect(rowsPerTile(60, { height: 1400, scale: 4 })).toBe(17);
});
