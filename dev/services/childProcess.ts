import { spawn, type SpawnOptions } from 'node:child_process';
import { accessSync, constants } from 'node:fs';
import path from 'node:path';
import readline from 'node:readline';

import { waitUntil } from './waitUntil';

const STOP_TIMEOUT_MS = 10_000;
const START_TIMEOUT_MS = 180_000;

export interface ProcessOptions {
  cwd: string;
  /** Added to this process's environment. */
  env?: Record<string, string>;
  /** Receives each line of stdout and stderr. Without it, the output goes to the terminal. */
  onOutput?: (line: string) => void;
}

export interface RunningProcess {
  /** Resolves with the exit code, or null if a signal ended the process. */
  exited: Promise<number | null>;
  /** Rejects if the process exits before `isReady` returns true. */
  waitUntilReady(description: string, isReady: () => Promise<boolean>): Promise<void>;
  stop(): Promise<void>;
  /** Ends the process with SIGKILL, as a crash would. */
  kill(): Promise<void>;
}

export function findExecutable(name: string): string | undefined {
  return (process.env.PATH ?? '')
    .split(path.delimiter)
    .map((directory) => path.join(directory, name))
    .find(isExecutable);
}

function isExecutable(filePath: string): boolean {
  try {
    accessSync(filePath, constants.X_OK);
    return true;
  } catch {
    return false;
  }
}

export function startProcess(
  command: string,
  args: string[],
  { cwd, env, onOutput }: ProcessOptions,
): RunningProcess {
  const output = onOutput ? 'pipe' : 'inherit';
  const options: SpawnOptions = {
    cwd,
    env: { ...process.env, ...env },
    stdio: ['ignore', output, output],
  };
  const child = spawn(command, args, options);
  for (const input of [child.stdout, child.stderr]) {
    if (input && onOutput) readline.createInterface({ input }).on('line', onOutput);
  }
  const exited = new Promise<number | null>((resolve, reject) => {
    child.once('error', reject).once('close', resolve);
  });

  return {
    exited,
    async waitUntilReady(description, isReady) {
      const checkReadiness = () => {
        const exitStatus = child.exitCode ?? child.signalCode;
        if (exitStatus !== null) {
          throw new Error(`${description} exited during start-up with status ${exitStatus}`);
        }
        return isReady();
      };
      await waitUntil(checkReadiness, { description, timeoutMs: START_TIMEOUT_MS });
    },
    async stop() {
      child.kill('SIGTERM');
      const killTimer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
      await exited;
      clearTimeout(killTimer);
    },
    async kill() {
      child.kill('SIGKILL');
      await exited;
    },
  };
}

/** Runs a command to completion and rejects unless it exits with code 0. */
export async function runCommand(
  command: string,
  args: string[],
  options: ProcessOptions,
): Promise<void> {
  const exitCode = await startProcess(command, args, options).exited;
  if (exitCode !== 0) {
    throw new Error(`"${[command, ...args].join(' ')}" failed with exit code ${exitCode}`);
  }
}
