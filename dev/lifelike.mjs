import { seeded } from '../test/support/seeded.mjs';

const DOING = [
  'Ring',
  'Send',
  'Sort out',
  'Collect',
  'Draft',
  'Mend',
  'Cancel',
  'Ask about',
  'Überweisen',
  'Read',
];
const WHAT = [
  'the gas bill',
  'the **final** invoice',
  'new glasses',
  'the `backup` job',
  'the 9:45 train',
  'crème brûlée dishes',
  '来週の予定',
  'tomato plants 🍅',
  'https://example.com/ticket?id=7',
  '[the agenda](https://example.com/agenda)',
  'the reply from jo@example.com',
  'everything that the school asked for in its last letter, before the holidays begin',
];
const PROJECTS = [
  'Home',
  'Job',
  'Bills',
  'Trip',
  'Bike',
  'Club',
  'Kids',
  'Blog',
  'Move',
  'Gärtnern',
  'Study',
  'Band',
];
const CONTEXTS = ['calls', 'laptop', 'town', 'kitchen', 'office', 'someday'];

/** Made-up tasks with the mix of priorities, dates, names and markup that a well-used list has. */
export function lifelikeLines(count, seed, { doneShare = 0.1 } = {}) {
  const { below, chance, pick } = seeded(seed);
  const inDays = (days) => new Date(Date.now() + days * 86_400_000).toISOString().slice(0, 10);
  const lines = [];
  for (let number = 1; number <= count; number++) {
    let line = `${pick(DOING)} ${pick(WHAT)} #${number}`;
    if (chance(0.7)) line = `${inDays(-400 - below(300))} ${line}`;
    if (chance(doneShare)) line = `x ${inDays(-below(400))} ${line}`;
    else if (chance(0.35)) line = `(${pick('AABBCCDE')}) ${line}`;
    for (const share of [0.7, 0.1]) if (chance(share)) line += ` +${pick(PROJECTS)}`;
    if (chance(0.6)) line += ` @${pick(CONTEXTS)}`;
    if (chance(0.5)) line += ` due:${inDays(below(130) - 10)}${chance(0.2) ? ' rem:17:30' : ''}`;
    if (chance(0.12)) line += ` rec:${pick(['1d', '+1w', '3w', '+1m', '+1y'])}`;
    lines.push(line);
  }
  return lines;
}
