import { useEffect, useState, type ReactElement } from 'react';
import { Image, View, type ImageURISource } from 'react-native';
import { useColors } from '../../theme';
import type { SoundCurve } from './curveGeometry';
import { getCachedImage, requestImage } from './curveImageCache';

interface CurveImageProps {
  curve: SoundCurve;
  size: number;
  isMuted?: boolean;
}

/** A cached bitmap of `curve`, tinted by the theme. */
export function CurveImage({ curve, size, isMuted }: CurveImageProps): ReactElement {
  const colors = useColors();
  const [lastImage, setLastImage] = useState<{ curve: SoundCurve; source: ImageURISource } | null>(
    null,
  );
  const cachedSource = getCachedImage(curve, size);
  // After a resize, the last image is scaled until the new one is ready. A recycled list cell
  // keeps the state of another sound, so the curve must match.
  const source = cachedSource ?? (lastImage?.curve === curve ? lastImage.source : undefined);

  useEffect(() => {
    if (!cachedSource) {
      return requestImage({ curve, size, onLoad: image => setLastImage({ curve, source: image }) });
    }
  }, [curve, size, cachedSource]);

  const style = { width: size, height: size };
  if (!source) {
    return <View testID="pending-drawing" style={style} />;
  }
  return (
    <Image
      aria-hidden
      source={source}
      tintColor={isMuted ? colors.border : colors.textPrimary}
      style={style}
    />
  );
}
