import { AppState } from 'react-native';
import { type Place, device } from '../../../modules/plaindue-device';
import { MAX_FILE_BYTES } from '../../saving/files/fileAccess';
import { throwFileError } from './nativeErrors';
import { recallPlace, rememberPlace } from './rememberedPlace';
import type { DeviceFolder } from './types';

const POLL_MS = 10_000;

/** Providers do not reliably announce a change. */
function pollWhileInFront(onChange: () => void) {
  const timer = setInterval(() => {
    if (AppState.currentState === 'active') onChange();
  }, POLL_MS);
  return () => clearInterval(timer);
}

export function folderAt(place: Place): DeviceFolder {
  const { address, label } = place;
  return {
    label,
    list: () => device.list(address).catch(throwFileError),
    read: (name) => device.read(address, name, MAX_FILE_BYTES).catch((error) => throwFileError(error, name)),
    write: (name, bytes, expected) =>
      device.write(address, name, bytes, expected).catch((error) => throwFileError(error, name)),
    remember: () => rememberPlace(place).catch(throwFileError),
    watch: pollWhileInFront,
  };
}

export async function recallFolder(): Promise<DeviceFolder | null> {
  const place = await recallPlace();
  return place && folderAt(place);
}
