import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

import { createPool } from '../../backend/core/database';
import { createScratchDatabase } from '../../dev/server/databases';

/** PgBouncer closes a connection that starts with any other. */
const KNOWN_TO_POOLERS = ['user', 'database', 'application_name', 'client_encoding'];

test('a connection starts with no option that a pooler turns away', async () => {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const pool = createPool(
    `postgres://binnacle@127.0.0.1:${(server.address() as AddressInfo).port}/binnacle?sslmode=disable`,
    1,
  );
  const refused = expect(pool.query('select')).rejects.toThrow();
  const [socket] = await once(server, 'connection');
  const [startUp] = await once(socket, 'data');
  socket.destroy();
  server.close();
  await refused;

  const names = startUp
    .toString('utf8', 8)
    .split('\0')
    .filter((text, index) => text && index % 2 === 0);
  expect(names.sort()).toEqual(KNOWN_TO_POOLERS.sort());
});

test('a transaction left idle is still given up after 30 s', async () => {
  const database = await createScratchDatabase();
  const pool = createPool(database.url, 1);
  const { rows } = await pool.query('show idle_in_transaction_session_timeout');
  await pool.end();
  await database.drop();
  expect(rows).toEqual([{ idle_in_transaction_session_timeout: '30s' }]);
});
