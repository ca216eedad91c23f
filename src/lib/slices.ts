/** Long computations that can pause, so that a huge file does not hold up the user's next tap. */
import { addToGroup } from './collections';
import type { Timing } from './timing';

export type Sliced<Result> = Generator<void, Result, void>;

const SLICE_SIZE = 2000;

export function* eachInSlices<T>(items: readonly T[], visit: (item: T) => void): Sliced<void> {
  for (let start = 0; start < items.length; start += SLICE_SIZE) {
    if (start) yield;
    items.slice(start, start + SLICE_SIZE).forEach(visit);
  }
}

export function* flatMapInSlices<T, U>(items: readonly T[], map: (item: T) => readonly U[]): Sliced<U[]> {
  const results: U[] = [];
  yield* eachInSlices(items, (item) => results.push(...map(item)));
  return results;
}

export function* groupInSlices<K, V>(values: readonly V[], keyOf: (value: V) => K): Sliced<Map<K, V[]>> {
  const groups = new Map<K, V[]>();
  yield* eachInSlices(values, (value) => addToGroup(groups, keyOf(value), value));
  return groups;
}

export function runAtOnce<Result>(work: Sliced<Result>): Result {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
  }
}

const LONGEST_RUN_MS = 25;

export async function runWithPauses<Result>(work: Sliced<Result>, timing: Timing): Promise<Result> {
  for (let since = timing.now().getTime(); ;) {
    const step = work.next();
    if (step.done) return step.value;
    if (timing.now().getTime() - since < LONGEST_RUN_MS) continue;
    await timing.sleep(0);
    since = timing.now().getTime();
  }
}
