import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { addListener, initial } from 'expo-quick-actions';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { AppState } from 'react-native';
import type { SharedText } from '../../todotxt/line/sharedText';
import { type Incoming, sharedTextIn } from './types';

const SHARE_ADDRESS = 'plaindue://expo-sharing';
/** The library drops a shared link's title. Its patch passes that on as a payload of this type. */
const TITLE_TYPE = 'text/x-title';

/** iOS only. Android's shortcuts are links already. */
const addressOfShortcut = ({ id }: { id: string }) => `plaindue://${id}`;

/** A share can arrive with no address: before JavaScript listens, or when iOS does not let it open the app. */
const waitingShare = () => (getSharedPayloads().length ? SHARE_ADDRESS : null);

/**
 * React Native knows only the link that started the activity, gives it again after a reload, and drops any that
 * arrives while nothing listens. expo-linking keeps the newest until it is cleared.
 */
function takeWaitingAddress(): string | null {
  const link = getLinkingURL();
  clearInitialURL();
  return waitingShare() ?? link;
}

function takeShare(): SharedText {
  const payloads = getSharedPayloads();
  clearSharedPayloads();
  const valuesOf = (kind: 'title' | 'text' | 'url') =>
    payloads
      .filter(({ shareType, mimeType }) => (mimeType === TITLE_TYPE ? 'title' : shareType) === kind)
      .map(({ value }) => value);
  return { title: valuesOf('title')[0], text: valuesOf('text').join('\n'), url: valuesOf('url')[0] };
}

export const incoming: Incoming = {
  firstAddress: async () => takeWaitingAddress() ?? (initial ? addressOfShortcut(initial) : null),

  onAddress(listener) {
    const report = (address: string | null) => address && listener(address);
    const subscriptions = [
      addEventListener('url', ({ url }) => {
        clearInitialURL();
        listener(url);
      }),
      addListener((shortcut) => listener(addressOfShortcut(shortcut))),
      AppState.addEventListener('change', (state) => state === 'active' && report(waitingShare())),
    ];
    // Android can make a new activity, for a new address, in a runtime that has had its first address already.
    report(takeWaitingAddress());
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },

  takeText(address) {
    const [, path, query = ''] = /^[\w-]+:\/\/\/?([\w-]+)\/?(?:[?#](.*))?$/s.exec(address) ?? [];
    if (path === 'expo-sharing') return takeShare();
    return path === 'add' ? sharedTextIn(query) : null;
  },
};
