/** Works out which line of a changed file is which known task, in linear time. */
import { groupBy } from '../../lib/collections';
import { type TaskLine, parseLine, parseLines } from '../../todotxt/line/taskLine';
import { keyIgnoringTokens, isRewording, keyIgnoringStatus } from './sameTask';

const LOOK_AHEAD = 8;
const CONVINCING_RUN = 3;
const UNMATCHED = -1;

/** For each line of the file, the index of its known line, and the other way round. */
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

  /** Pairs what is left by a key, in order. With `onlyIfAlone`, a key that is not unique pairs nothing. */
  joinBy(keyOfKnown: (index: number) => string, keyOfLine: (index: number) => string, onlyIfAlone = false) {
    const spare = groupBy(unmatched(this.lineOf), keyOfKnown);
    if (!spare.size) return;
    for (const [key, lines] of groupBy(unmatched(this.knownOf), keyOfLine)) {
      const known = spare.get(key) ?? [];
      if (onlyIfAlone && known.length + lines.length > 2) continue;
      known.slice(0, lines.length).forEach((index, nth) => this.join(index, lines[nth]!));
    }
  }
}

function unmatched(partners: Int32Array): number[] {
  const indexes: number[] = [];
  for (let at = partners.indexOf(UNMATCHED); at >= 0; at = partners.indexOf(UNMATCHED, at + 1))
    indexes.push(at);
  return indexes;
}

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

/** When one of a run of identical lines is gone, nothing says which. Those ranked lowest are taken to be. */
function chooseSurvivors(known: readonly TaskLine[], pairing: Pairing, rank: (line: TaskLine) => number) {
  let end = 0;
  for (const gone of unmatched(pairing.lineOf)) {
    if (gone < end) continue;
    let start = gone;
    while (known[start - 1]?.raw === known[gone]?.raw) start--;
    for (end = gone + 1; known[end]?.raw === known[gone]?.raw;) end++;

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

export interface Alignment {
  /** The file's lines. An unchanged line keeps its object, and an edited one its id. */
  lines: TaskLine[];
  /** Those of them that are new or edited. */
  fresh: TaskLine[];
  /** The ids of the edited ones. */
  edited: Set<number>;
  /** The known lines that have no successor. */
  gone: TaskLine[];
}

export function align(
  known: readonly TaskLine[],
  raws: readonly string[],
  rank = (_: TaskLine) => 0,
): Alignment {
  if (!known.length) {
    const lines = parseLines(raws);
    return { lines, fresh: lines, edited: new Set(), gone: [] };
  }
  const pairing = new Pairing(known.length, raws.length);
  const oldAt = (index: number) => known[index]!;
  joinInStep(known, raws, pairing);
  pairing.joinBy(
    (old) => oldAt(old).raw,
    (line) => raws[line]!,
  );

  const parsed = new Map(unmatched(pairing.knownOf).map((line) => [line, parseLine(raws[line]!)]));
  for (const keyOf of [keyIgnoringStatus, keyIgnoringTokens]) {
    pairing.joinBy(
      (old) => keyOf(oldAt(old)),
      (line) => keyOf(parsed.get(line)!),
      keyOf === keyIgnoringTokens,
    );
  }
  for (const line of unmatched(pairing.knownOf)) {
    const above = pairing.knownOf[line - 1];
    const old = above === undefined ? 0 : above + 1;
    const vacant = above !== UNMATCHED && pairing.lineOf[old] === UNMATCHED;
    if (vacant && isRewording(oldAt(old), parsed.get(line)!, old === known.length - 1))
      pairing.join(old, line);
  }
  chooseSurvivors(known, pairing, rank);

  const fresh: TaskLine[] = [];
  const edited = new Set<number>();
  const lines = raws.map((raw, index) => {
    const old = known[pairing.knownOf[index]!];
    if (old?.raw === raw) return old;
    const line = old ? { ...parsed.get(index)!, id: old.id } : parsed.get(index)!;
    fresh.push(line);
    if (old) edited.add(old.id);
    return line;
  });
  return { lines, fresh, edited, gone: unmatched(pairing.lineOf).map(oldAt) };
}
