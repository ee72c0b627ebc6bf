import { DAY } from '../../domain/time';
import { addQuickDriver } from '../support/quickDriver';
import { waitUntil } from '../support/waitUntil';
import { signInDriver } from '../support/wireDriver';
import { upgradeFirstRelease, type Upgraded } from './release';

const OTHER_LORRY = "(select id from public.vehicles where registration = 'YX24 DEF')";

/** All that release 1.0.0 stored of a move. */
const move = (customer: string, vehicle: string) =>
  `update public.tasks set assigned_vehicle_id = ${vehicle}, updated_at = '2027-06-14T06:20Z'
   where customer_name = '${customer}';`;

let upgraded: Upgraded;
afterEach(() => upgraded.close());

const taskOf = async (q: string) => (await upgraded.office.list('/tasks', { q }))[0];

test('unsent work stands, flagged, though its task was moved before the upgrade', async () => {
  upgraded = await upgradeFirstRelease(
    move('Customer 2', OTHER_LORRY) + move('Customer 3', 'null'),
  );
  const { office } = upgraded;
  const phone = await upgraded.startPhoneOffline();
  phone.hardware.set({ online: true });
  await waitUntil(() => phone.stores.sync.getState().unsynced.every(({ refusal }) => refusal));

  expect(await office.list('/refused-work')).toEqual([]);
  const [done, begun] = [await taskOf('PO-2'), await taskOf('PO-3')];
  expect(done).toMatchObject({ status: 'completed', flags: ['done_but_reassigned'] });
  expect(await office.list('/signatures', { taskId: done.id })).toHaveLength(1);
  expect(await office.list('/bin-scans', { taskId: begun.id })).toHaveLength(2);
  expect(await office.list('/photos', { parentId: begun.id })).toMatchObject([
    { uploadState: 'uploaded' },
  ]);
});

test('that opens no other task to a colleague, and none for longer than a day', async () => {
  upgraded = await upgradeFirstRelease(
    move('Customer 1', OTHER_LORRY) + move('Customer 4', OTHER_LORRY),
  );
  const { backend, clock, office } = upgraded;
  const company = await office.get('/company');
  const { email, password } = await addQuickDriver(backend.context.sql, company.id, 'Colleague');
  const colleague = await signInDriver(backend, { email, password }, clock.now);
  await colleague.scans(await office.post('/vehicles', { registration: 'YX25 NEW', type: 'roro' }));
  const fail = async (orderRef: string) => {
    const failure = { taskId: (await taskOf(orderRef)).id, reason: 'No access' };
    return (await colleague.attempt('task.fail', failure)).error?.code;
  };

  const [finished, begunByItsDriver, untouched] = ['PO-1', 'PO-2', 'PO-5'];
  for (const orderRef of [finished, begunByItsDriver, untouched])
    expect(await fail(orderRef)).toBe('not_found');
  await clock.advance(DAY);
  expect(await fail('PO-4')).toBe('not_found');
});
