import type { IncomingMessage } from 'node:http';
import { Server } from 'socket.io';

import { SECOND } from '../../domain/time';
import type { Relay } from './relay';

/** Clients send nothing but their token. */
const LARGEST_MESSAGE = 4096;

interface SocketOptions {
  allowedOrigins: string[];
  isSecure(request: IncomingMessage): boolean;
}

export const createSocketServer = (relay: Relay, { allowedOrigins, isSecure }: SocketOptions) =>
  new Server({
    adapter: relay.adapter,
    serveClient: false,
    maxHttpBufferSize: LARGEST_MESSAGE,
    // Also how long a client that was turned away can keep its connection.
    connectTimeout: 15 * SECOND,
    cors: { origin: allowedOrigins },
    allowRequest: (request, answer) => answer('TLS is required', isSecure(request)),
  });
