import type {Table} from './types';

/** At the limit of 50,000 rows, a chunk of catalog cards holds about 500 kB. */
const CHUNK_COUNT = 64;
const HASH_MULTIPLIER = 31;
const HASH_MODULUS = 1_000_003;

/** Part of the storage format: a change needs a new format version. */
function getChunkIndex(id: string): number {
  let hash = 0;
  for (let index = 0; index < id.length; index++) {
    hash = (hash * HASH_MULTIPLIER + id.charCodeAt(index)) % HASH_MODULUS;
  }
  return hash % CHUNK_COUNT;
}

/** Returns, by chunk index, all rows of each chunk in which a row's identity differs between the tables. */
export function getChangedChunks<Row>(
  previousTable: Table<Row>,
  table: Table<Row>,
): Map<number, Row[]> {
  const chunks = new Map<number, Row[]>();
  if (table === previousTable) {
    return chunks;
  }
  const ids = Object.keys(table);
  const changedIds = ids.filter(id => previousTable[id] !== table[id]);
  const deletedIds = Object.keys(previousTable).filter(id => !(id in table));
  for (const id of changedIds.concat(deletedIds)) {
    chunks.set(getChunkIndex(id), []);
  }
  if (chunks.size > 0) {
    for (const id of ids) {
      chunks.get(getChunkIndex(id))?.push(table[id]!);
    }
  }
  return chunks;
}
