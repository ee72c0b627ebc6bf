import { toEpochMs, toInstant } from '../../domain/time';
import type { ApiFailure } from '../../services/api/api';
import type { PlantedFaults } from './frailPhone';
import { startSimulator, type Simulator } from './simulate';
import { SEEDS_PER_ROUND } from './world';

const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const SEEDS = Number(process.env.SIMULATION_SEEDS ?? SEEDS_PER_ROUND);

let simulator: Simulator;
beforeAll(async () => void (simulator = await startSimulator()));
afterAll(() => simulator.close());

describe('nothing is lost', () => {
  const totals: Record<string, number> = {};
  afterAll(() => process.env.SIMULATION_SEEDS && console.info(totals));

  test.each(Array.from({ length: SEEDS }, (_, index) => FIRST_SEED + index))(
    'seed %i',
    async (seed) => {
      const { violations, tally } = await simulator.play(seed);
      for (const [what, count] of Object.entries(tally)) totals[what] = (totals[what] ?? 0) + count;
      expect(violations).toEqual([]);
      expect(tally['actions accepted']).toBeGreaterThan(0);
    },
  );
});

const PLANTED: [name: string, fault: PlantedFaults, symptom: RegExp][] = [
  [
    'a client that believes the portal',
    {
      api: (api) => ({
        ...api,
        sendChanges: (token, request) =>
          api.sendChanges(token, request).catch((failure: ApiFailure) => {
            if (failure.kind !== 'unreachable') throw failure;
            return { results: request.changes.map(({ id }) => ({ id, status: 'applied' })) };
          }),
      }),
    },
    /applied 0 times/,
  ],
  [
    'fixes dated afresh at each try',
    {
      api: (api) => {
        let tries = 0;
        return {
          ...api,
          sendFixes(token, request) {
            tries += 1;
            const fixes = request.fixes.map((fix) => ({
              ...fix,
              at: toInstant(toEpochMs(fix.at) + tries),
            }));
            return api.sendFixes(token, { ...request, fixes });
          },
        };
      },
    },
    /is stored at \[.+,.+\]/,
  ],
  [
    'storage that drops a write and says nothing',
    {
      device: ({ storage }) => ({
        storage: { ...storage, set: (key, value) => storage.set(key, value).catch(() => {}) },
      }),
    },
    /A full phone/,
  ],
  [
    'a queue that is never written to disk',
    {
      device: ({ storage }) => ({
        storage: {
          ...storage,
          set: (key, value) => storage.set(key, key.includes('/changes/') ? '[]' : value),
        },
      }),
    },
    /applied 0 times/,
  ],
  [
    'a photo that loses its last byte',
    {
      api: (api) => ({
        ...api,
        sendPhotoFile: (token, id, jpeg) => api.sendPhotoFile(token, id, jpeg.slice(0, -1)),
      }),
    },
    /lacks the bytes/,
  ],
];

test.each(PLANTED)('the audit catches %s', async (_name, fault, symptom) => {
  const found: string[] = [];
  for (let round = 1; round <= 5 && !found.some((each) => symptom.test(each)); round += 1)
    found.push(...(await simulator.play(round * SEEDS_PER_ROUND, fault)).violations);
  expect(found).toContainEqual(expect.stringMatching(symptom));
});
