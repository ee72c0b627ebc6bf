import { io } from 'socket.io-client';

import type { Target } from './apiClient';
import { waitUntil } from './waitUntil';

/** A socket that keeps all it hears. Rejects if the server turns it away. */
export async function listen(target: Target, token: unknown, transport = 'websocket') {
  const socket = io(target.url, {
    auth: { token },
    ca: target.ca,
    extraHeaders: target.headers,
    transports: [transport],
    reconnection: false,
    forceNew: true,
  });
  const events: { name: string; payload: unknown }[] = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  await new Promise<void>((resolve, reject) =>
    socket.on('connect', resolve).on('connect_error', (error) => {
      socket.disconnect();
      reject(error);
    }),
  );
  const heard = (name: string) =>
    events.filter((event) => event.name === name).map(({ payload }) => payload);

  return {
    socket,
    events,
    heard,
    hears: (name: string, fields: object = {}) =>
      waitUntil(() =>
        heard(name)
          .flat()
          .find((payload) => expect.objectContaining(fields).asymmetricMatch(payload)),
      ),
    dropped: () => waitUntil(() => socket.disconnected),
  };
}

export type Listener = Awaited<ReturnType<typeof listen>>;
