import { runCommand, startProcess, type ProcessOptions, type RunningProcess } from './childProcess';

const EXPO_CLI = require.resolve('expo/bin/cli');

/** Stops the Expo CLI from contacting Expo's services, which this project does not use. */
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

function addOfflineEnvironment(options: ProcessOptions): ProcessOptions {
  return { ...options, env: { ...OFFLINE_ENVIRONMENT, ...options.env } };
}

export function startExpo(args: string[], options: ProcessOptions): RunningProcess {
  return startProcess(process.execPath, [EXPO_CLI, ...args], addOfflineEnvironment(options));
}

/**
 * Runs one Expo command to completion. Do not run it beside a native export: loading a Metro
 * configuration empties the style files that NativeWind shares between all projects.
 */
export function runExpo(args: string[], options: ProcessOptions): Promise<void> {
  return runCommand(process.execPath, [EXPO_CLI, ...args], addOfflineEnvironment(options));
}
