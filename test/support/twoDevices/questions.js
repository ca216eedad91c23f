// How often a merge ends in a card, when both devices make a few everyday changes to a list of 40 to 200 tasks.
import { lifelikeLines } from '../../../dev/lifelike.mjs';
import { memoryFolders } from '../../stand-ins/memoryFolder';
import { Desk } from '../desk';
import { seeded } from '../seeded.mjs';

const without = (raw, pattern) => raw.replace(pattern, '');

/** Weighted as a day's use is: mostly ticks and new tasks. */
const CHANGES = [
  ...Array(8).fill((desk, index) => desk.tick(index)),
  ...Array(6).fill((desk, _, fresh) => desk.add(fresh)),
  ...Array(3).fill((desk, index) =>
    desk.set(index, `${without(desk.shown()[index], / due:\S+/)} due:2030-02-0${desk.name === 'a' ? 1 : 2}`),
  ),
  (desk, index) => desk.set(index, `(A) ${without(desk.shown()[index], /^\(.\) /)}`),
  (desk, index) =>
    desk.set(index, desk.shown()[index].replace('#', `${desk.name === 'a' ? 'again' : 'by post'} #`)),
  (desk, index) => desk.set(index, null),
];

async function mergeAsks(seed) {
  const { below, pick } = seeded(seed);
  memoryFolders.clear();
  const lines = lifelikeLines(46 + below(160), seed);
  const fresh = lines.splice(-6);
  const desks = [];
  for (const name of 'ab') {
    const desk = await Desk.with(`${lines.join('\n')}\n`, { name });
    for (let count = 1 + below(3); count--;) {
      const open = desk.shown().flatMap((raw, index) => (raw.startsWith('x ') ? [] : index));
      pick(CHANGES)(desk, pick(open), fresh.pop());
    }
    desks.push(desk);
  }
  await desks[0].elsewhere(`${desks[1].shown().join('\n')}\n`);
  return desks[0].notices.disputes.length + desks[0].notices.lostChanges.length > 0;
}

export async function shareOfMergesThatAsk(merges) {
  let asked = 0;
  for (let seed = 0; seed < merges; seed++) asked += Number(await mergeAsks(seed));
  return asked / merges;
}
