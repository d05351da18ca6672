import { randomBytes } from 'node:crypto';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { startApiServer } from './apiServer';
import type { RunningProcess } from './childProcess';
import { Inbox } from './inbox';
import { findFreePort, LOOPBACK_HOST } from './network';
import { startSmtpSink } from './smtpSink';

export interface Backend {
  apiUrl: string;
  inbox: Inbox;
  /** The server publishes the rule set files that a test writes here. */
  ruleSetDirectory: string;
  dataDirectory: string;
  /** The lines that the server has logged so far. */
  serverLog: readonly string[];
  jwtSecret: string;
  /** Ends the server's process through `endProcess`, and starts it again on the same port and data directory. */
  restartServer(endProcess: (server: RunningProcess) => Promise<void>): Promise<void>;
  stop(): Promise<void>;
}

export function generateJwtSecret(): string {
  return randomBytes(32).toString('hex');
}

/**
 * Starts a real server and an SMTP sink for a test, on loopback, with data that `stop` deletes: a
 * copy of `templateDirectory`, or else an empty database. Call `buildServer` first.
 */
export async function startBackend(
  corsOrigins: string[] = [],
  templateDirectory?: string,
): Promise<Backend> {
  const inbox = new Inbox();
  const serverLog: string[] = [];
  const jwtSecret = generateJwtSecret();
  const rootDirectory = await mkdtemp(path.join(os.tmpdir(), 'holdfast-'));
  const dataDirectory = await mkdtemp(path.join(rootDirectory, 'data-'));
  const ruleSetDirectory = await mkdtemp(path.join(rootDirectory, 'rule-sets-'));
  const sink = await startSmtpSink((message) => inbox.addMessage(message));
  const releaseResources = async () => {
    await sink.stop();
    await rm(rootDirectory, { recursive: true });
  };

  try {
    if (templateDirectory) await cp(templateDirectory, dataDirectory, { recursive: true });
    const port = await findFreePort();
    const startServer = () =>
      startApiServer({
        host: LOOPBACK_HOST,
        port,
        dataDirectory,
        jwtSecret,
        smtpPort: sink.port,
        corsOrigins,
        ruleSetDirectory,
        onOutput: (line) => serverLog.push(line),
      });
    let server = await startServer();
    return {
      apiUrl: `http://${LOOPBACK_HOST}:${port}`,
      inbox,
      ruleSetDirectory,
      dataDirectory,
      serverLog,
      jwtSecret,
      async restartServer(endProcess) {
        await endProcess(server);
        server = await startServer();
      },
      stop: () => server.stop().then(releaseResources),
    };
  } catch (cause) {
    await releaseResources();
    throw new Error(`The backend did not start. Server log:\n${serverLog.join('\n')}`, { cause });
  }
}
