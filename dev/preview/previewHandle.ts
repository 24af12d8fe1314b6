import type { Runtime } from '../../src/runtime/createRuntime';
import type { PreviewPlatform } from './createPreviewPlatform';

/** The phone page posts this to its parent once `window.preview` is set. */
export const PREVIEW_READY_MESSAGE = 'previewReady';

/** What the phone page exposes to the preview panel and to browser tests. */
export interface PreviewHandle {
  readonly platform: PreviewPlatform;
  readonly runtime: Runtime;
}

declare global {
  interface Window {
    preview?: PreviewHandle;
    /** Set by a test before the page loads, to prepare the stand-ins before the app starts. */
    configurePlatform?: (platform: PreviewPlatform) => void | Promise<void>;
  }
}
