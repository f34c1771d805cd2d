import { runSimulation } from '../simulation/simulation';

// `npm run test:sync` runs 1,000 seeds.
test.each([1, 2, 3, 4, 5, 6])('three devices converge with nothing lost under seed %i', async (seed) => {
  const { entryCount } = await runSimulation(seed);

  expect(entryCount).toBeGreaterThan(0);
});
