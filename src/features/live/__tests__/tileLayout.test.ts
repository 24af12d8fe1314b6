import { computeTileSize, splitTileName, TILE_GAP } from '../tileLayout';

const AREAS = [
  { width: 288, height: 248 },
  { width: 358, height: 462 },
  { width: 414, height: 353 },
];

test.each(AREAS)('fits 1 to 16 tiles in $width × $height', area => {
  for (let tileCount = 1; tileCount <= 16; tileCount++) {
    const { width, height } = computeTileSize(tileCount, area);

    const columnCount = Math.floor((area.width + TILE_GAP) / (width + TILE_GAP));
    const rowCount = Math.floor((area.height + TILE_GAP) / (height + TILE_GAP));
    expect(columnCount * rowCount).toBeGreaterThanOrEqual(tileCount);
  }
});

test('uses two columns for six tiles in portrait', () => {
  expect(computeTileSize(6, AREAS[1]).width).toBe(175);
});

test.each([
  ['Dark Pad', null],
  ['Drawbar 888 Slow', ['Drawbar', '888 Slow']],
  ['Glockenspiel', ['Glockenspiel']],
])('splits "%s" only after a first word that is wider than the line', (name, expectedLines) => {
  expect(splitTileName(name, 46, 13)).toEqual(expectedLines);
});
