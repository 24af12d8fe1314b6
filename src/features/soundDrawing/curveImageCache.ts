import { PixelRatio, type ImageURISource } from 'react-native';
import { runOnUIAsync } from 'react-native-worklets';
import { rasterizeToDataUri } from '../../components/rasterize';
import { yieldToEventLoop } from '../../utilities/yieldToEventLoop';
import { computeTraces, limitTraceCount, type SoundCurve } from './curveGeometry';
import {
  createTracePath,
  DECAY_OPACITY,
  DECAY_STROKE_WIDTH,
  OUTLINE_STROKE_WIDTH,
} from './curvePaths';

const MAX_CACHED_IMAGE_COUNT = 400;

interface ImageRequest {
  readonly curve: SoundCurve;
  readonly size: number;
  readonly onLoad: (source: ImageURISource) => void;
}

const cachedImages = new Map<string, ImageURISource>();
const pendingRequests = new Set<ImageRequest>();
let isProcessing = false;

function rasterizeCurve(curve: SoundCurve, size: number, pixelRatio: number): string {
  'worklet';
  const pixelSize = Math.round(size * pixelRatio);
  const traces = computeTraces(limitTraceCount(curve, size), pixelSize);
  return rasterizeToDataUri(pixelSize, (canvas, paint) => {
    traces.forEach((trace, index) => {
      const path = createTracePath([trace]);
      paint.setStrokeWidth(pixelRatio * (index === 0 ? OUTLINE_STROKE_WIDTH : DECAY_STROKE_WIDTH));
      paint.setAlphaf(index === 0 ? 1 : DECAY_OPACITY);
      canvas.drawPath(path, paint);
      path.dispose();
    });
  });
}

function getImageKey(curve: SoundCurve, size: number): string {
  return JSON.stringify([curve, size]);
}

export function getCachedImage(curve: SoundCurve, size: number): ImageURISource | undefined {
  return cachedImages.get(getImageKey(curve, size));
}

async function loadImage({ curve, size }: ImageRequest): Promise<ImageURISource> {
  const key = getImageKey(curve, size);
  const source = cachedImages.get(key) ?? {
    uri: await runOnUIAsync(rasterizeCurve, curve, size, PixelRatio.get()),
  };
  cachedImages.set(key, source);
  if (cachedImages.size > MAX_CACHED_IMAGE_COUNT) {
    const [oldestKey] = cachedImages.keys();
    cachedImages.delete(oldestKey);
  }
  return source;
}

async function processRequests(): Promise<void> {
  isProcessing = true;
  for (const request of pendingRequests) {
    try {
      const source = await loadImage(request);
      if (pendingRequests.has(request)) {
        request.onLoad(source);
      }
    } catch (error) {
      // The drawing is decorative, so its cell stays usable without it.
      console.warn(`Rasterising a curve of size ${request.size} failed`, error);
    }
    pendingRequests.delete(request);
    await yieldToEventLoop();
  }
  isProcessing = false;
}

/**
 * Rasterises one curve at a time on the UI thread, because notes arrive on the JavaScript thread.
 * Returns a function that cancels the request.
 */
export function requestImage(request: ImageRequest): () => void {
  pendingRequests.add(request);
  if (!isProcessing) {
    void processRequests();
  }
  return () => pendingRequests.delete(request);
}
