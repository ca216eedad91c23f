import AsyncStorage from '@react-native-async-storage/async-storage';
import { type Place, device } from '../../../modules/plaindue-device';

const KEY = 'plaindue.folder';
const VERSION = 1;

let timesRemembered = 0;

export function rememberPlace({ address, label }: Place): Promise<void> {
  timesRemembered++;
  return AsyncStorage.setItem(KEY, JSON.stringify({ version: VERSION, address, label }));
}

async function storedPlace(): Promise<Place | null> {
  const text = await AsyncStorage.getItem(KEY);
  const { version, address, label }: Record<string, unknown> = JSON.parse(text ?? '{}');
  const hasAddress = typeof address === 'string' || address === null;
  return version === VERSION && hasAddress && typeof label === 'string' ? { address, label } : null;
}

/** Follows a folder that was moved or renamed, unless the user chooses another meanwhile. */
async function renew({ address, label }: Place) {
  if (address === null) return;
  const before = timesRemembered;
  const now = await device.describe(address);
  if (timesRemembered === before && (now.address !== address || now.label !== label))
    await rememberPlace(now);
}

export async function recallPlace(): Promise<Place | null> {
  const place = await storedPlace().catch(() => null);
  // Not awaited, so that a slow provider cannot hold up the launch. The first read reports any failure.
  if (place) renew(place).catch(() => {});
  return place;
}
