import type { KeyValueStorage, TokenStorage } from '../../src/platform/storage';

export function createMemoryStorage(): KeyValueStorage {
  const items = new Map<string, string>();
  return {
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => {
      items.set(key, value);
    },
  };
}

/** Keeps the token unencrypted in `storage`. */
export function createPlainTokenStorage(storage: KeyValueStorage): TokenStorage {
  return {
    readToken: async () => (await storage.getItem('token')) || null,
    writeToken: token => storage.setItem('token', token),
    deleteToken: () => storage.setItem('token', ''),
  };
}
