import { ERRORS_KEPT, type PhoneError } from '../../domain/records/diagnostics';
import { Refusal } from '../../domain/refusal';
import { MINUTE, SECOND } from '../../domain/time';
import { ApiFailure } from '../../services/api/api';
import { describeError } from '../../services/diagnostics/describeError';
import { standInDepot } from './depot';

async function watchedDepot() {
  const depot = await standInDepot();
  const uploads: PhoneError[][] = [];
  depot.server.api.sendErrors = async (_token, errors) => void uploads.push(errors);
  return { ...depot, uploads };
}

test('an error from before sign-in outlives a restart, and is sent once, with no vehicle held', async () => {
  const { startPhone, signedIn, driver, restart, pass, uploads } = await watchedDepot();
  const first = await startPhone();
  await first.errors.note('crash', new TypeError('x is not a function'));
  await first.close();

  const phone = await signedIn(driver, first.memory);
  await pass(5 * MINUTE);
  await restart(phone);
  await pass(5 * MINUTE);

  expect(uploads).toMatchObject([[{ where: 'crash', name: 'TypeError', count: 1 }]]);
  expect(uploads[0][0].stack[0]).toMatch(/@errorLog\.test\.ts:\d+:\d+$/);
});

test('a flood of errors stays a short log and a request a minute, even on a full phone', async () => {
  const { atWork, pass, uploads } = await watchedDepot();
  const phone = await atWork();
  await phone.set({ storageFull: true });
  const repeated = new RangeError();
  for (let count = 0; count < 36; count += 1) {
    await phone.errors.note(`kind${count}`, new Error());
    await phone.errors.note('repeated', repeated);
    await phone.drive(5 * SECOND);
  }
  expect(uploads.length).toBeLessThanOrEqual(4);
  await pass(3 * MINUTE);

  expect(uploads.at(-1)).toHaveLength(ERRORS_KEPT);
  expect(uploads.at(-1)).toContainEqual(expect.objectContaining({ where: 'repeated', count: 36 }));
});

test('a refusal and a lost signal are not errors', async () => {
  const { signedIn, pass, uploads } = await watchedDepot();
  const { errors } = await signedIn();
  await errors.note('action', new Refusal('invalid_input', 'Enter a name.'));
  await errors.note('sync', new ApiFailure('unreachable'));
  await pass(5 * MINUTE);
  expect(uploads).toEqual([]);
});

test.each([
  new Error('Bearer bnd_Secret for Wharf Café at 53.7825,-1.516'),
  new SyntaxError('Unexpected token in "gate code\n    at Wharf (Secret.js:53:7825)"'),
  Object.assign(new Error(), { code: 'Wharf Café', name: '53.7825, -1.516' }),
  { password: 'Secret', lat: 53.7825 },
  'Wharf',
])('nothing of the data in %p is kept', (error) => {
  expect(JSON.stringify(describeError(error))).not.toMatch(/Secret|Wharf|7825/);
});

test.each([
  [
    'at TaskCard (address at index.android.bundle:1:52017)',
    'TaskCard@index.android.bundle:1:52017',
  ],
  ['at anonymous (address at /var/Binnacle.app/main.jsbundle:1:9)', 'anonymous@main.jsbundle:1:9'],
  ['at ?anon_0_ (address at index.android.bundle:1:77)', '@index.android.bundle:1:77'],
  [
    'at save (http://127.0.0.1:8081/index.bundle?platform=ios&dev=true:12:3)',
    'save@index.bundle:12:3',
  ],
  ['at async Lane.append (/app/services/store/lane.ts:40:5)', 'Lane.append@lane.ts:40:5'],
  ['at http://127.0.0.1:8081/js/index-4f2a.js:7:19', '@index-4f2a.js:7:19'],
])('the frame "%s" is kept as %s', (line, frame) => {
  const error = Object.assign(new Error('No'), { stack: `Error: No\n    ${line}`, errorCode: 600 });
  expect(describeError(error)).toEqual({ name: 'Error', code: '600', stack: [frame] });
});
