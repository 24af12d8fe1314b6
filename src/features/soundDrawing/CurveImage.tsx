import { useEffect, useState, type ReactElement } from 'react';
import { Image, View, type ImageURISource } from 'react-native';
import { useColors } from '../../theme';
import type { SoundCurve } from './curveGeometry';
import { getCachedImage, getImageKey, requestImage } from './curveImageCache';

interface CurveImageProps {
  curve: SoundCurve;
  size: number;
  isMuted?: boolean;
}

/** A cached bitmap of `curve`, tinted by the theme. */
export function CurveImage({ curve, size, isMuted }: CurveImageProps): ReactElement {
  const colors = useColors();
  const key = getImageKey(curve, size);
  const [loadedImage, setLoadedImage] = useState<{ key: string; source: ImageURISource } | null>(
    null,
  );
  // A recycled list cell keeps the state of the previous sound, so the key must match.
  const source = loadedImage?.key === key ? loadedImage.source : getCachedImage(key);

  useEffect(() => {
    if (!source) {
      return requestImage({ curve, size, onLoad: image => setLoadedImage({ key, source: image }) });
    }
  }, [curve, size, key, source]);

  const style = { width: size, height: size };
  if (!source) {
    return <View style={style} />;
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
