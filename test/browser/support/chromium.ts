import { existsSync } from 'node:fs';
import path from 'node:path';
import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const PHONE_CONTEXT = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Europe/London',
} satisfies BrowserContextOptions;

function findChromium(): string {
  const given = process.env.CHROMIUM_PATH;
  const folders: string[] = (process.env.PATH ?? '').split(path.delimiter);
  const onPath = PROGRAM_NAMES.flatMap((name) => folders.map((folder) => path.join(folder, name)));
  const found = (given ? [given] : onPath).find(existsSync);
  if (!found) throw new Error('Install Chromium, or set CHROMIUM_PATH to its program.');
  return found;
}

const FEATURES_OFF = [
  // Each new window would load two pages for its address bar, at a cost of nearly 2 s.
  ...['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup'],
  // This list replaces Playwright's own, of which these matter here.
  ...['MediaRouter', 'OptimizationHints', 'PaintHolding', 'DestroyProfileOnBrowserClose'],
];

export const launchOptions = (): LaunchOptions => ({
  executablePath: findChromium(),
  // No name resolves, so neither the app nor the browser can lean on the internet unnoticed.
  args: [
    '--disable-gpu',
    '--disable-quic',
    `--disable-features=${FEATURES_OFF}`,
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
  ],
});
