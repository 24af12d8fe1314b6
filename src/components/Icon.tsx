import { PaintStyle, Skia, type SkCanvas, type SkPaint } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { Image, PixelRatio, type ImageURISource } from 'react-native';
import { useColors } from '../theme';
import { TONE_COLOR_NAMES, type TextTone } from './AppText';
import { ICON_GRID_SIZE, ICONS, type IconDefinition, type IconName } from './iconPaths';
import { rasterizeToDataUri } from './rasterize';

const STROKE_WIDTH = 1.1;
const sourceCache = new Map<string, ImageURISource>();

function drawSvgPath(canvas: SkCanvas, paint: SkPaint, pathData: string | undefined): void {
  const path = pathData ? Skia.Path.MakeFromSVGString(pathData) : null;
  if (path) {
    canvas.drawPath(path, paint);
    path.dispose();
  }
}

function rasterizeIcon(icon: IconDefinition, size: number): string {
  const pixelSize = PixelRatio.getPixelSizeForLayoutSize(size);
  return rasterizeToDataUri(pixelSize, (canvas, paint) => {
    canvas.scale(pixelSize / ICON_GRID_SIZE, pixelSize / ICON_GRID_SIZE);
    // The stroke keeps its width in a small icon, and scales with a large one.
    paint.setStrokeWidth(STROKE_WIDTH * Math.max(1, ICON_GRID_SIZE / size));
    drawSvgPath(canvas, paint, icon.strokePath);
    paint.setStyle(PaintStyle.Fill);
    drawSvgPath(canvas, paint, icon.fillPath);
  });
}

function getIconSource(name: IconName, size: number): ImageURISource {
  const cacheKey = `${name}:${size}`;
  const source = sourceCache.get(cacheKey) ?? { uri: rasterizeIcon(ICONS[name], size) };
  sourceCache.set(cacheKey, source);
  return source;
}

interface IconProps {
  name: IconName;
  size?: number;
  tone?: TextTone;
}

/** A decorative icon. The control that contains it provides the accessible name. */
export function Icon({ name, size = ICON_GRID_SIZE, tone = 'primary' }: IconProps): ReactElement {
  const color = useColors()[TONE_COLOR_NAMES[tone]];
  return (
    <Image
      aria-hidden
      source={getIconSource(name, size)}
      tintColor={color}
      fadeDuration={0}
      style={{ width: size, height: size }}
    />
  );
}
