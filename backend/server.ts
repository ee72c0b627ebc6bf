import http from 'node:http';
import https from 'node:https';

import { createLog } from './config/logger';
import { readSettings } from './config/settings';
import { runProgram } from './config/startup';
import { arrivedOverTls } from './core/middleware/requireTls';
import { startBackend } from './startBackend';

runProgram(async () => {
  const { tls, ...settings } = readSettings(process.env);
  const log = createLog('info');
  const backend = await startBackend({
    ...settings,
    createServer: (options) =>
      tls ? https.createServer({ ...options, ...tls }) : http.createServer(options),
    isSecure: arrivedOverTls(settings.trustProxy),
    now: Date.now,
    log,
  });
  const stopAsked = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  log.info('Binnacle is listening', { host: settings.host, port: backend.port });

  await stopAsked;
  await backend.close();
  log.info('Binnacle has stopped');
});
