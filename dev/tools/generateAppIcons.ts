// Draws the app icons and launch images of both native projects from LOGO_CURVE.
import fs from 'node:fs';
import path from 'node:path';
import initializeCanvasKit, { type CanvasKit } from 'canvaskit-wasm';
import { computeTraces } from '../../src/features/soundDrawing/curveGeometry';
import { LOGO_CURVE } from '../../src/features/soundDrawing/soundCurve';

interface LogoImage {
  readonly outputPath: string;
  readonly sizePixels: number;
  /** The logo's share of the image's width. */
  readonly logoFraction: number;
  readonly color: 'BLACK' | 'WHITE';
  readonly background: 'BLACK' | 'TRANSPARENT';
  readonly isLauncherIcon: boolean;
}

const IOS_ASSETS = 'ios/Versine/Images.xcassets';
const ANDROID_RESOURCES = 'android/app/src/main/res';
/** A launcher shows the logo about 45 points wide, where it needs fewer and thicker traces. */
const LAUNCHER_STYLE = { traceCount: 7, strokeFraction: 0.01 };
const LAUNCH_SCREEN_STYLE = { traceCount: LOGO_CURVE.traceCount, strokeFraction: 0.004 };

/** A trace has more points for more partials, so silent ones make it smooth at 1024 pixels. */
const SMOOTH_AMPLITUDES = [...LOGO_CURVE.amplitudes, ...new Array<number>(12).fill(0)];

const LAUNCHER_ICON = { color: 'WHITE', background: 'BLACK', isLauncherIcon: true } as const;
const LAUNCH_LOGO = {
  sizePixels: 480,
  logoFraction: 1,
  background: 'TRANSPARENT',
  isLauncherIcon: false,
} as const;

const IMAGES: LogoImage[] = [
  {
    ...LAUNCHER_ICON,
    outputPath: `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
    sizePixels: 1024,
    logoFraction: 0.82,
  },
  {
    ...LAUNCHER_ICON,
    outputPath: `${ANDROID_RESOURCES}/mipmap-xxxhdpi/ic_launcher.png`,
    sizePixels: 192,
    logoFraction: 0.82,
  },
  {
    ...LAUNCHER_ICON,
    outputPath: `${ANDROID_RESOURCES}/mipmap-xxxhdpi/ic_launcher_foreground.png`,
    sizePixels: 432,
    // An adaptive icon's mask always shows the central 66 of its 108 units.
    logoFraction: 0.56,
    background: 'TRANSPARENT',
  },
  { ...LAUNCH_LOGO, outputPath: `${IOS_ASSETS}/LaunchLogo.imageset/light.png`, color: 'BLACK' },
  { ...LAUNCH_LOGO, outputPath: `${IOS_ASSETS}/LaunchLogo.imageset/dark.png`, color: 'WHITE' },
  {
    ...LAUNCH_LOGO,
    outputPath: `${ANDROID_RESOURCES}/drawable-xxhdpi/launch_logo.png`,
    color: 'BLACK',
  },
];

function renderPng(canvasKit: CanvasKit, image: LogoImage): Uint8Array {
  const { traceCount, strokeFraction } = image.isLauncherIcon
    ? LAUNCHER_STYLE
    : LAUNCH_SCREEN_STYLE;
  const logoSize = image.sizePixels * image.logoFraction;
  const paint = new canvasKit.Paint();
  paint.setAntiAlias(true);
  paint.setColor(canvasKit[image.color]);
  paint.setStrokeCap(canvasKit.StrokeCap.Round);
  paint.setStrokeWidth(logoSize * strokeFraction);

  const canvas = canvasKit.MakeSurface(image.sizePixels, image.sizePixels)!.getCanvas();
  canvas.clear(canvasKit[image.background]);
  const margin = (image.sizePixels - logoSize) / 2;
  canvas.translate(margin, margin);
  for (const trace of computeTraces(
    { ...LOGO_CURVE, amplitudes: SMOOTH_AMPLITUDES, traceCount },
    logoSize,
  )) {
    const coordinates = [...trace, trace[0]].flatMap(({ x, y }) => [x, y]);
    canvas.drawPoints(canvasKit.PointMode.Polygon, coordinates, paint);
  }

  const imageInfo = {
    width: image.sizePixels,
    height: image.sizePixels,
    colorType: canvasKit.ColorType.RGBA_8888,
    colorSpace: canvasKit.ColorSpace.SRGB,
    alphaType: canvasKit.AlphaType.Unpremul,
  };
  const pixels = canvas.readPixels(0, 0, imageInfo)!;
  // The App Store refuses an icon with an alpha channel.
  const alphaType = image.background === 'BLACK' ? canvasKit.AlphaType.Opaque : imageInfo.alphaType;
  const bytesPerRow = 4 * image.sizePixels;
  const bytes = new Uint8Array(pixels);
  return canvasKit.MakeImage({ ...imageInfo, alphaType }, bytes, bytesPerRow)!.encodeToBytes()!;
}

async function generateAppIcons(): Promise<void> {
  const canvasKit = await initializeCanvasKit();
  for (const image of IMAGES) {
    fs.mkdirSync(path.dirname(image.outputPath), { recursive: true });
    fs.writeFileSync(image.outputPath, renderPng(canvasKit, image));
  }
}

void generateAppIcons();
