// The native halves of expo-sharing and expo-document-picker.
import { nativeModule, toText } from './bridge';
import { CACHE, putFile, readFile } from './fileSystem';

let shared;
let nextFile;
let copies = 0;

export const sharingModules = [
  nativeModule('ExpoSharing', {
    async shareAsync(uri, { mimeType }) {
      const bytes = readFile(uri);
      shared.push({ name: decodeURIComponent(uri.split('/').at(-1)), mimeType, bytes, text: toText(bytes) });
    },
  }),
  nativeModule('ExpoDocumentPicker', {
    async getDocumentAsync() {
      if (!nextFile) return { canceled: true, assets: null };
      const uri = `${CACHE}DocumentPicker/${++copies}.txt`;
      putFile(uri, nextFile.content);
      // Android gives no size when the provider does not know it.
      return { canceled: false, assets: [{ uri, name: nextFile.name }] };
    },
  }),
];

export const sharingControls = {
  shared: () => shared,
  /** Until this is called, the user cancels the file picker. */
  willPickFile(name, content) {
    nextFile = { name, content };
  },
};

export function resetSharing() {
  shared = [];
  nextFile = null;
}
