import NativeBuildConfiguration from '../../specs/NativeBuildConfiguration';

/** Both native builds validate the address, and refuse one that is not HTTPS in a release. */
export function getApiBaseUrl(): string {
  return NativeBuildConfiguration.getApiUrl().replace(/\/+$/, '');
}
