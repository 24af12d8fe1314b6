import type { Platform } from '../platform/Platform';
import { createRuntime, type Runtime } from './createRuntime';

export type RuntimeLoader = () => Promise<Runtime>;

/**
 * Android can remount the React tree while the process lives on, so every call shares one runtime.
 * A call after a failure tries again.
 */
export function createRuntimeLoader(platform: Platform): RuntimeLoader {
  let runtimePromise: Promise<Runtime> | null = null;
  return () => {
    runtimePromise ??= createRuntime(platform).catch(error => {
      runtimePromise = null;
      throw error;
    });
    return runtimePromise;
  };
}
