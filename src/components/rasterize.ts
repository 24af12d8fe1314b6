import { PaintStyle, Skia, StrokeCap, StrokeJoin } from '@shopify/react-native-skia';
import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';

/**
 * Runs `draw` on an offscreen square of `pixelSize` and returns a PNG data URI. An `Image` tints the
 * result, which costs far less than a Skia canvas: each canvas is a native view with a GPU surface.
 */
export function rasterizeToDataUri(
  pixelSize: number,
  draw: (canvas: SkCanvas, strokePaint: SkPaint) => void,
): string {
  'worklet';
  const surface = Skia.Surface.Make(pixelSize, pixelSize);
  if (!surface) {
    throw new Error(`Could not allocate a surface with pixelSize ${pixelSize}`);
  }
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color('transparent'));
  draw(canvas, paint);
  const image = surface.makeImageSnapshot();
  const dataUri = `data:image/png;base64,${image.encodeToBase64()}`;
  image.dispose();
  paint.dispose();
  surface.dispose();
  return dataUri;
}
