import { PaintStyle, type SkCanvas, type SkPaint } from '@shopify/react-native-skia';
import { useMemo, type ReactElement } from 'react';
import { Image, PixelRatio } from 'react-native';
import { rasterizeToDataUri } from '../../components/rasterize';
import { useColors } from '../../theme';

// The drawing's own coordinates, with the origin at the centre.
const VIEW_SIZE = 80;
const RING_RADII = [5, 12, 19, 26, 32.5, 39];
const CENTER_DOT_RADIUS = 3.5;
const RING_DOT_RADIUS = 0.7;
const RING_DOT_SPACING = 4;

function drawSolidRings(canvas: SkCanvas, paint: SkPaint): void {
  paint.setStrokeWidth(0.8);
  RING_RADII.forEach((radius, index) => {
    paint.setAlphaf(1 - index / (RING_RADII.length + 1));
    canvas.drawCircle(0, 0, radius, paint);
  });
  paint.setStyle(PaintStyle.Fill);
  paint.setAlphaf(1);
  canvas.drawCircle(0, 0, CENTER_DOT_RADIUS, paint);
}

function drawDottedRings(canvas: SkCanvas, paint: SkPaint): void {
  paint.setStyle(PaintStyle.Fill);
  for (const radius of RING_RADII) {
    const dotCount = Math.round((2 * Math.PI * radius) / RING_DOT_SPACING);
    for (let index = 0; index < dotCount; index++) {
      const angle = (2 * Math.PI * index) / dotCount;
      canvas.drawCircle(radius * Math.cos(angle), radius * Math.sin(angle), RING_DOT_RADIUS, paint);
    }
  }
}

interface SignalRingsProps {
  size: number;
  isConnected: boolean;
}

/** The header drawing of an instrument: solid rings while connected, otherwise dotted. */
export function SignalRings({ size, isConnected }: SignalRingsProps): ReactElement {
  const colors = useColors();
  const source = useMemo(() => {
    const pixelSize = PixelRatio.getPixelSizeForLayoutSize(size);
    const drawRings = isConnected ? drawSolidRings : drawDottedRings;
    const uri = rasterizeToDataUri(pixelSize, (canvas, paint) => {
      canvas.translate(pixelSize / 2, pixelSize / 2);
      canvas.scale(pixelSize / VIEW_SIZE, pixelSize / VIEW_SIZE);
      drawRings(canvas, paint);
    });
    return { uri };
  }, [size, isConnected]);

  return (
    <Image
      aria-hidden
      source={source}
      tintColor={isConnected ? colors.textPrimary : colors.textSecondary}
      style={{ width: size, height: size }}
    />
  );
}
