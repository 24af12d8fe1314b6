import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { subscribeToOwnerChange } from '../account/session';
import type { Catalog } from '../catalog/Catalog';
import type { StoredState } from '../settings/storedState';
import { subscribeToResumption } from '../utilities/subscribeToResumption';
import { createTaskQueue } from '../utilities/taskQueue';
import type { DownloadJob } from './downloadStatus';
import { transferPack, type TransferDependencies } from './transferPack';

export const storedQueueSchema = z.object({ packIds: z.array(z.string()).catch([]) });

export interface DownloadsState {
  /** By pack id. */
  readonly jobs: ReadonlyMap<string, DownloadJob>;
}

export interface DownloadsDependencies extends TransferDependencies {
  readonly catalog: Pick<Catalog, 'store' | 'refresh'>;
  /** The unfinished downloads, which the next launch queues again. */
  readonly storedQueue: StoredState<z.infer<typeof storedQueueSchema>>;
}

/** True when the cause can pass without the user, so that the job resumes by itself. */
function isInterrupted(job: DownloadJob): boolean {
  return job.state === 'failed' && (job.failure === 'offline' || job.failure === 'interrupted');
}

/** Downloads packs one at a time, whichever screen is open. */
export class PackDownloads {
  readonly store = createStore<DownloadsState>(() => ({ jobs: new Map() }));
  private readonly enqueueTask = createTaskQueue();
  /** Holds a controller for each queued or running job. */
  private readonly controllers = new Map<string, AbortController>();
  private unsubscribers: (() => void)[] = [];

  constructor(private readonly dependencies: DownloadsDependencies) {}

  start(): void {
    const { platform, session, storedQueue } = this.dependencies;
    this.unsubscribers = [
      subscribeToResumption(platform, () => this.resumeInterruptedJobs()),
      subscribeToOwnerChange(session, () => this.cancelPaidJobs()),
    ];
    storedQueue.store.getState().packIds.forEach(packId => this.downloadPack(packId));
  }

  dispose(): void {
    this.unsubscribers.forEach(unsubscribe => unsubscribe());
    this.controllers.forEach(controller => controller.abort());
  }

  /** Queues a first download, an update or a retry. It never rejects: the outcome is in the store. */
  async downloadPack(packId: string): Promise<void> {
    if (this.controllers.has(packId)) {
      return;
    }
    const controller = new AbortController();
    this.controllers.set(packId, controller);
    this.setJob(packId, { state: 'queued' });
    await this.enqueueTask(() => this.runJob(packId, controller.signal));
  }

  /** Stops a download or dismisses its failure. An installed version stays. */
  cancelDownload(packId: string): void {
    this.controllers.get(packId)?.abort();
    this.controllers.delete(packId);
    this.setJob(packId, null);
  }

  /** Deletes the pack's samples. Its presets stay, disabled until it is downloaded again. */
  async removePack(packId: string): Promise<void> {
    this.cancelDownload(packId);
    await this.dependencies.packStorage.removePack(packId);
  }

  private async runJob(packId: string, signal: AbortSignal): Promise<void> {
    const { catalog, packStorage, performanceGate } = this.dependencies;
    await performanceGate.waitUntilIdle();
    if (signal.aborted) {
      return;
    }
    const pack = catalog.store.getState().packs.get(packId);
    if (!pack?.sha256 || packStorage.getInstalledPack(packId)?.sha256 === pack.sha256) {
      this.cancelDownload(packId);
      return;
    }
    this.setJob(packId, { state: 'downloading', receivedBytes: 0 });
    const failure = await transferPack(this.dependencies, pack, {
      signal,
      onProgress: receivedBytes => this.reportProgress(packId, receivedBytes, signal),
    });
    if (failure === 'corrupt') {
      // The usual cause is a pack published after the last refresh: a retry needs its checksum.
      await catalog.refresh();
    }
    if (!signal.aborted) {
      this.controllers.delete(packId);
      this.setJob(packId, failure && { state: 'failed', failure });
    }
  }

  private reportProgress(packId: string, receivedBytes: number, signal: AbortSignal): void {
    // A store write renders the pack's row, even underneath Live Mode.
    if (!signal.aborted && !this.dependencies.performanceGate.store.getState().isLive) {
      this.store.setState(({ jobs }) => ({
        jobs: new Map(jobs).set(packId, { state: 'downloading', receivedBytes }),
      }));
    }
  }

  private setJob(packId: string, job: DownloadJob | null): void {
    const jobs = new Map(this.store.getState().jobs);
    if (job) {
      jobs.set(packId, job);
    } else {
      jobs.delete(packId);
    }
    this.store.setState({ jobs });
    const packIds = [...jobs]
      .filter(([, candidate]) => candidate.state !== 'failed' || isInterrupted(candidate))
      .map(([id]) => id);
    void this.dependencies.storedQueue.update({ packIds });
  }

  private resumeInterruptedJobs(): void {
    for (const [packId, job] of this.store.getState().jobs) {
      if (isInterrupted(job)) {
        void this.downloadPack(packId);
      }
    }
  }

  /** A paid download belongs to the account that asked for it. */
  private cancelPaidJobs(): void {
    const { packs } = this.dependencies.catalog.store.getState();
    for (const packId of this.store.getState().jobs.keys()) {
      if (!packs.get(packId)?.free) {
        this.cancelDownload(packId);
      }
    }
  }
}
