import { createStore } from 'zustand/vanilla';
import type { SoundPack } from '../catalog/catalogTypes';
import type { FileSystem } from '../platform/fileSystem';
import { PackFormatError, readPackIndex, type ByteReader, type PackIndex } from './packFile';

export interface InstalledPack {
  readonly fileName: string;
  readonly sha256: string;
  readonly index: PackIndex;
}

export interface PackStorageState {
  /** By pack id. */
  readonly installedPacks: ReadonlyMap<string, InstalledPack>;
}

export const PARTIAL_FILE_SUFFIX = '.part';
/** `<pack id>.<version>.<SHA-256>.vpk` */
const FILE_NAME_PATTERN = /^([\w-]+)\.(\d+)\.([0-9a-f]{64})\.vpk$/;

/**
 * The installed pack files. The directory is the only record of them, so the app cannot disagree
 * with the disk after a crash or a restored backup.
 */
export class PackStorage {
  readonly store = createStore<PackStorageState>(() => ({ installedPacks: new Map() }));

  constructor(private readonly fileSystem: FileSystem) {}

  /** Finds the installed packs, and deletes partial, superseded and malformed files. */
  async load(): Promise<void> {
    const fileNames = await this.fileSystem.listFileNames();
    for (const fileName of fileNames.filter(name => name.endsWith(PARTIAL_FILE_SUFFIX))) {
      await this.fileSystem.deleteFile(fileName);
    }
    const matchesByVersion = fileNames
      .map(fileName => FILE_NAME_PATTERN.exec(fileName))
      .filter(match => match !== null)
      .sort((first, second) => Number(first[2]) - Number(second[2]));
    for (const [fileName, packId, , sha256] of matchesByVersion) {
      try {
        const index = await readPackIndex(this.createReader(fileName));
        await this.replaceInstalledPack(packId, { fileName, sha256, index });
      } catch (error) {
        // Any other read error can be temporary, so the file stays for the next launch.
        if (error instanceof PackFormatError || error instanceof RangeError) {
          await this.fileSystem.deleteFile(fileName);
        }
      }
    }
  }

  getInstalledPack(packId: string): InstalledPack | undefined {
    return this.store.getState().installedPacks.get(packId);
  }

  createReader(fileName: string): ByteReader {
    return (offset, byteLength) => this.fileSystem.readBytes(fileName, offset, byteLength);
  }

  /** Verifies the download first: on a `PackFormatError` the installed version is untouched. */
  async installPack(pack: SoundPack, partialFileName: string): Promise<void> {
    const sizeBytes = await this.fileSystem.getFileSize(partialFileName);
    if (sizeBytes !== pack.sizeBytes) {
      throw new PackFormatError(`sizeBytes must be ${pack.sizeBytes}, got ${sizeBytes}`);
    }
    const sha256 = await this.fileSystem.computeSha256(partialFileName);
    if (sha256 !== pack.sha256) {
      throw new PackFormatError(`sha256 must be ${pack.sha256}, got ${sha256}`);
    }
    const index = await readPackIndex(this.createReader(partialFileName));
    const fileName = `${pack.id}.${pack.version}.${sha256}.vpk`;
    await this.fileSystem.moveFile(partialFileName, fileName);
    await this.replaceInstalledPack(pack.id, { fileName, sha256, index });
  }

  async removePack(packId: string): Promise<void> {
    const installedPack = this.getInstalledPack(packId);
    if (installedPack) {
      await this.fileSystem.deleteFile(installedPack.fileName);
      const installedPacks = new Map(this.store.getState().installedPacks);
      installedPacks.delete(packId);
      this.store.setState({ installedPacks });
    }
  }

  private async replaceInstalledPack(packId: string, installedPack: InstalledPack): Promise<void> {
    const previous = this.getInstalledPack(packId);
    this.store.setState(({ installedPacks }) => ({
      installedPacks: new Map(installedPacks).set(packId, installedPack),
    }));
    if (previous && previous.fileName !== installedPack.fileName) {
      await this.fileSystem.deleteFile(previous.fileName);
    }
  }
}
