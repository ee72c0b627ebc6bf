import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { runProgram, StartupError } from '../../backend/config/startup';
import { replay } from './replay';
import { DATE_ORDERS } from './times';
import { readTrace } from './trace';

const USAGE = `Usage: npm run -s replay -- FILE [--dates day-first|month-first]
FILE is GPX, or CSV with the columns time, lat and lng. See docs/replay.md.`;

runProgram(async () => {
  const { values, positionals } = parseArgs({
    options: { dates: { type: 'string' } },
    strict: false,
  });
  const [{ dates, ...unknown }, [file, ...others]] = [values, positionals];
  const dateOrder = DATE_ORDERS.find((order) => order === dates);
  if (!file || dates !== dateOrder || others.length + Object.keys(unknown).length > 0)
    throw new StartupError(USAGE);
  // npm runs scripts from the project's root, wherever the command was typed.
  const bytes = await readFile(path.resolve(process.env.INIT_CWD ?? '', file)).catch((cause) => {
    throw new StartupError(`Cannot read ${file}.`, cause);
  });
  const track = await replay(readTrace(new TextDecoder().decode(bytes), dateOrder));
  console.log(JSON.stringify(track, null, 2));
});
