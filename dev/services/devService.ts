import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';
import { text as readText } from 'node:stream/consumers';

import type { InboxMessage, PreviewConfig } from './devServiceTypes';
import { listenOnLoopback, LOOPBACK_HOST } from './network';

const LOOPBACK_HOSTNAMES = [LOOPBACK_HOST, 'localhost'];
const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.png': 'image/png',
  '.ttf': 'font/ttf',
};

export interface DevServiceOptions {
  /** 0 lets the OS choose. */
  port: number;
  /** Origins of a preview that is served from elsewhere and may call this service. */
  corsOrigins?: string[];
  /** An exported preview to serve at `/`. */
  previewDirectory?: string;
  getConfig(): PreviewConfig;
  listMessages(): readonly InboxMessage[];
  printPdf(html: string): Promise<Buffer>;
}

export interface DevService {
  url: string;
  stop(): Promise<void>;
}

interface Reply {
  status: number;
  contentType?: string;
  body?: string | Buffer;
}

/** Starts the HTTP service behind the preview's panel and its PDF printer, on loopback only. */
export async function startDevService(options: DevServiceOptions): Promise<DevService> {
  const server = http.createServer(async (request, response) => {
    const { origin } = request.headers;
    if (origin && options.corsOrigins?.includes(origin)) {
      response.setHeader('Access-Control-Allow-Origin', origin);
      response.setHeader('Access-Control-Allow-Headers', 'Content-Type');
    }
    const reply = await handleRequest(request, options).catch((error: unknown): Reply => ({
      status: 500,
      body: String(error),
    }));
    response.writeHead(reply.status, { 'Content-Type': reply.contentType ?? 'text/plain' });
    response.end(reply.body);
  });
  const port = await listenOnLoopback(server, options.port);

  return {
    url: `http://${LOOPBACK_HOST}:${port}`,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

async function handleRequest(
  request: http.IncomingMessage,
  options: DevServiceOptions,
): Promise<Reply> {
  const url = new URL(request.url ?? '/', `http://${request.headers.host}`);
  const { origin = url.origin } = request.headers;
  const isAllowedOrigin = origin === url.origin || options.corsOrigins?.includes(origin);
  // The inbox holds sign-in codes, so other sites that are open in the browser get no answer.
  if (!LOOPBACK_HOSTNAMES.includes(url.hostname) || !isAllowedOrigin) return { status: 403 };
  if (request.method === 'OPTIONS') return { status: 204 };

  switch (`${request.method} ${url.pathname}`) {
    case 'GET /dev/config':
      return createJsonReply(options.getConfig());
    case 'GET /dev/inbox':
      return createJsonReply(options.listMessages());
    case 'POST /dev/pdf': {
      const body = await options.printPdf(await readText(request));
      return { status: 200, contentType: 'application/pdf', body };
    }
    default:
      return options.previewDirectory
        ? readStaticFile(options.previewDirectory, url.pathname)
        : { status: 404 };
  }
}

function createJsonReply(value: unknown): Reply {
  return { status: 200, contentType: 'application/json', body: JSON.stringify(value) };
}

function readStaticFile(directory: string, pathname: string): Promise<Reply> {
  // Normalizing an absolute path drops every ".." that would leave `directory`.
  const relativePath = path.normalize(decodeURIComponent(pathname));
  const filePath = path.join(directory, pathname === '/' ? 'index.html' : relativePath);
  const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
  return readFile(filePath).then(
    (body) => ({ status: 200, contentType, body }),
    () => ({ status: 404 }),
  );
}
