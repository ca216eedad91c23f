import pLimit from 'p-limit';
import * as v from 'valibot';
import { readJson } from '../lib/json';

const FILE_PLACE = v.object({
  /** The key under which the device remembers the folder. */
  folder: v.string(),
  name: v.string(),
});

const LIST_RECORD = v.object({
  id: v.string(),
  todo: FILE_PLACE,
  /** Null for a single file, until its first archive. */
  done: v.nullable(FILE_PLACE),
  /** Whether Today, Upcoming, reminders, the badge and widgets cover it. */
  inToday: v.boolean(),
  /** When the user left it. What it has in private storage waits a while, in case they return. */
  leftAt: v.optional(v.number()),
});

export type FilePlace = v.InferOutput<typeof FILE_PLACE>;
export type ListRecord = v.InferOutput<typeof LIST_RECORD>;

/** Small values that last across restarts. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, text: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export const STORED_FORMAT = 2;

const KEY = 'plaindue.lists';
const STORED_LISTS = v.object({
  version: v.literal(STORED_FORMAT),
  current: v.string(),
  lists: v.array(LIST_RECORD),
});

export const readListRecords = async (keyValues: KeyValueStore) =>
  readJson(STORED_LISTS, await keyValues.getItem(KEY));

const queue = pLimit(1);

interface RecordChange {
  put?: readonly ListRecord[];
  forget?: string;
  current?: string;
}

/** Changes only what it is given, since another browser tab may have changed the rest. */
export const changeListRecords = (keyValues: KeyValueStore, { put = [], forget, current }: RecordChange) =>
  queue(async () => {
    const stored = await readListRecords(keyValues);
    const lists = [
      ...new Map([...(stored?.lists ?? []), ...put].map((list) => [list.id, list])).values(),
    ].filter(({ id }) => id !== forget);
    await keyValues.setItem(
      KEY,
      JSON.stringify({ version: STORED_FORMAT, current: current ?? stored?.current ?? '', lists }),
    );
  });
