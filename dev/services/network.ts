import { once } from 'node:events';
import net from 'node:net';
import os from 'node:os';

export const LOOPBACK_HOST = '127.0.0.1';

/** Starts `server` on the loopback interface and returns its port. Port 0 lets the OS choose. */
export async function listenOnLoopback(server: net.Server, port: number): Promise<number> {
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
  return (server.address() as net.AddressInfo).port;
}

export async function findFreePort(): Promise<number> {
  const server = net.createServer();
  const port = await listenOnLoopback(server, 0);
  await once(server.close(), 'close');
  return port;
}

/** Tells whether a process accepts connections on `port`, over IPv4 or IPv6 loopback. */
export async function isPortInUse(port: number): Promise<boolean> {
  const sockets = [LOOPBACK_HOST, '::1'].map((host) => net.connect(port, host));
  const results = await Promise.allSettled(sockets.map((socket) => once(socket, 'connect')));
  sockets.forEach((socket) => socket.destroy());
  return results.some((result) => result.status === 'fulfilled');
}

/** Returns the first IPv4 address that another device on the network could reach. */
export function findLanAddress(): string | undefined {
  return Object.values(os.networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}
