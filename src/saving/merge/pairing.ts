import { type Sliced, eachInSlices, groupInSlices } from '../../lib/slices';
import type { TaskLine } from '../../todotxt/line/taskLine';

export const UNMATCHED = -1;

export function unmatched(partners: Int32Array): number[] {
  const indexes: number[] = [];
  for (let at = partners.indexOf(UNMATCHED); at >= 0; at = partners.indexOf(UNMATCHED, at + 1))
    indexes.push(at);
  return indexes;
}

/** For each new line, the index of its known line, and the other way round. */
class Pairing {
  readonly knownOf: Int32Array;
  readonly lineOf: Int32Array;

  constructor(known: number, lines: number) {
    this.knownOf = new Int32Array(lines).fill(UNMATCHED);
    this.lineOf = new Int32Array(known).fill(UNMATCHED);
  }

  join(known: number, line: number) {
    this.knownOf[line] = known;
    this.lineOf[known] = line;
  }
}

const LOOK_AHEAD = 8;
const CONVINCING_RUN = 3;

/** Walks both lists side by side, so that a duplicate is told from its twin by its neighbours. */
function joinInStep(known: readonly TaskLine[], raws: readonly string[], pairing: Pairing) {
  let knownEnd = known.length;
  let lineEnd = raws.length;
  const equal = (old: number, line: number) =>
    old < knownEnd && line < lineEnd && known[old]?.raw === raws[line];

  let old = 0;
  let line = 0;
  while (equal(old, line)) pairing.join(old++, line++);
  while (knownEnd > old && lineEnd > line && equal(knownEnd - 1, lineEnd - 1))
    pairing.join(--knownEnd, --lineEnd);

  for (;;) {
    let best = { score: 0, old, line };
    for (let skipOld = 0; skipOld < LOOK_AHEAD; skipOld++) {
      for (let skipLine = 0; skipLine < LOOK_AHEAD; skipLine++) {
        let run = 0;
        while (run < CONVINCING_RUN && equal(old + skipOld + run, line + skipLine + run)) run++;
        // The longest run wins, then the nearest, then the one most like an edit in place.
        const score = run * 1000 - Math.max(skipOld, skipLine) * 10 - Math.abs(skipOld - skipLine);
        if (score > best.score) best = { score, old: old + skipOld, line: line + skipLine };
      }
    }
    if (!best.score) return;
    ({ old, line } = best);
    while (equal(old, line)) pairing.join(old++, line++);
  }
}

/** Pairs the lines that are byte for byte the same. */
export function* pairUnchanged(known: readonly TaskLine[], raws: readonly string[]): Sliced<Pairing> {
  const pairing = new Pairing(known.length, raws.length);
  joinInStep(known, raws, pairing);
  const spare = yield* groupInSlices(unmatched(pairing.lineOf).reverse(), (index) => known[index]!.raw);
  yield* eachInSlices(spare.size ? unmatched(pairing.knownOf) : [], (line) => {
    const index = spare.get(raws[line]!)?.pop();
    if (index !== undefined) pairing.join(index, line);
  });
  return pairing;
}

/** When one of several identical lines in a row is gone, nothing says which. Those ranked highest are kept. */
export function chooseSurvivors(
  known: readonly TaskLine[],
  pairing: Pairing,
  rank: (line: TaskLine) => number,
) {
  let end = 0;
  for (const gone of unmatched(pairing.lineOf)) {
    if (gone < end) continue;
    let start = gone;
    while (known[start - 1]?.raw === known[gone]?.raw) start--;
    for (end = gone + 1; known[end]?.raw === known[gone]?.raw;) end++;
    if (end - start === 1) continue;

    const run = Array.from({ length: end - start }, (_, offset) => start + offset);
    const lines = pairing.lineOf.slice(start, end).filter((line) => line !== UNMATCHED);
    pairing.lineOf.fill(UNMATCHED, start, end);
    run
      .sort((one, other) => rank(known[other]!) - rank(known[one]!))
      .slice(0, lines.length)
      .sort((one, other) => one - other)
      .forEach((index, nth) => pairing.join(index, lines[nth]!));
  }
}
