import { createStandIns } from '../../dev/standIns/createStandIns';
import { FakeBilling } from '../../dev/standIns/FakeBilling';
import { MemoryFileSystem } from '../../dev/standIns/MemoryFileSystem';
import { createMemoryStorage, createPlainTokenStorage } from '../../dev/standIns/memoryStorage';
import { createHostAudio } from '../audioEngine/hostAudio';
import { openNodeSqlConnection } from './nodeSqlConnection';

/**
 * Returns one simulated phone. Its storage outlives a runtime, so constructing services from it
 * again simulates a restart. It is offline unless `apiBaseUrl` names a server that the test started.
 */
export function createTestPlatform({ apiBaseUrl = '' } = {}) {
  const standIns = createStandIns();
  standIns.network.setOnline(apiBaseUrl !== '');
  const connection = openNodeSqlConnection();
  return {
    ...standIns,
    apiBaseUrl,
    openSqlConnection: async () => ({ ...connection, close() {} }),
    audio: createHostAudio(),
    fileSystem: new MemoryFileSystem(),
    billing: new FakeBilling(createMemoryStorage()),
    keyValueStorage: createMemoryStorage(),
    tokenStorage: createPlainTokenStorage(createMemoryStorage()),
  };
}
