export const clip = (text: string, length: number) =>
  text.length > length ? `${text.slice(0, length).replace(/[\ud800-\udbff]$/, '')}…` : text;

export const plural = (count: number, noun: string) => `${count} ${noun}${count === 1 ? '' : 's'}`;

export const capitalised = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

/** Two 32-bit hashes side by side, so that the lines of even a very large file do not collide. */
export function hashOf(text: string): string {
  let low = 0x811c9dc5;
  let high = text.length;
  for (let index = 0; index < text.length; index++) {
    const code = text.charCodeAt(index);
    low = Math.imul(low ^ code, 0x01000193);
    high = (Math.imul(high, 65599) + code) | 0;
  }
  return (low >>> 0).toString(36) + (high >>> 0).toString(36);
}

/** Lower-case letters and digits. */
export const uniqueId = () => Date.now().toString(36) + Math.random().toString(36).slice(2, 10);
