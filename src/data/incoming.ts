/** Addresses and shared text from outside. They only ever fill the add field: none changes a file by itself. */
import { incoming } from '../device/incoming';
import { logged } from '../lib/errorLog';
import { LONGEST_SHARED_TEXT, type SharedText, lineOfShare } from '../todotxt/line/sharedText';
import { splitLines } from '../todotxt/line/taskLine';
import { LONGEST_TYPED_TEXT, withText } from '../todotxt/line/typing';
import { showToast } from '../ui/toast';
import { currentDay } from './calendar';
import { focusCapture } from './capture';
import { isWithinLimit } from './editing';
import { openLists } from './services';
import { currentCapture, setCapture } from './stored/captureDrafts';

function fillAddField(shared: SharedText) {
  const line = lineOfShare(shared);
  const { typed } = currentCapture();
  // A draft that was there is kept, as a task of its own.
  const text = [typed.text.trimEnd(), splitLines(typed.text).includes(line) ? '' : line]
    .filter(Boolean)
    .join('\n');
  if (line.length > LONGEST_SHARED_TEXT) {
    showToast({
      message: 'That is too long to add. Shared text can have up to 10,000 characters.',
      failure: true,
    });
  } else if (isWithinLimit(text, LONGEST_TYPED_TEXT)) {
    setCapture({ typed: withText(typed, line ? text : typed.text, currentDay()), tab: 'tasks' });
    focusCapture('tasks');
  }
}

/** Text that arrives before there is a list waits for the first one. */
function whenThereIsAList(run: () => void) {
  if (openLists.current) return run();
  const stop = openLists.state.subscribe(({ current }) => {
    if (!current) return;
    stop();
    run();
  });
}

/** Takes any text that the address carries, and answers the address for the navigator. */
function receiveAddress(address: string): string {
  const shared = incoming.takeText(address);
  if (shared) whenThereIsAList(() => fillAddField(shared));
  return shared ? 'plaindue://tasks' : address;
}

export let firstAddress: string | null = null;

export async function receiveFirstAddress(): Promise<void> {
  const address = await incoming.firstAddress().catch(logged('reading the first address'));
  firstAddress = address && receiveAddress(address);
}

/** For a navigator that has started. One that is made later must not start from the same address. */
export function followAddresses(navigate: (address: string) => void): () => void {
  firstAddress = null;
  return incoming.onAddress((received) => {
    const address = receiveAddress(received);
    if (openLists.current) navigate(address);
  });
}
