import { liveOnTwoDevices } from '../support/twoDevices/life';
import { shareOfMergesThatAsk } from '../support/twoDevices/questions';

test.each([0, 250, 500, 750])(
  'nothing is lost, doubled, revived or misapplied in 250 lives from seed %i',
  async (first) => {
    for (let seed = first; seed < first + 250; seed++)
      await expect(liveOnTwoDevices(seed)).resolves.toBeGreaterThan(0);
  },
);

// Each of these meets a case that comes up about once in 100,000 lives.
test.each([
  32221, 35105, 37415, 44992, 49462, 57989, 63750, 64025, 67434, 70502, 76927, 77925, 86778, 93955, 97376,
  98718,
])('nor in the rare life of seed %i', (seed) => expect(liveOnTwoDevices(seed)).resolves.toBeGreaterThan(0));

test('under 1% of merges on lifelike lists ask the user anything', async () => {
  expect(await shareOfMergesThatAsk(1000)).toBeLessThan(0.01);
});
