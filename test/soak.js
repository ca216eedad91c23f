// npm run test:soak -- [COUNT] [FIRST_SEED]
import { liveOneLife } from './support/savingModel';

async function soak(count = 100_000, first = 0) {
  const failures = [];
  for (let seed = first; seed < first + count; seed++)
    await liveOneLife(seed).catch((error) => failures.push(error));
  const [shortest] = failures.sort((one, other) => one.message.length - other.message.length);
  if (shortest) console.error(shortest);
  console.log(`${count - failures.length} passed, ${failures.length} failed`);
  process.exitCode = shortest ? 1 : 0;
}

process.exitCode = 1;
soak(...process.argv.slice(2).map(Number));
