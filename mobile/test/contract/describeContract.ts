import { BUILD_TIMEOUT_MS, CONTRACT_SERVERS, type ContractServer } from './contractServers';

/** Defines the tests for the fake API and for the real server. `server` is a new one in each test. */
export function describeContract(defineTests: (server: ContractServer) => void): void {
  describe.each(CONTRACT_SERVERS)('%s', (_, startServer) => {
    const server = {} as ContractServer;

    beforeEach(async () => {
      Object.assign(server, await startServer());
    }, BUILD_TIMEOUT_MS);
    afterEach(() => server.stop());

    defineTests(server);
  });
}
