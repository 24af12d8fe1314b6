/** The engine renders, and applies graph changes, in blocks of this many frames. */
export const RENDER_QUANTUM_FRAMES = 128;
