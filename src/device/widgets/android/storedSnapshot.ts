import AsyncStorage from '@react-native-async-storage/async-storage';
import { NO_SNAPSHOT } from '../face';
import { SNAPSHOT_VERSION } from '../identity';
import type { WidgetSnapshot } from '../types';

const KEY = 'widget-snapshot';

interface Stored {
  version: number;
  snapshot: WidgetSnapshot;
}

export const storeSnapshot = (snapshot: WidgetSnapshot) =>
  AsyncStorage.setItem(KEY, JSON.stringify({ version: SNAPSHOT_VERSION, snapshot } satisfies Stored));

/** Never fails: a widget that is not redrawn would go on showing an earlier day as today. */
export async function readSnapshot(): Promise<WidgetSnapshot> {
  try {
    const stored = JSON.parse((await AsyncStorage.getItem(KEY)) ?? 'null') as Stored | null;
    return stored?.version === SNAPSHOT_VERSION ? stored.snapshot : NO_SNAPSHOT;
  } catch {
    return NO_SNAPSHOT;
  }
}
