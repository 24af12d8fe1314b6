import type { ApiClient, ApiRequest } from '../../src/api/apiClient';
import { ApiError } from '../../src/api/ApiError';
import type { SoundPack } from '../../src/catalog/catalogTypes';
import type { NetworkMonitor } from '../../src/platform/network';
import { buildPack, buildPackFile, describePackFile } from './catalogBuilders';

interface VersionedRecord {
  id: string;
  version: number;
}

/** Answers catalogue, preview and download requests in memory. */
export class FakeCatalogServer {
  version = 0;
  readonly catalogCursors: number[] = [];
  readonly downloadRequests: RequestInit[] = [];
  /** Replaces the reply to every download. */
  downloadHandler: ((request: RequestInit) => Promise<Response>) | null = null;
  /** Fails every API request with this status. */
  errorStatus: number | null = null;
  private readonly packs = new Map<string, VersionedRecord>();
  private readonly sounds = new Map<string, VersionedRecord>();
  private readonly files = new Map<string, Uint8Array<ArrayBuffer>>();

  constructor(private readonly network: NetworkMonitor) {}

  readonly api: ApiClient = {
    resolveUrl: path => path,
    sendRequest: async <Body>(request: ApiRequest) => this.answerRequest(request) as Body,
  };

  readonly fetch: typeof fetch = async (url, request = {}) => {
    this.downloadRequests.push(request);
    return this.downloadHandler?.(request) ?? new Response(this.files.get(String(url)));
  };

  publish({ packs = [], sounds = [] }: { packs?: { id: string }[]; sounds?: { id: string }[] }) {
    const version = ++this.version;
    packs.forEach(pack => this.packs.set(pack.id, { ...pack, version }));
    sounds.forEach(sound => this.sounds.set(sound.id, { ...sound, version }));
  }

  publishSampledPack(
    audioBySampleSetId: Record<string, string>,
    overrides: Partial<SoundPack> = {},
  ) {
    const file = buildPackFile(audioBySampleSetId);
    const pack = buildPack({ ...describePackFile(file), ...overrides });
    this.files.set(`/packs/${pack.id}/download`, file);
    this.publish({ packs: [pack] });
  }

  private answerRequest({ url, params }: ApiRequest): unknown {
    if (!this.network.isOnline() || this.errorStatus !== null) {
      throw new ApiError(`The request to ${url} failed`, this.errorStatus);
    }
    if (url !== '/catalog') {
      return new Uint8Array(Buffer.from('preview')).buffer;
    }
    this.catalogCursors.push(params.since);
    const isChanged = (record: VersionedRecord) => record.version > params.since;
    return {
      version: this.version,
      packs: [...this.packs.values()].filter(isChanged),
      sounds: [...this.sounds.values()].filter(isChanged),
    };
  }
}
