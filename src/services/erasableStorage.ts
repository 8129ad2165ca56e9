import type {KeyValueStorage} from '../types/platformServices';

export interface ErasableStorage {
  keyValueStorage: KeyValueStorage;
  /** Removes every key that contains `userId`, and discards later writes to such keys. */
  eraseUserKeys(userId: string): Promise<void>;
}

export function createErasableStorage(
  storage: KeyValueStorage,
): ErasableStorage {
  const erasedUserIds: string[] = [];
  const pendingWrites = new Set<Promise<void>>();

  const isErasedKey = (key: string) =>
    erasedUserIds.some(userId => key.includes(userId));

  async function writeUnlessErased(keys: string[], write: () => Promise<void>) {
    if (keys.some(isErasedKey)) {
      return;
    }
    const pendingWrite = write();
    pendingWrites.add(pendingWrite);
    try {
      await pendingWrite;
    } finally {
      pendingWrites.delete(pendingWrite);
    }
  }

  return {
    keyValueStorage: {
      getItem: key => storage.getItem(key),
      getMany: keys => storage.getMany(keys),
      getAllKeys: () => storage.getAllKeys(),
      removeItem: key => storage.removeItem(key),
      removeMany: keys => storage.removeMany(keys),
      setItem: (key, value) =>
        writeUnlessErased([key], () => storage.setItem(key, value)),
      setMany: entries =>
        writeUnlessErased(Object.keys(entries), () => storage.setMany(entries)),
    },
    async eraseUserKeys(userId) {
      erasedUserIds.push(userId);
      await Promise.allSettled([...pendingWrites]);
      const keys = await storage.getAllKeys();
      await storage.removeMany(keys.filter(isErasedKey));
    },
  };
}
