// npm run test:soak -- [COUNT] [FIRST_SEED]. Runs both models on every core.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { liveOneLife } from './support/savingModel';
import { liveOnTwoDevices } from './support/twoDevices/life';
import { shareOfMergesThatAsk } from './support/twoDevices/questions';

const MODELS = { 'One device that crashes': liveOneLife, 'Two devices': liveOnTwoDevices };

async function failuresOf({ model, first, end, step }) {
  const failures = [];
  for (let seed = first; seed < end; seed += step)
    await MODELS[model](seed).catch(({ message }) => failures.push(message));
  return failures;
}

async function soak(count = 100_000, first = 0) {
  const step = availableParallelism();
  let failed = 0;
  for (const model of Object.keys(MODELS)) {
    const shares = Array.from({ length: step }, async (_, share) => {
      const worker = fork(process.argv[1]);
      worker.send({ model, first: first + share, end: first + count, step });
      return (await once(worker, 'message'))[0];
    });
    const failures = (await Promise.all(shares)).flat().sort((one, other) => one.length - other.length);
    for (const [place, failure] of failures.entries())
      console.error(place ? failure.split('\n')[0] : failure);
    console.log(`${model}: ${count - failures.length} passed, ${failures.length} failed`);
    failed += failures.length;
  }
  console.log(`Merges that ask anything: ${(100 * (await shareOfMergesThatAsk(count / 10))).toFixed(2)}%`);
  process.exitCode = failed ? 1 : 0;
}

if (process.send && process.env.SOAK_WORKER) {
  once(process, 'message').then(async ([job]) => process.send(await failuresOf(job), () => process.exit()));
} else {
  // Set first, so that a model which hangs does not pass.
  process.exitCode = 1;
  process.env.SOAK_WORKER = 'yes';
  soak(...process.argv.slice(2).map(Number));
}
