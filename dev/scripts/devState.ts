import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { ApiEndpoint } from '../demo/apiSession';
import { loadDemo } from '../demo/loadDemo';
import { generateJwtSecret } from '../services/backend';
import type { PreviewConfig } from '../services/devServiceTypes';
import { DATA_DIRECTORY } from '../services/paths';

export const SERVER_DATA_DIRECTORY = path.join(DATA_DIRECTORY, 'server');

/** Written once the demo has loaded completely. */
const STATE_FILE = path.join(DATA_DIRECTORY, 'state.json');

type DemoSummary = Pick<PreviewConfig, 'logins' | 'tags'>;

interface DevState {
  jwtSecret: string;
  demo?: DemoSummary;
}

/** Reads the state of earlier starts, or prepares an empty data directory for the first one. */
export function openDevState(): DevState {
  if (existsSync(STATE_FILE)) return JSON.parse(readFileSync(STATE_FILE, 'utf8'));

  // An interrupted first start leaves half a demo behind.
  rmSync(SERVER_DATA_DIRECTORY, { recursive: true, force: true });
  mkdirSync(SERVER_DATA_DIRECTORY, { recursive: true });
  return { jwtSecret: generateJwtSecret() };
}

export async function loadDemoOnce(state: DevState, endpoint: ApiEndpoint): Promise<DemoSummary> {
  if (state.demo) return state.demo;

  console.log('Loading the demo companies.');
  const { logins, tags } = await loadDemo(endpoint);
  const demo = { logins, tags };
  writeFileSync(STATE_FILE, JSON.stringify({ ...state, demo }, null, 2), { mode: 0o600 });
  return demo;
}
