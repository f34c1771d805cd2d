import { runSimulation } from './simulation';

// Runs SEED_COUNT simulations from FIRST_SEED and exits with code 1 if any fails.

function readPositiveInteger(name, defaultValue) {
  const value = Number(process.env[name] ?? defaultValue);
  if (!Number.isInteger(value) || value < 1) {
    throw new RangeError(`${name} must be a positive integer, got ${JSON.stringify(process.env[name])}`);
  }
  return value;
}

async function runSeeds(firstSeed, seedCount) {
  const totals = {};
  let failureCount = 0;
  for (let seed = firstSeed; seed < firstSeed + seedCount; seed += 1) {
    try {
      const counts = await runSimulation(seed);
      for (const [name, count] of Object.entries(counts)) totals[name] = (totals[name] ?? 0) + count;
    } catch (error) {
      failureCount += 1;
      console.error(`seed ${seed} failed: ${error.message}`);
    }
  }
  console.log(`${seedCount - failureCount} of ${seedCount} seeds passed, starting at seed ${firstSeed}`, totals);
  process.exitCode = failureCount === 0 ? 0 : 1;
}

runSeeds(readPositiveInteger('FIRST_SEED', 1), readPositiveInteger('SEED_COUNT', 1000));
