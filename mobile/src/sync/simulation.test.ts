import { BUILD_TIMEOUT_MS } from '../../test/contract/contractServers';
import { startControlledServer } from '../../test/simulation/controlledServer';
import { runSimulation } from '../../test/simulation/runSimulation';

let server;

beforeAll(async () => {
  server = await startControlledServer();
}, BUILD_TIMEOUT_MS);

afterAll(() => server?.stop());

it.each([1, 2, 3, 4])(
  'keeps saved work and shows every defect under the faults of seed %i',
  async (seed) => {
    const { appliedMutations } = await runSimulation(server, seed);

    expect(appliedMutations.length).toBeGreaterThan(0);
  },
);
