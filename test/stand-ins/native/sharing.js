// The native halves of expo-sharing, as patched, and expo-document-picker.
import { defineNativeModule, emit, isIos, toText } from './bridge';
import { CACHE, putFile, readFile } from './fileSystem';
import { linkControls } from './links';

const SHARE_ADDRESS = 'plaindue://expo-sharing';

let shared;
let payloads;
let nextFile;
let copies = 0;

// There is no `getResolvedSharedPayloadsAsync`, which asks a link's server about it.
defineNativeModule('ExpoSharing', () => ({
  getSharedPayloads: () => payloads,
  clearSharedPayloads() {
    payloads = [];
  },
  async: {
    shareAsync(uri, { mimeType }) {
      const bytes = readFile(uri);
      shared.push({ name: decodeURIComponent(uri.split('/').at(-1)), mimeType, bytes, text: toText(bytes) });
    },
  },
}));

defineNativeModule('ExpoDocumentPicker', () => ({
  async: {
    getDocumentAsync() {
      if (!nextFile) return { canceled: true, assets: null };
      const uri = `${CACHE}DocumentPicker/${++copies}.txt`;
      putFile(uri, nextFile.content);
      // Android gives no size when the provider does not know it.
      return { canceled: false, assets: [{ uri, name: nextFile.name }] };
    },
  },
}));

export const sharingControls = {
  /** What the app has exported. */
  shared: () => shared,
  /** Until this is called, the user cancels Import's picker. */
  willImport(name, content) {
    nextFile = { name, content };
  },
  /** From another app. iOS may not let the extension open Plaindue, and then no address follows. */
  sendShare({ title, text, url }, { withAddress = true } = {}) {
    payloads = [
      { shareType: 'text', value: title, mimeType: 'text/x-title' },
      { shareType: 'text', value: text, mimeType: 'text/plain' },
      { shareType: 'url', value: url, mimeType: isIos ? 'text/html' : 'text/plain' },
    ].filter(({ value }) => value);
    // Android's intent has no address for expo-linking to keep.
    if (!isIos) emit('Linking', 'url', { url: SHARE_ADDRESS });
    else if (withAddress) linkControls.sendLink(SHARE_ADDRESS);
  },
};

/** iOS keeps a share in the app group, and Android in the process's memory. */
export function forgetShare() {
  if (!isIos) payloads = [];
}

export function resetSharing() {
  shared = [];
  payloads = [];
  nextFile = null;
}
