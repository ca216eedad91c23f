import { tokensOf } from './tokens';

const nameKeys = new Map<string, string>();

/** `+House` and `+house` are one project. The key is cached, because `normalize` crosses into Java on Android. */
export function nameKey(name: string): string {
  let key = nameKeys.get(name);
  if (key === undefined) nameKeys.set(name, (key = name.toLowerCase().normalize()));
  return key;
}

export const sameName = (one: string, other: string) => nameKey(one) === nameKey(other);

export const NAME_TYPES = [
  { sign: '+', field: 'projects' },
  { sign: '@', field: 'contexts' },
] as const;

/** Whether the text, sign included, reads as one project or context and nothing else. */
export function isName(text: string): boolean {
  const [token] = tokensOf(text);
  return !!token && token.type !== 'tag' && token.start === 0 && token.end === text.length;
}
