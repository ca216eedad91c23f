import { openURL } from 'expo-linking';
import { Linking, Platform } from 'react-native';
import { showToast } from '../../ui/toast';
import { ask } from '../sheets';

// In a browser, expo-linking would replace the app's own page.
const open = (address: string) => (Platform.OS === 'web' ? Linking.openURL(address) : openURL(address));

export function confirmLink(address: string): void {
  const run = () =>
    open(address).catch(() => showToast({ message: 'No app here opens that link.', failure: true }));
  ask({ title: 'Open this link?', quote: address, answers: [{ label: 'Open', run }], decline: 'Cancel' });
}
