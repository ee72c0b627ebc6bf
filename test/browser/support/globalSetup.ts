import { createScratchDatabase } from '../../../dev/server/databases';
import { serveExportedApp } from './site';

export default async function globalSetup() {
  // A missing PostgreSQL is reported once and at once, not by every test after the build.
  await (await createScratchDatabase()).drop();

  const site = await serveExportedApp();
  process.env.BINNACLE_TEST_SITE = site.url;
  return site.close;
}
