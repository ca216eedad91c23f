export function groupBy<K, V>(values: Iterable<V>, keyOf: (value: V) => K): Map<K, V[]> {
  const groups = new Map<K, V[]>();
  for (const value of values) {
    const key = keyOf(value);
    const group = groups.get(key);
    if (group) group.push(value);
    else groups.set(key, [value]);
  }
  return groups;
}

/** A test that answers true once for each copy of a text in `texts`, so that duplicates count. */
export function multisetMatcher(texts: Iterable<string>): (text: string) => boolean {
  const left = new Map<string, number>();
  for (const text of texts) left.set(text, (left.get(text) ?? 0) + 1);
  return (text) => {
    const copies = left.get(text);
    if (copies) left.set(text, copies - 1);
    return !!copies;
  };
}

/** `texts` less one copy for each copy in `others`. */
export function subtract(texts: readonly string[], others: Iterable<string>): string[] {
  const take = multisetMatcher(others);
  return texts.filter((text) => !take(text));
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

export function toggled(list: string[], item: string, same = (one: string, other: string) => one === other) {
  const rest = list.filter((other) => !same(item, other));
  return rest.length < list.length ? rest : [...list, item];
}
