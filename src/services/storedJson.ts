import * as v from 'valibot';
import type {KeyValueStorage} from '../types/platformServices';

/** Returns null when `key` is absent, or its value is not JSON that matches `schema`. */
export async function readStoredJson<Output>(
  storage: KeyValueStorage,
  key: string,
  schema: v.GenericSchema<unknown, Output>,
): Promise<Output | null> {
  const result = v.safeParse(
    v.pipe(v.string(), v.parseJson(), schema),
    await storage.getItem(key),
  );
  return result.success ? result.output : null;
}
