import { rm } from 'node:fs/promises';
import path from 'node:path';
import express from 'express';

import { DEV_PROJECT, exportDevEntry } from '../../../dev/launch/expo';
import { serveOnLoopback } from '../../../dev/launch/loopback';

/** Builds the dev entry in production mode, and serves it on a free port. */
export async function serveExportedApp() {
  const folder = path.join(DEV_PROJECT, '.cache', `site-${process.pid}`);
  await exportDevEntry(folder);
  const server = await serveOnLoopback(express().use(express.static(folder)));
  return {
    url: server.url,
    close: () => server.close().finally(() => rm(folder, { recursive: true })),
  };
}
