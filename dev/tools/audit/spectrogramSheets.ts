import fs from 'node:fs';
import path from 'node:path';
import initializeCanvasKit from 'canvaskit-wasm';
import type { RenderedAudio } from '../../../test/audioEngine/hostContext';
import { createSpectrumAnalyzer, measureBand } from './powerSpectrum';

const COLUMN_COUNT = 8;
const ROW_COUNT = 6;
const TILE_WIDTH = 200;
const TILE_HEIGHT = 170;
const LABEL_HEIGHT = 22;
const GAP = 6;
const FONT_PATH = 'assets/fonts/Spectral-Regular.ttf';
const FONT_SIZE = 16;
const WINDOW_FRAMES = 2048;
const LOWEST_HZ = 40;
const HIGHEST_HZ = 18000;
const RANGE_DB = 75;

export interface Spectrogram {
  readonly label: string;
  /** RGBA. Time runs to the right, and frequency upwards on a logarithmic scale. */
  readonly pixels: Uint8ClampedArray;
}

const analyzeSpectrum = createSpectrumAnalyzer(WINDOW_FRAMES);

function getRowFrequency(row: number): number {
  return HIGHEST_HZ * (LOWEST_HZ / HIGHEST_HZ) ** (row / TILE_HEIGHT);
}

/** Maps 0 to 1 onto black, red, yellow and white. */
function getHeatColor(intensity: number): number[] {
  return [765 * intensity, 765 * intensity - 255, 765 * intensity - 510, 255];
}

export function createSpectrogram(label: string, audio: RenderedAudio): Spectrogram {
  const columns = Array.from({ length: TILE_WIDTH }, (_, column) => {
    const centerFrame = Math.round((column / TILE_WIDTH) * audio.left.length);
    const spectrum = analyzeSpectrum(audio, centerFrame - WINDOW_FRAMES / 2);
    return Array.from({ length: TILE_HEIGHT }, (__, row) => {
      const lowHz = getRowFrequency(row + 1);
      const highHz = Math.max(getRowFrequency(row), lowHz + spectrum.binWidthHz);
      return measureBand(spectrum, lowHz, highHz).power;
    });
  });
  const maxPower = Math.max(...columns.map(powers => Math.max(...powers)));
  const pixels = new Uint8ClampedArray(4 * TILE_WIDTH * TILE_HEIGHT);
  columns.forEach((powers, column) =>
    powers.forEach((power, row) => {
      const intensity = 1 + (10 * Math.log10(power / maxPower)) / RANGE_DB;
      pixels.set(getHeatColor(intensity), 4 * (row * TILE_WIDTH + column));
    }),
  );
  return { label, pixels };
}

/** Writes sheet-1.png, sheet-2.png and so on into `outputDirectory`. */
export async function writeSpectrogramSheets(
  spectrograms: readonly Spectrogram[],
  outputDirectory: string,
): Promise<void> {
  const canvasKit = await initializeCanvasKit();
  const fontData = Uint8Array.from(fs.readFileSync(FONT_PATH)).buffer;
  const font = new canvasKit.Font(canvasKit.Typeface.MakeTypefaceFromData(fontData), FONT_SIZE);
  const paint = new canvasKit.Paint();
  const cellWidth = TILE_WIDTH + GAP;
  const cellHeight = TILE_HEIGHT + LABEL_HEIGHT + GAP;
  const tileCount = COLUMN_COUNT * ROW_COUNT;

  for (let firstIndex = 0; firstIndex < spectrograms.length; firstIndex += tileCount) {
    const tiles = spectrograms.slice(firstIndex, firstIndex + tileCount);
    const height = cellHeight * Math.ceil(tiles.length / COLUMN_COUNT);
    const surface = canvasKit.MakeSurface(cellWidth * COLUMN_COUNT, height)!;
    const canvas = surface.getCanvas();
    canvas.clear(canvasKit.WHITE);
    tiles.forEach(({ label, pixels }, index) => {
      const x = cellWidth * (index % COLUMN_COUNT);
      const y = cellHeight * Math.floor(index / COLUMN_COUNT);
      canvas.drawText(label, x, y + FONT_SIZE, paint, font);
      canvas.writePixels(new Uint8Array(pixels), TILE_WIDTH, TILE_HEIGHT, x, y + LABEL_HEIGHT);
    });
    const outputPath = path.join(outputDirectory, `sheet-${firstIndex / tileCount + 1}.png`);
    fs.writeFileSync(outputPath, surface.makeImageSnapshot().encodeToBytes()!);
    surface.dispose();
  }
}
