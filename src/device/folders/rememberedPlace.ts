import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';
import { type Place, device } from '../../../modules/plaindue-device';
import { logged } from '../../lib/errorLog';
import { readJson } from '../../lib/json';

const STORED_PLACE = v.object({
  version: v.literal(1),
  address: v.nullable(v.string()),
  label: v.string(),
  isFile: v.optional(v.boolean()),
});

const storageKey = (key: string) => `plaindue.${key}`;

export const rememberPlace = (key: string, { address, label, isFile }: Place) =>
  AsyncStorage.setItem(storageKey(key), JSON.stringify({ version: 1, address, label, isFile }));

export const forgetPlace = (key: string) => AsyncStorage.removeItem(storageKey(key));

/** Follows a folder that was moved or renamed. */
async function renew(key: string, { address, label }: Place) {
  if (address === null) return;
  const now = await device.describe(address);
  if (now.address !== address || now.label !== label) await rememberPlace(key, now);
}

export async function recallPlace(key: string): Promise<Place | null> {
  const place = readJson(STORED_PLACE, await AsyncStorage.getItem(storageKey(key)));
  // Not awaited, so that a slow provider cannot hold up the launch. The first read reports any failure.
  if (place) renew(key, place).catch(logged('renewing a bookmark'));
  return place;
}
