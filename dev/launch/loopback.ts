import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

export const loopbackUrl = (port: number) => `http://127.0.0.1:${port}`;

export async function serveOnLoopback(handler?: RequestListener, wantedPort = 0) {
  const server = createServer(handler).listen(wantedPort, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    port,
    url: loopbackUrl(port),
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

export async function firstFreePort(from: number): Promise<number> {
  try {
    const probe = await serveOnLoopback(undefined, from);
    await probe.close();
    return probe.port;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    return firstFreePort(from + 1);
  }
}
