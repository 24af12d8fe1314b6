import type { SoundPack } from '../catalog/catalogTypes';
import type { InstalledPack } from './PackStorage';

export type DownloadFailure =
  | 'offline'
  | 'interrupted'
  | 'diskFull'
  | 'corrupt'
  | 'forbidden'
  | 'unauthorized'
  | 'server';

/** A download that the user asked for and that has not yet been installed or cancelled. */
export type DownloadJob =
  | { readonly state: 'queued' }
  | { readonly state: 'downloading'; readonly receivedBytes: number }
  | { readonly state: 'failed'; readonly failure: DownloadFailure };

/** The five download states. While an update is pending or failed, the installed version still plays. */
export type DownloadStatus = (DownloadJob | { readonly state: 'none' | 'ready' }) & {
  readonly isInstalled: boolean;
  readonly isUpdateAvailable: boolean;
};

export function getDownloadStatus(
  pack: SoundPack,
  job: DownloadJob | undefined,
  installedPack: InstalledPack | undefined,
): DownloadStatus {
  const hasSamples = pack.sha256 !== null;
  const isInstalled = installedPack !== undefined;
  return {
    ...(job ?? { state: isInstalled || !hasSamples ? 'ready' : 'none' }),
    isInstalled,
    isUpdateAvailable: isInstalled && hasSamples && installedPack.sha256 !== pack.sha256,
  };
}
