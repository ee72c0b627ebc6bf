import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { StartupError } from '../../backend/config/startup';
import type { DeskSetup } from '../desk/setup';
import { loopbackUrl } from './loopback';

export const DEV_PROJECT = path.resolve(__dirname, '..');
const POLL_MS = 200;

const LOCAL_ONLY = {
  BROWSER: 'none',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  // Otherwise Expo announces itself on the local network and downloads a debugger.
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Runs Expo's command line on the dev entry. Its output is held back, to explain a failure. */
function runExpo(args: string[], env: Record<string, string> = {}) {
  const child = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: DEV_PROJECT,
    env: { ...process.env, ...LOCAL_ONLY, ...env },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const failure = (what: string) => new StartupError(`${what}\n${output.trim()}`);
  return { child, exited: once(child, 'exit'), failure };
}

export async function exportDevEntry(outputDir: string): Promise<void> {
  const expo = runExpo(['export', '--platform', 'web', '--no-minify', '--output-dir', outputDir], {
    NODE_ENV: 'production',
  });
  const [exitCode] = await expo.exited;
  if (exitCode !== 0) throw expo.failure('Expo could not export the app.');
}

export function startDevServer(port: number, setup: DeskSetup) {
  const url = loopbackUrl(port);
  const { child, exited, failure } = runExpo(
    ['start', '--web', '--localhost', '--port', String(port)],
    { NODE_ENV: 'development', EXPO_PUBLIC_DESK_SETUP: JSON.stringify(setup) },
  );

  async function fetchPage(): Promise<string> {
    while (child.exitCode === null && child.signalCode === null) {
      const page = await fetch(url).catch(() => null);
      if (page) return page.text();
      await sleep(POLL_MS);
    }
    throw failure('Expo stopped before it served the app.');
  }

  return {
    /** Resolves once the page's script has been built, so that the first visit is quick. */
    async built() {
      const script = /<script src="([^"]+)"/.exec(await fetchPage())?.[1];
      const bundle = script && (await fetch(new URL(script, url)));
      if (!bundle || !bundle.ok) throw failure('Expo could not build the app.');
      await bundle.arrayBuffer();
      child.stderr.pipe(process.stderr);
    },
    async crashed(): Promise<never> {
      await exited;
      throw failure('Expo has stopped.');
    },
    async close() {
      child.kill();
      await exited;
    },
  };
}
