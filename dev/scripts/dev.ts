/** `npm run dev`: the SMTP sink, the API server, the dev service, Metro and the preview. */
import { chromium } from '@playwright/test';

import { buildServer, startApiServer } from '../services/apiServer';
import type { RunningProcess } from '../services/childProcess';
import { getChromiumLaunchOptions } from '../services/chromium';
import { startDevService } from '../services/devService';
import { startExpo } from '../services/expoCli';
import { Inbox } from '../services/inbox';
import { findLanAddress, isPortInUse, LOOPBACK_HOST } from '../services/network';
import { DEV_DIRECTORY, MOBILE_DIRECTORY } from '../services/paths';
import { printPdf } from '../services/printPdf';
import { startSmtpSink } from '../services/smtpSink';
import { loadDemoOnce, openDevState, SERVER_DATA_DIRECTORY } from './devState';
import { runScript } from './runScript';
import { ServiceGroup } from './serviceGroup';

const BASE_PORT = Number(process.env.DEV_BASE_PORT ?? 8080);
const PORTS = {
  api: BASE_PORT,
  metro: BASE_PORT + 1,
  preview: BASE_PORT + 2,
  devService: BASE_PORT + 3,
};
const API_URL = `http://${LOOPBACK_HOST}:${PORTS.api}`;
const PREVIEW_URL = `http://localhost:${PORTS.preview}`;
const PREVIEW_ORIGINS = [PREVIEW_URL, `http://${LOOPBACK_HOST}:${PORTS.preview}`];
const LAN_HOST = process.env.DEV_LAN_HOST ?? findLanAddress() ?? LOOPBACK_HOST;

async function checkPorts(): Promise<void> {
  if (!Number.isInteger(BASE_PORT) || BASE_PORT < 1 || PORTS.devService > 65535) {
    throw new Error(`DEV_BASE_PORT must be from 1 to 65532, got ${process.env.DEV_BASE_PORT}`);
  }
  for (const [name, port] of Object.entries(PORTS)) {
    if (await isPortInUse(port)) {
      throw new Error(
        `Port ${port} (${name}) is in use. Stop the process that holds it, or set DEV_BASE_PORT ` +
          'to the first of four free ports.',
      );
    }
  }
}

function createLogger(name: string): (line: string) => void {
  return (line) => {
    if (line.trim()) console.log(`[${name}] ${line}`);
  };
}

/** Chromium starts for each document, so that everything else works where it is not installed. */
async function printPdfInNewBrowser(html: string): Promise<Buffer> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    return await printPdf(browser, html);
  } finally {
    await browser.close();
  }
}

function startPhoneMetro(): RunningProcess {
  return startExpo(['start', '--dev-client', `--port=${PORTS.metro}`], {
    cwd: MOBILE_DIRECTORY,
    env: {
      EXPO_PUBLIC_API_URL: `http://${LAN_HOST}:${PORTS.api}`,
      REACT_NATIVE_PACKAGER_HOSTNAME: LAN_HOST,
    },
    onOutput: createLogger('metro'),
  });
}

function startPreviewMetro(devServiceUrl: string): RunningProcess {
  return startExpo(['start', '--localhost', `--port=${PORTS.preview}`], {
    cwd: DEV_DIRECTORY,
    env: { EXPO_PUBLIC_DEV_SERVICE_URL: devServiceUrl },
    onOutput: createLogger('preview'),
  });
}

async function startServices(services: ServiceGroup): Promise<void> {
  await checkPorts();
  console.log('Compiling the server. The first build takes a minute or two.');
  await buildServer();

  const state = openDevState();
  const inbox = new Inbox();
  const logMail = createLogger('mail');
  let isDemoLoaded = false;
  const sink = services.add(
    await startSmtpSink((message) => {
      const { to, subject, signInCode } = inbox.addMessage(message);
      // Loading the demo uses its codes up, so printing them would mislead.
      if (isDemoLoaded) logMail(`${to}: ${signInCode ? `sign-in code ${signInCode}` : subject}`);
    }),
  );
  services.addProcess(
    'The API server',
    await startApiServer({
      host: '0.0.0.0',
      port: PORTS.api,
      dataDirectory: SERVER_DATA_DIRECTORY,
      jwtSecret: state.jwtSecret,
      smtpPort: sink.port,
      corsOrigins: PREVIEW_ORIGINS,
      onOutput: createLogger('server'),
    }),
  );
  const demo = await loadDemoOnce(state, { apiUrl: API_URL, inbox });
  isDemoLoaded = true;
  const devService = services.add(
    await startDevService({
      port: PORTS.devService,
      corsOrigins: PREVIEW_ORIGINS,
      getConfig: () => ({ apiUrl: API_URL, ...demo }),
      listMessages: () => inbox.listMessages(),
      printPdf: printPdfInNewBrowser,
    }),
  );

  const metro = services.addProcess('Metro', startPhoneMetro());
  const preview = services.addProcess('The preview', startPreviewMetro(devService.url));
  await Promise.all([
    metro.waitUntilReady('Metro', () => isPortInUse(PORTS.metro)),
    preview.waitUntilReady('The preview', () => isPortInUse(PORTS.preview)),
  ]);

  console.log(`
Holdfast is running. Press Ctrl-C to stop.

  Browser preview     ${PREVIEW_URL}
  Development build   http://${LAN_HOST}:${PORTS.metro}
  API server          http://${LAN_HOST}:${PORTS.api}

Demo logins (sign-in codes appear here and beside the preview):

${demo.logins.map(({ email, description }) => `  ${email.padEnd(24)}${description}`).join('\n')}
`);
}

runScript(() => new ServiceGroup().runUntilInterrupted(startServices));
