import { liveOnTwoDevices } from '../support/twoDevices/life';
import { shareOfMergesThatAsk } from '../support/twoDevices/questions';

test.each([0, 250, 500, 750])(
  'nothing is lost, doubled, revived or misapplied in 250 lives from seed %i',
  async (first) => {
    for (let seed = first; seed < first + 250; seed++)
      await expect(liveOnTwoDevices(seed)).resolves.toBeGreaterThan(0);
  },
  120_000,
);

test('under 1% of merges on lifelike lists ask the user anything', async () => {
  expect(await shareOfMergesThatAsk(1000)).toBeLessThan(0.01);
}, 120_000);
