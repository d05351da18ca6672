import { startControlledServer } from '../../mobile/test/simulation/controlledServer';
import { runSimulation } from '../../mobile/test/simulation/runSimulation';
import { runScript } from './runScript';

const USAGE = 'Usage: npm run simulate -- <firstSeed> [lastSeed]';

runScript(async () => {
  const firstSeed = Number(process.argv[2]);
  const lastSeed = Number(process.argv[3] ?? firstSeed);
  if (!Number.isInteger(firstSeed) || !Number.isInteger(lastSeed) || lastSeed < firstSeed) {
    throw new Error(USAGE);
  }

  const failedSeeds: number[] = [];
  const appliedTypes = new Set<string>();
  const server = await startControlledServer();
  try {
    for (let seed = firstSeed; seed <= lastSeed; seed += 1) {
      try {
        const { savedCount, appliedMutations } = await runSimulation(server, seed);
        for (const { type } of appliedMutations) appliedTypes.add(type);
        console.log(`Seed ${seed} passed: ${savedCount} saved, ${appliedMutations.length} applied`);
      } catch (error) {
        failedSeeds.push(seed);
        console.error(`Seed ${seed} failed:`, error);
      }
    }
  } finally {
    await server.stop();
  }

  const passedCount = lastSeed - firstSeed + 1 - failedSeeds.length;
  console.log(`${passedCount} seeds passed, and applied ${appliedTypes.size} mutation types`);
  if (failedSeeds.length > 0) throw new Error(`Failed seeds: ${failedSeeds.join(', ')}`);
});
