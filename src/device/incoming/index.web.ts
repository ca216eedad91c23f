import { type Incoming, sharedTextIn } from './types';

export const incoming: Incoming = {
  firstAddress: async () => location.href,
  onAddress: () => () => {},
  takeText(address) {
    const { pathname, hash } = new URL(address);
    if (pathname !== '/add') return null;
    // Text is read from the fragment alone, which no server sees, and it is not left in the history.
    history.replaceState(null, '', '/');
    return sharedTextIn(hash.slice(1));
  },
};
