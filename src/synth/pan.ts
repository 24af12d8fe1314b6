// The phone's StereoPannerNode always has a stereo input: it moves one channel into the other.

function getMovedAngle(pan: number): number {
  return (Math.abs(pan) * Math.PI) / 2;
}

/** Returns the gain that keeps the power of a mono signal constant through a StereoPannerNode. */
export function getPanCompensation(pan: number): number {
  return 1 / Math.sqrt(1 + Math.sin(getMovedAngle(pan)));
}

/** Returns the left and right gains of a compensated StereoPannerNode; both are 1 at the centre. */
export function getPanGains(pan: number): [number, number] {
  const compensation = getPanCompensation(pan);
  const nearGain = (1 + Math.sin(getMovedAngle(pan))) * compensation;
  const farGain = Math.cos(getMovedAngle(pan)) * compensation;
  return pan < 0 ? [nearGain, farGain] : [farGain, nearGain];
}
