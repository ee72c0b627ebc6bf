import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { runProgram, StartupError } from '../../backend/config/startup';
import { replay } from './replay';
import { readTrace } from './trace';

const USAGE = `Usage: npm run -s replay -- FILE.csv
Columns: time, lat, lng and, if known, speed_kmh, heading, accuracy_m and phone_time.`;

runProgram(async () => {
  const [file, ...others] = process.argv.slice(2);
  if (!file || file.startsWith('-') || others.length > 0) throw new StartupError(USAGE);
  // npm runs scripts from the project's root, wherever the command was typed.
  const bytes = await readFile(path.resolve(process.env.INIT_CWD ?? '', file)).catch((cause) => {
    throw new StartupError(`Cannot read ${file}.`, cause);
  });
  const track = await replay(readTrace(new TextDecoder().decode(bytes)));
  console.log(JSON.stringify(track, null, 2));
});
