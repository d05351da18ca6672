import { createHmac } from 'node:crypto';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { createHttpApiFactory, type ApiFactory } from '@/api/holdfastApi';

import { buildServer, SERVER_BINARY, startApiServer } from '../../../dev/services/apiServer';
import { generateJwtSecret } from '../../../dev/services/backend';
import { runCommand } from '../../../dev/services/childProcess';
import { Inbox } from '../../../dev/services/inbox';
import { findFreePort, LOOPBACK_HOST } from '../../../dev/services/network';
import { startSmtpSink } from '../../../dev/services/smtpSink';
import type { ContractServer } from '../contract/contractServers';

/** A real server, and what an operator or an accident can do to it. */
export interface ControlledServer extends ContractServer {
  /** Requests with `token` then carry a copy of it whose expiry has passed. */
  expireToken(token: string): void;
  killAndRestart(): Promise<void>;
  /** Runs `holdfast backup` while the server runs, and returns the backup's directory. */
  createBackup(): Promise<string>;
  /** Stops the server, replaces its data with `holdfast restore` and starts it again. */
  restoreBackup(backupDirectory: string): Promise<void>;
}

function buildExpiredToken(token: string, jwtSecret: string): string {
  const [header, claims = ''] = token.split('.');
  const expiredClaims = { ...JSON.parse(Buffer.from(claims, 'base64url').toString()), exp: 1 };
  const content = `${header}.${Buffer.from(JSON.stringify(expiredClaims)).toString('base64url')}`;
  return `${content}.${createHmac('sha256', jwtSecret).update(content).digest('base64url')}`;
}

export async function startControlledServer(): Promise<ControlledServer> {
  await buildServer();
  // The server inherits it. All sign-ins come from one address.
  process.env.HOLDFAST_AUTH_REQUESTS_PER_MINUTE = '100000';
  const inbox = new Inbox();
  const sink = await startSmtpSink((message) => inbox.addMessage(message));
  const rootDirectory = await mkdtemp(path.join(os.tmpdir(), 'holdfast-'));
  const dataDirectory = path.join(rootDirectory, 'data');
  const port = await findFreePort();
  const jwtSecret = generateJwtSecret();
  const expiredTokens = new Set<string>();

  const startServer = () =>
    startApiServer({
      host: LOOPBACK_HOST,
      port,
      dataDirectory,
      jwtSecret,
      smtpPort: sink.port,
      corsOrigins: [],
      onOutput(line) {
        if (line.includes('level=ERROR')) console.error(line);
      },
    });
  let server = await startServer();

  const runServerCommand = (...args: string[]) =>
    runCommand(SERVER_BINARY, args, {
      cwd: rootDirectory,
      env: { HOLDFAST_DATA_DIR: dataDirectory },
      onOutput: () => undefined,
    });

  const createHttpApi = createHttpApiFactory(`http://${LOOPBACK_HOST}:${port}`);
  const createApi: ApiFactory = (credentials, fileStore) => {
    const originalTokens = new Map<string, string>();
    function getToken(): string | null {
      const token = credentials.getToken();
      if (!token || !expiredTokens.has(token)) return token;
      const expiredToken = buildExpiredToken(token, jwtSecret);
      originalTokens.set(expiredToken, token);
      return expiredToken;
    }
    const onUnauthorized = (token: string) =>
      credentials.onUnauthorized(originalTokens.get(token) ?? token);
    return createHttpApi({ getToken, onUnauthorized }, fileStore);
  };

  return {
    createApi,
    takeSignInCode: (email) => inbox.takeSignInCode(email),
    expireToken: (token) => void expiredTokens.add(token),
    async killAndRestart() {
      await server.kill();
      server = await startServer();
    },
    async createBackup() {
      const parentDirectory = await mkdtemp(path.join(rootDirectory, 'backups-'));
      await runServerCommand('backup', parentDirectory);
      return path.join(parentDirectory, ...(await readdir(parentDirectory)));
    },
    async restoreBackup(backupDirectory) {
      await server.stop();
      await rm(dataDirectory, { recursive: true });
      await runServerCommand('restore', backupDirectory);
      server = await startServer();
    },
    async stop() {
      await server.stop();
      await sink.stop();
      await rm(rootDirectory, { recursive: true });
    },
  };
}
