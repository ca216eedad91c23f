import type { DeviceFolder } from '../device/folders/types';
import { TODO_KEY, queryClient, readAgain } from './queryClient';

const BEGIN_AFTER_MS = 500;
const CALM_MS = 150;

let timer: ReturnType<typeof setTimeout> | undefined;
let stop: (() => void) | undefined;

function readWhenCalm() {
  clearTimeout(timer);
  // A read that is under way may have missed this change.
  timer = setTimeout(
    () => (queryClient.isFetching({ queryKey: TODO_KEY }) ? readWhenCalm() : readAgain()),
    CALM_MS,
  );
}

/** Watches this folder in place of the last, once the launch is over. */
export function watchFolder(folder: DeviceFolder): void {
  stop?.();
  clearTimeout(timer);
  timer = setTimeout(() => {
    stop = folder.watch(readWhenCalm);
    readWhenCalm();
  }, BEGIN_AFTER_MS);
}
