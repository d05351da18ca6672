import { createHmac } from 'node:crypto';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { createHttpApiFactory, type ApiFactory } from '@/api/holdfastApi';

import { buildServer, SERVER_BINARY } from '../../../dev/services/apiServer';
import { startBackend } from '../../../dev/services/backend';
import { runCommand } from '../../../dev/services/childProcess';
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
  const backend = await startBackend();
  const { apiUrl, dataDirectory, inbox, jwtSecret } = backend;
  const backupsDirectory = await mkdtemp(path.join(os.tmpdir(), 'holdfast-backups-'));
  const expiredTokens = new Set<string>();

  const runServerCommand = (...args: string[]) =>
    runCommand(SERVER_BINARY, args, {
      cwd: backupsDirectory,
      env: { HOLDFAST_DATA_DIR: dataDirectory },
      onOutput: () => undefined,
    });

  const createHttpApi = createHttpApiFactory(apiUrl);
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
    killAndRestart: () => backend.restartServer((server) => server.kill()),
    async createBackup() {
      const parentDirectory = await mkdtemp(path.join(backupsDirectory, 'backup-'));
      await runServerCommand('backup', parentDirectory);
      return path.join(parentDirectory, ...(await readdir(parentDirectory)));
    },
    restoreBackup: (backupDirectory) =>
      backend.restartServer(async (server) => {
        await server.stop();
        await rm(dataDirectory, { recursive: true });
        await runServerCommand('restore', backupDirectory);
      }),
    async stop() {
      await backend.stop();
      await rm(backupsDirectory, { recursive: true });
      for (const line of backend.serverLog) if (line.includes('level=ERROR')) console.error(line);
    },
  };
}
