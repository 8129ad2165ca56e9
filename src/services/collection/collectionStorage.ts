import * as v from 'valibot';
import type {KeyValueStorage} from '../../types/platformServices';
import {getChangedChunks} from './chunks';
import {EMPTY_SNAPSHOT} from './snapshot';
import {
  catalogCardSchema,
  folderSchema,
  metadataSchema,
  ownedCardSchema,
  queuedEditSchema,
} from './storageSchemas';
import {createTaskQueue} from './taskQueue';
import type {
  CollectionSnapshot,
  LocalCollection,
  QueuedEdit,
  Table,
} from './types';

/** Separate versions, so that a new snapshot format never costs unsent edits. */
const SNAPSHOT_FORMAT_VERSION = 1;
const QUEUE_FORMAT_VERSION = 1;

const SNAPSHOT_TABLE_NAMES = ['folders', 'cards', 'catalogCards'] as const;

type Entry = [key: string, value: string];

export interface CollectionStorage {
  /** An invalid snapshot is dropped whole, to be downloaded again; an invalid queue chunk, alone. */
  readCollection(userId: string): Promise<LocalCollection>;
  /** Atomically writes the chunks that changed since the last successful read or write for `userId`. */
  writeCollection(userId: string, collection: LocalCollection): Promise<void>;
}

const getSnapshotPrefix = (userId: string) => `collection:${userId}:snapshot:`;
const getQueuePrefix = (userId: string) => `collection:${userId}:queue:`;

function indexRows<Row extends {id: string}>(rows: Row[]): Table<Row> {
  const table: Table<Row> = {};
  for (const row of rows) {
    table[row.id] = row;
  }
  return table;
}

function indexQueue(queue: QueuedEdit[]): Table<QueuedEdit> {
  return Object.fromEntries(queue.map(entry => [entry.edit.id, entry]));
}

function encodeMetadata(snapshot: CollectionSnapshot): string {
  const {version, exchangeRates, pricesFetchedAt, lastEditTime} = snapshot;
  return JSON.stringify({
    formatVersion: SNAPSHOT_FORMAT_VERSION,
    rows: [{version, exchangeRates, pricesFetchedAt, lastEditTime}],
  });
}

function encodeChunks(
  prefix: string,
  formatVersion: number,
  chunks: Map<number, unknown[]>,
): Entry[] {
  return [...chunks].map(([index, rows]) => [
    `${prefix}${index}`,
    JSON.stringify({formatVersion, rows}),
  ]);
}

function encodeChanges(
  userId: string,
  previous: LocalCollection,
  {snapshot, queue}: LocalCollection,
): Entry[] {
  const prefix = getSnapshotPrefix(userId);
  const entries = SNAPSHOT_TABLE_NAMES.flatMap(name =>
    encodeChunks(
      `${prefix}${name}:`,
      SNAPSHOT_FORMAT_VERSION,
      getChangedChunks<unknown>(previous.snapshot[name], snapshot[name]),
    ),
  );
  if (snapshot !== previous.snapshot) {
    entries.push([`${prefix}metadata`, encodeMetadata(snapshot)]);
  }
  const queueChunks = getChangedChunks(
    indexQueue(previous.queue),
    indexQueue(queue),
  );
  return entries.concat(
    encodeChunks(getQueuePrefix(userId), QUEUE_FORMAT_VERSION, queueChunks),
  );
}

export function createCollectionStorage(
  storage: KeyValueStorage,
): CollectionStorage {
  const runTask = createTaskQueue();
  let persisted: {userId: string; collection: LocalCollection} | null = null;

  async function getKeys(prefix: string): Promise<string[]> {
    return (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
  }

  async function readChunks<Row>(
    prefix: string,
    formatVersion: number,
    rowSchema: v.GenericSchema<unknown, Row>,
  ): Promise<{rows: Row[]; isValid: boolean}> {
    const chunkSchema = v.pipe(
      v.string(),
      v.parseJson(),
      v.object({
        formatVersion: v.literal(formatVersion),
        rows: v.array(rowSchema),
      }),
    );
    const values = await storage.getMany(await getKeys(prefix));
    const results = Object.values(values).map(value =>
      v.safeParse(chunkSchema, value),
    );
    return {
      rows: results.flatMap(result =>
        result.success ? result.output.rows : [],
      ),
      isValid: results.every(result => result.success),
    };
  }

  async function readSnapshot(userId: string): Promise<CollectionSnapshot> {
    const prefix = getSnapshotPrefix(userId);
    const readTable = <Row>(
      name: string,
      schema: v.GenericSchema<unknown, Row>,
    ) => readChunks(`${prefix}${name}`, SNAPSHOT_FORMAT_VERSION, schema);
    const tables = await Promise.all([
      readTable('metadata', metadataSchema),
      readTable('folders', folderSchema),
      readTable('cards', ownedCardSchema),
      readTable('catalogCards', catalogCardSchema),
    ]);
    const [metadataTable, folders, cards, catalogCards] = tables;
    const [metadata] = metadataTable.rows;
    if (metadata === undefined || !tables.every(table => table.isValid)) {
      await storage.removeMany(await getKeys(prefix));
      return EMPTY_SNAPSHOT;
    }
    return {
      ...metadata,
      folders: indexRows(folders.rows),
      cards: indexRows(cards.rows),
      catalogCards: indexRows(catalogCards.rows),
    };
  }

  async function readQueue(userId: string): Promise<QueuedEdit[]> {
    const {rows} = await readChunks(
      getQueuePrefix(userId),
      QUEUE_FORMAT_VERSION,
      queuedEditSchema,
    );
    return rows.sort(
      (first, second) =>
        Date.parse(first.edit.editedAt) - Date.parse(second.edit.editedAt),
    );
  }

  return {
    readCollection: userId =>
      runTask(async () => {
        const collection = {
          snapshot: await readSnapshot(userId),
          queue: await readQueue(userId),
        };
        persisted = {userId, collection};
        return collection;
      }),

    writeCollection: (userId, collection) =>
      runTask(async () => {
        if (persisted?.userId !== userId) {
          throw new Error(
            'writeCollection needs readCollection for its userId',
          );
        }
        const entries = encodeChanges(userId, persisted.collection, collection);
        if (entries.length > 0) {
          await storage.setMany(Object.fromEntries(entries));
        }
        persisted = {userId, collection};
      }),
  };
}
