import { clamp } from '../../utilities/clamp';

export const TILE_GAP = 8;
const MAX_TRACK_COUNT = 4;
/** A name needs width more than height. */
const PREFERRED_ASPECT_RATIO = 1.25;

export interface TileSize {
  readonly width: number;
  readonly height: number;
}

function divideLength(length: number, trackCount: number): number {
  return Math.floor((length - TILE_GAP * (trackCount - 1)) / trackCount);
}

function getUsableSize({ width, height }: TileSize): number {
  return Math.min(width / PREFERRED_ASPECT_RATIO, height);
}

/** Returns the largest tile with which `tileCount` tiles fill the area, in at most a 4 × 4 grid. */
export function computeTileSize(tileCount: number, area: TileSize): TileSize {
  const candidates: TileSize[] = [];
  for (
    let columnCount = Math.ceil(tileCount / MAX_TRACK_COUNT);
    columnCount <= MAX_TRACK_COUNT;
    columnCount++
  ) {
    candidates.push({
      width: divideLength(area.width, columnCount),
      height: divideLength(area.height, Math.ceil(tileCount / columnCount)),
    });
  }
  return candidates.reduce((best, candidate) =>
    getUsableSize(candidate) > getUsableSize(best) ? candidate : best,
  );
}

export interface TileMetrics {
  readonly padding: number;
  readonly numberFontSize: number;
  readonly nameFontSize: number;
  readonly nameLineCount: number;
  /** 0 when the tile has no room for a drawing. */
  readonly drawingSize: number;
}

export const TILE_LINE_HEIGHT_RATIO = 1.15;
const MIN_FONT_SIZE = 13;
/** A tile at least this wide sets its name in one larger line. */
const MIN_SINGLE_LINE_WIDTH = 120;
const MIN_SINGLE_LINE_ASPECT_RATIO = 1.6;
const MIN_DRAWING_SIZE = 22;
const MAX_DRAWING_SIZE = 160;

export function computeTileMetrics({ width, height }: TileSize): TileMetrics {
  const scale = Math.min(width, height * PREFERRED_ASPECT_RATIO);
  const padding = Math.floor(clamp(scale * 0.07, 3, 20));
  const isWide = width >= height * MIN_SINGLE_LINE_ASPECT_RATIO && width >= MIN_SINGLE_LINE_WIDTH;
  const fittingFontSize = isWide
    ? Math.min(width * 0.135, height * 0.25)
    : Math.min(width * 0.18, height * 0.165);
  const nameFontSize = Math.round(clamp(fittingFontSize, MIN_FONT_SIZE, 34));
  const numberFontSize = Math.round(clamp(scale * 0.2, nameFontSize, 44));
  const contentHeight = height - 2 * padding - 2;
  const nameLineHeight = nameFontSize * TILE_LINE_HEIGHT_RATIO;
  const nameLineCount = !isWide && contentHeight >= numberFontSize + 2 * nameLineHeight ? 2 : 1;
  const drawingSize = Math.floor(
    Math.min(
      MAX_DRAWING_SIZE,
      contentHeight - nameLineCount * nameLineHeight,
      width - 2 * padding - numberFontSize * 1.2,
    ),
  );
  return {
    padding,
    numberFontSize,
    nameFontSize,
    nameLineCount,
    drawingSize: drawingSize >= MIN_DRAWING_SIZE ? drawingSize : 0,
  };
}

/** An upper estimate of a character's mean width in the display font, relative to the font size. */
const CHARACTER_WIDTH_RATIO = 0.7;

/**
 * Text wrapping breaks a first word that is wider than `lineWidth`. Such a name is split after that
 * word, so that each part can be truncated on its own line. Returns null for any other name.
 */
export function splitTileName(name: string, lineWidth: number, fontSize: number): string[] | null {
  const [firstWord, ...otherWords] = name.split(' ');
  if (firstWord.length * fontSize * CHARACTER_WIDTH_RATIO <= lineWidth) {
    return null;
  }
  return otherWords.length > 0 ? [firstWord, otherWords.join(' ')] : [firstWord];
}
