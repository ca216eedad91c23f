import { addListener, initial } from 'expo-quick-actions';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Linking } from 'react-native';
import type { SharedText } from '../../todotxt/line/sharedText';
import { type Incoming, sharedTextIn } from './types';

const addressOfShortcut = ({ id }: { id: string }) => `plaindue://${id}`;

function takeShare(): SharedText {
  const payloads = getSharedPayloads();
  clearSharedPayloads();
  const valuesOf = (type: string) =>
    payloads.filter(({ shareType }) => shareType === type).map(({ value }) => value);
  return { text: valuesOf('text').join('\n'), url: valuesOf('url')[0] };
}

export const incoming: Incoming = {
  firstAddress: async () => (initial ? addressOfShortcut(initial) : Linking.getInitialURL()),

  onAddress(listener) {
    const subscriptions = [
      Linking.addEventListener('url', ({ url }) => listener(url)),
      addListener((shortcut) => listener(addressOfShortcut(shortcut))),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },

  takeText(address) {
    const [, path, query = ''] = /^[\w-]+:\/\/\/?([\w-]+)\/?(?:[?#](.*))?$/s.exec(address) ?? [];
    if (path === 'expo-sharing') return takeShare();
    return path === 'add' ? sharedTextIn(query) : null;
  },
};
