import { liveOneLife } from '../support/savingModel';

test('no line is lost, doubled or revived in 1,000 seeded sequences', async () => {
  for (let seed = 0; seed < 1000; seed++) await expect(liveOneLife(seed)).resolves.toBeGreaterThan(0);
});

test.each([1, 2, 3, 4, 5, 6, 7, 8])('nor with a crash at each step of sequence %i', async (seed) => {
  const steps = await liveOneLife(seed, -1);
  for (let step = 0; step < steps; step++)
    await expect(liveOneLife(seed, step)).resolves.toBeGreaterThan(step);
});
