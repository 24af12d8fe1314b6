export { AnimatedCurve } from './AnimatedCurve';
export { CurveImage } from './CurveImage';
export { LOGO_CURVE } from './soundCurve';
export { SoundDrawing } from './SoundDrawing';
