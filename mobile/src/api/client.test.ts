import { createServer } from 'node:http';

import { createFakeFileStore } from '../../test/fakeDevices/fakeFileStore';
import { createHttpApiFactory } from './holdfastApi';

let server;

/** Starts a loopback server that answers every request with `handleRequest`. */
async function setUp(handleRequest) {
  server = createServer(handleRequest);
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  const onUnauthorized = jest.fn();
  const createApi = createHttpApiFactory(`http://127.0.0.1:${server.address().port}`);
  return {
    api: createApi({ getToken: () => 'token', onUnauthorized }, createFakeFileStore()),
    onUnauthorized,
  };
}

const respondWith = (status, body) => (_request, response) => response.writeHead(status).end(body);
const toErrorBody = (code) => JSON.stringify({ error: { code, message: 'Serial H-17 is in use' } });

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

it.each([
  [400, 'refused'],
  [401, 'unauthorized'],
  [403, 'refused'],
  [408, 'unavailable'],
  [409, 'conflict'],
  [413, 'tooLarge'],
  [429, 'unavailable'],
  [500, 'unavailable'],
])("classifies the server's %i as %s", async (status, kind) => {
  const { api } = await setUp(respondWith(status, toErrorBody('internal')));

  await expect(api.getMe()).rejects.toMatchObject({ kind, status });
});

it.each([
  [200, '<html>Sign in to the Wi-Fi</html>'],
  [200, '{"portal":true}'],
  [200, 'null'],
  [403, '<html>Blocked</html>'],
  [404, '{"error":"no route"}'],
  [502, 'Bad Gateway'],
])('classifies a foreign %i with the body %s as a network failure', async (status, body) => {
  const { api } = await setUp(respondWith(status, body));

  await expect(api.pushMutations({ companyId: 'id', mutations: [] })).rejects.toMatchObject({
    kind: 'network',
  });
});

it('does not take a Wi-Fi sign-in page for a sent code', async () => {
  const { api } = await setUp(respondWith(200, '<html>Sign in to the Wi-Fi</html>'));

  await expect(api.requestCode({ email: 'sam@example.com' })).rejects.toMatchObject({
    kind: 'network',
  });
});

it("does not sign the user out on a proxy's 401", async () => {
  const { api, onUnauthorized } = await setUp(respondWith(401, '<html>Proxy login</html>'));

  await expect(api.getMe()).rejects.toMatchObject({ kind: 'network' });

  expect(onUnauthorized).not.toHaveBeenCalled();
});

it('classifies a dropped connection as a network failure', async () => {
  const { api } = await setUp((request) => request.socket.destroy());

  await expect(api.getMe()).rejects.toMatchObject({ kind: 'network', status: null });
});

it("keeps the server's message, which may name a record, out of the error", async () => {
  const { api } = await setUp(respondWith(422, toErrorBody('duplicateSerial')));

  await expect(api.getMe()).rejects.toThrow(
    'Request failed with status 422 and code duplicateSerial',
  );
});
