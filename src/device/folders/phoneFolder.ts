import { AppState, Platform } from 'react-native';
import { type Place, device, iosDevice } from '../../../modules/plaindue-device';
import { type Bytes, MAX_FILE_BYTES } from '../../saving/files/fileAccess';
import { throwFileError } from './nativeErrors';
import { forgetPlace, recallPlace, rememberPlace } from './rememberedPlace';
import { type DeviceFolder, type Folders, SINGLE_FILE_LABEL } from './types';

const POLL_MS = 10_000;

/** Providers do not reliably announce a change. */
function pollWhileInFront(onChange: () => void) {
  const timer = setInterval(() => {
    if (AppState.currentState === 'active') onChange();
  }, POLL_MS);
  return () => clearInterval(timer);
}

async function takeHiddenVersions({ address }: Place, name: string, keep: (bytes: Bytes) => Promise<void>) {
  for (const version of await iosDevice.conflictVersions(address, name)) {
    await keep(await iosDevice.readConflictVersion(address, name, version, MAX_FILE_BYTES));
    await iosDevice.resolveConflictVersion(address, name, version);
  }
}

export function folderAt(place: Place): DeviceFolder {
  const { address, label, isFile } = place;
  const about = <T>(name: string, call: Promise<T>) => call.catch((error) => throwFileError(error, name));
  return {
    address,
    label: isFile ? SINGLE_FILE_LABEL : label,
    onlyFile: isFile ? label : undefined,
    atomic: Platform.OS === 'ios',
    list: () => device.list(address).catch(throwFileError),
    size: (name) => about(name, device.size(address, name)),
    read: (name, from = 0) => about(name, device.read(address, name, from, MAX_FILE_BYTES)),
    write: (name, bytes, expected, from = 0) =>
      about(name, device.write(address, name, from, bytes, expected)),
    takeHiddenVersions:
      Platform.OS === 'ios' ? (name, keep) => about(name, takeHiddenVersions(place, name, keep)) : undefined,
    remember: (key) => rememberPlace(key, place).catch(throwFileError),
    holdsSameFile: async (other, name) =>
      address === other.address ||
      (await device.identify(address, name)) ===
        (await device.identify(other.address as Place['address'], name)),
    watch: pollWhileInFront,
  };
}

export const rememberedFolders: Pick<Folders, 'canPick' | 'recall' | 'forget'> = {
  canPick: true,
  forget: forgetPlace,
  async recall(key) {
    const place = await recallPlace(key);
    return place && folderAt(place);
  },
};
