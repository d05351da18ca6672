import path from 'node:path';

import { findExecutable, runCommand, startProcess, type RunningProcess } from './childProcess';
import { LOOPBACK_HOST } from './network';
import { SERVER_DIRECTORY } from './paths';

export const SERVER_BINARY = path.join(SERVER_DIRECTORY, 'bin', 'holdfast');

export interface ApiServerOptions {
  host: string;
  port: number;
  dataDirectory: string;
  jwtSecret: string;
  smtpPort: number;
  corsOrigins: string[];
  /** Polled every second for rule set files. */
  ruleSetDirectory?: string;
  onOutput: (line: string) => void;
}

/** Compiles the Go server. With Go's build cache warm and no change, this takes about a second. */
export async function buildServer(): Promise<void> {
  if (!findExecutable('go')) {
    throw new Error('"go" is not on PATH. Install Go from https://go.dev/dl/ and try again.');
  }
  await runCommand('go', ['build', '-buildvcs=false', '-o', SERVER_BINARY, './cmd/holdfast'], {
    cwd: SERVER_DIRECTORY,
    // Without cgo the SQLite driver compiles to a stub that fails only at run time.
    env: { CGO_ENABLED: '1' },
  });
}

/** Starts the binary that `buildServer` wrote, and resolves once `/health` answers. */
export async function startApiServer(options: ApiServerOptions): Promise<RunningProcess> {
  const server = startProcess(SERVER_BINARY, ['serve'], {
    cwd: SERVER_DIRECTORY,
    onOutput: options.onOutput,
    env: {
      HOLDFAST_ADDR: `${options.host}:${options.port}`,
      HOLDFAST_DATA_DIR: options.dataDirectory,
      HOLDFAST_JWT_SECRET: options.jwtSecret,
      HOLDFAST_SMTP_HOST: LOOPBACK_HOST,
      HOLDFAST_SMTP_PORT: String(options.smtpPort),
      HOLDFAST_SMTP_USERNAME: '',
      HOLDFAST_SMTP_PASSWORD: '',
      HOLDFAST_SMTP_FROM: 'holdfast@example.com',
      HOLDFAST_SMTP_TLS: 'none',
      HOLDFAST_CORS_ORIGINS: options.corsOrigins.join(','),
      HOLDFAST_RULE_SET_DIR: options.ruleSetDirectory ?? '',
      HOLDFAST_RULE_SET_POLL_INTERVAL: '1s',
    },
  });
  try {
    await server.waitUntilReady('The API server', () => isHealthy(options.port));
  } catch (error) {
    await server.stop();
    throw error;
  }
  return server;
}

function isHealthy(port: number): Promise<boolean> {
  return fetch(`http://${LOOPBACK_HOST}:${port}/health`).then(
    (response) => response.ok,
    () => false,
  );
}
