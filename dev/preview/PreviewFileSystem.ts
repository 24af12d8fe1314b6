import { MemoryFileSystem } from '../standIns/MemoryFileSystem';

const CACHE_NAME = 'versine-files';

function getCacheKey(fileName: string): string {
  return `/${encodeURIComponent(fileName)}`;
}

/** Keeps installed files in the browser's Cache Storage, so that they survive a page reload. */
export class PreviewFileSystem extends MemoryFileSystem {
  private constructor(private readonly cache: Cache) {
    super();
  }

  static async open(): Promise<PreviewFileSystem> {
    const cache = await caches.open(CACHE_NAME);
    const fileSystem = new PreviewFileSystem(cache);
    for (const request of await cache.keys()) {
      const response = await cache.match(request);
      if (response) {
        const fileName = decodeURIComponent(new URL(request.url).pathname.slice(1));
        fileSystem.files.set(fileName, new Uint8Array(await response.arrayBuffer()));
      }
    }
    return fileSystem;
  }

  override async moveFile(sourceName: string, destinationName: string): Promise<void> {
    await this.cache.put(getCacheKey(destinationName), new Response(this.getFile(sourceName)));
    await this.cache.delete(getCacheKey(sourceName));
    await super.moveFile(sourceName, destinationName);
  }

  override async deleteFile(fileName: string): Promise<void> {
    await this.cache.delete(getCacheKey(fileName));
    await super.deleteFile(fileName);
  }
}
