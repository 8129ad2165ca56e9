import type {
  KeyValueStorage,
  TokenStorage,
} from '../../src/types/platformServices';

/** The size at which Android can no longer read a value back. */
const MAX_VALUE_LENGTH = 2_000_000;

export function createMemoryTokenStorage(
  initialToken: string | null = null,
): TokenStorage {
  let storedToken = initialToken;

  return {
    getToken: async () => storedToken,
    async setToken(token) {
      storedToken = token;
    },
    async removeToken() {
      storedToken = null;
    },
  };
}

export function createMemoryKeyValueStorage(): KeyValueStorage {
  const values = new Map<string, string>();

  const readValue = (key: string) => {
    const value = values.get(key) ?? null;
    if (value !== null && value.length >= MAX_VALUE_LENGTH) {
      throw new Error(
        `value of key "${key}" has length ${value.length}; the limit is ${MAX_VALUE_LENGTH}`,
      );
    }
    return value;
  };

  return {
    getItem: async key => readValue(key),
    async setItem(key, value) {
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, readValue(key)])),
    async setMany(entries) {
      Object.entries(entries).forEach(([key, value]) => values.set(key, value));
    },
    async removeMany(keys) {
      keys.forEach(key => values.delete(key));
    },
    getAllKeys: async () => [...values.keys()],
  };
}
