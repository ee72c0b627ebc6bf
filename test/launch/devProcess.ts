import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

/** `npm run dev` in a process group of its own, as a terminal would run it. */
export function runDev(args: string[], env: Record<string, string> = {}) {
  const child = spawn('npm', ['run', '--silent', 'dev', '--', ...args], {
    cwd: path.resolve(__dirname, '../..'),
    env: { ...process.env, NODE_ENV: undefined, ...env },
    detached: true,
  });
  let output = '';
  let isOver = false;
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const ended = once(child, 'close').then(([exitCode]) => {
    isOver = true;
    return { exitCode, output };
  });
  const printedAfter = (label: string) => new RegExp(`${label}: +(\\S+)`).exec(output)?.[1] ?? '';

  return {
    ended,
    async ready() {
      while (!output.includes('Ctrl-C')) {
        await Promise.race([once(child.stdout, 'data'), ended]);
        if (isOver) throw new Error(`npm run dev ended early:\n${output}`);
      }
      return {
        output,
        pageUrl: printedAfter('Binnacle is ready'),
        apiUrl: new URL(printedAfter('API docs')).origin,
        officeKey: printedAfter('Office key'),
      };
    },
    firstLine: () => once(child.stdout, 'data'),
    pressCtrlC() {
      if (!isOver) process.kill(-child.pid!, 'SIGINT');
      return ended;
    },
  };
}

export type DevProcess = ReturnType<typeof runDev>;
