/** `npm run check:phone`: bundles the production entry for iOS and Android, and checks the result. */
import assert from 'node:assert/strict';
import { mkdirSync, readFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { runExpo } from '../services/expoCli';
import { listFiles } from '../services/listFiles';
import { MOBILE_DIRECTORY, OUTPUT_DIRECTORY } from '../services/paths';
import { runScript } from './runScript';

const PLATFORMS = ['ios', 'android'];
const EXPORT_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'phone');
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|mobile\/test)\/|^\/mobile\/.*\.test\.tsx?$/;

/** Metro caches inlined `EXPO_PUBLIC_` values, so real builds must not share this check's cache. */
const CACHE_DIRECTORY = path.join(os.tmpdir(), 'holdfast-phone-check');
const ENVIRONMENT = { EXPO_PUBLIC_API_URL: 'https://holdfast.example', TMPDIR: CACHE_DIRECTORY };

/** The Hermes compiler has no build for Linux on Arm. */
const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');

interface SourceMap {
  sources: string[];
}

interface IntrospectedConfig {
  ios: { infoPlist: Record<string, unknown>; entitlements: Record<string, unknown> };
  android: { permissions: string[] };
}

async function exportBundles(): Promise<void> {
  const args = [
    'export',
    ...PLATFORMS.map((platform) => `--platform=${platform}`),
    ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
    '--source-maps',
    `--output-dir=${EXPORT_DIRECTORY}`,
  ];
  await runExpo(args, { cwd: MOBILE_DIRECTORY, env: ENVIRONMENT });
}

function checkBundle(platform: string): void {
  const sourceMaps: SourceMap[] = listFiles(
    path.join(EXPORT_DIRECTORY, '_expo/static/js', platform),
  )
    .filter((filePath) => filePath.endsWith('.map'))
    .map((filePath) => JSON.parse(readFileSync(filePath, 'utf8')));
  const sources = sourceMaps.flatMap((sourceMap) => sourceMap.sources);

  assert.ok(sources.includes('/mobile/index.ts'), `The ${platform} bundle lacks mobile/index.ts`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  assert.ok(
    developmentSources.length === 0,
    `The ${platform} bundle holds development code: ${developmentSources.join(', ')}`,
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/ or mobile/test/`);
}

/** Runs every config plugin, and checks the declarations without which scanning cannot work. */
async function checkNativeConfig(): Promise<void> {
  const outputLines: string[] = [];
  await runExpo(['config', '--type=introspect', '--json'], {
    cwd: MOBILE_DIRECTORY,
    env: ENVIRONMENT,
    onOutput: (line) => (line.startsWith('{') ? outputLines.push(line) : console.log(line)),
  });
  const { ios, android }: IntrospectedConfig = JSON.parse(outputLines.join(''));

  for (const key of ['NFCReaderUsageDescription', 'NSCameraUsageDescription']) {
    assert.ok(ios.infoPlist[key], `Info.plist lacks ${key}`);
  }
  const nfcEntitlement = 'com.apple.developer.nfc.readersession.formats';
  assert.ok(ios.entitlements[nfcEntitlement], `The iOS entitlements lack ${nfcEntitlement}`);
  for (const permission of ['android.permission.NFC', 'android.permission.CAMERA']) {
    assert.ok(android.permissions.includes(permission), `The Android manifest lacks ${permission}`);
  }
  console.log('The native configuration declares NFC and the camera on both platforms.');
}

runScript(async () => {
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  await checkNativeConfig();
  await exportBundles();
  PLATFORMS.forEach(checkBundle);
});
