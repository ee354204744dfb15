import type {
  KeychainService,
  KeyValueStorage,
} from '../../../src/types/services';

/** Stores each value in localStorage as `<namespace>/<key>`. */
export const createLocalStorage = (namespace: string): KeyValueStorage => {
  const prefix = `${namespace}/`;
  const readValue = (key: string): string | null =>
    localStorage.getItem(prefix + key);
  const writeValue = (key: string, value: string): void =>
    localStorage.setItem(prefix + key, value);

  return {
    getItem: async key => readValue(key),
    setItem: async (key, value) => writeValue(key, value),
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, readValue(key)])),
    setMany: async entries =>
      Object.entries(entries).forEach(([key, value]) => writeValue(key, value)),
    removeMany: async keys =>
      keys.forEach(key => localStorage.removeItem(prefix + key)),
    getAllKeys: async () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
  };
};

export const createLocalKeychain = (): KeychainService => {
  const storage = createLocalStorage('keychain');
  return {
    getSecret: key => storage.getItem(key),
    setSecret: (key, value) => storage.setItem(key, value),
    removeSecret: key => storage.removeMany([key]),
  };
};
