export function addToGroup<K, V>(groups: Map<K, V[]>, key: K, value: V): void {
  const group = groups.get(key);
  if (group) group.push(value);
  else groups.set(key, [value]);
}

export function groupBy<K, V>(values: Iterable<V>, keyOf: (value: V) => K): Map<K, V[]> {
  const groups = new Map<K, V[]>();
  for (const value of values) addToGroup(groups, keyOf(value), value);
  return groups;
}

/** A test that answers true once for each copy of an item in `items`, so that duplicates count. */
export function multisetMatcher<T>(items: Iterable<T>): (item: T) => boolean {
  const left = new Map<T, number>();
  for (const item of items) left.set(item, (left.get(item) ?? 0) + 1);
  return (item) => {
    const copies = left.get(item);
    if (copies) left.set(item, copies - 1);
    return !!copies;
  };
}

/** `items` less one copy for each copy in `others`. */
export function subtract<T>(items: readonly T[], others: Iterable<T>): T[] {
  const take = multisetMatcher(others);
  return items.filter((item) => !take(item));
}

/** Computes once for each object, and lets go of the result with the object. */
export function memoizeWeak<K extends object, V>(compute: (key: K) => V): (key: K) => V {
  const results = new WeakMap<K, V>();
  return (key) => {
    let result = results.get(key);
    if (result === undefined) results.set(key, (result = compute(key)));
    return result;
  };
}

export const indexById = <T extends { id: number }>(items: readonly T[]) =>
  new Map(items.map((item) => [item.id, item]));

export const toggled = <T>(list: readonly T[], item: T) =>
  list.includes(item) ? list.filter((other) => other !== item) : [...list, item];
