import type { SharedText } from '../../todotxt/line/sharedText';

/** The ways into the app from outside: links, icon shortcuts and the share sheet. Each arrives as an address. */
export interface Incoming {
  /** The one that started the app. */
  firstAddress(): Promise<string | null>;
  /** Returns the way to stop. */
  onAddress(listener: (address: string) => void): () => void;
  /** What an address that opens the add field carries, given once. Null for any other address. */
  takeText(address: string): SharedText | null;
}

export function sharedTextIn(query: string): SharedText {
  const fields = new URLSearchParams(query);
  return { title: fields.get('title'), text: fields.get('text'), url: fields.get('url') };
}
