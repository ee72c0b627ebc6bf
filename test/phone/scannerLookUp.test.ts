import { HOUR, MINUTE, SECOND } from '../../domain/time';
import { ApiFailure } from '../../services/api/api';
import { offRoadWarning } from '../../utils/sessionWords';
import { standInDepot } from './depot';
import { atTheCab, UNKNOWN_TAG } from './scannerSetUp';

const slowPulls = (ms: number) => (name: string) => (name === 'pull' ? ms : 0);

/** The app has been closed for an hour, and opens now. `meanwhile` is what it missed. */
async function openedLate(
  meanwhile: (depot: Awaited<ReturnType<typeof atTheCab>>) => unknown,
  online = true,
) {
  const depot = await atTheCab();
  await depot.phone.close();
  await meanwhile(depot);
  depot.phone.hardware.set({ online });
  const phone = await depot.restart(depot.phone, HOUR);
  return { ...depot, phone, tap: () => phone.tapTag(depot.vehicle.nfcTagUid) };
}

describe('a list over a minute old', () => {
  test('does not hide that the lorry is now in use, while the sync takes 2.5 s', async () => {
    const { phone, tap } = await openedLate(async ({ atWork, office, server }) => {
      await atWork(await office.addDriver('Driver Two'));
      server.trouble.delay = slowPulls(2500);
    });
    expect(await tap()).toMatchObject({ kind: 'in_use', holder: { operatorName: 'Driver Two' } });
    expect(phone.workday().shift).toBeNull();
  });

  test.each([
    ['is off the road', { status: 'off_road' }, 'off_road'],
    ['has another tag', { nfcTagUid: UNKNOWN_TAG }, 'unregistered'],
  ])('does not hide that it %s', async (_what, edits, kind) => {
    const { tap } = await openedLate(({ vehicle, server }) => {
      server.tables.put('vehicles', { ...vehicle, ...edits });
      server.trouble.delay = slowPulls(2500);
    });
    expect(await tap()).toMatchObject({ kind });
  });

  test('holds a scan up for 1 s at most, and the driver hears the late news', async () => {
    const { phone, tap, pass } = await openedLate(({ vehicle, server }) => {
      server.tables.put('vehicles', { ...vehicle, status: 'off_road' });
      server.trouble.delay = () => 2500;
    });
    const tapped = tap();
    await pass();
    await pass(SECOND - 1);
    expect(phone.workday().session).toBeNull();
    await pass(1);
    expect(await tapped).toBeNull();
    await pass(2 * SECOND);
    expect([offRoadWarning(phone.records())?.cause, phone.hardware.alerts.at(-1)]).toEqual([
      expect.stringContaining('is off the road'),
      'chime',
    ]);
  });

  test.each([
    ['the phone is offline', false],
    ['the server has stopped answering', true],
  ])('is used at once when %s', async (_when, online) => {
    const { server, tap } = await openedLate(({ server }) => {
      server.trouble.fail = () => new ApiFailure('unreachable');
    }, online);
    expect(await tap()).toBeNull();
    expect(server.requests).not.toContain('findVehicle');
  });
});

test('a fresh list is used without asking', async () => {
  const { phone, vehicle, server, pass } = await atTheCab();
  await pass(MINUTE);
  expect(await phone.tapTag(vehicle.nfcTagUid)).toBeNull();
  expect(server.requests).not.toContain('findVehicle');
});

describe('before the first sync has ended', () => {
  test.each([5, 60])('a registered tag works, though it takes %i s', async (seconds) => {
    const { server, signedIn, vehicle, pass } = await standInDepot();
    server.trouble.delay = slowPulls(seconds * SECOND);
    const phone = await signedIn();
    const tapped = phone.tapTag(vehicle.nfcTagUid);
    await pass();
    await pass(10 * SECOND);
    expect(await tapped).toBeNull();
    expect(phone.workday().vehicle?.registration).toBe(vehicle.registration);
  });

  test('a spare phone still joins the open shift', async () => {
    const { server, signedIn, atWork, vehicle, pass } = await standInDepot();
    const { shift } = (await atWork()).workday();
    server.trouble.delay = slowPulls(5 * SECOND);
    const spare = await signedIn();
    const tapped = spare.tapTag(vehicle.nfcTagUid);
    await pass(6 * SECOND);
    expect([await tapped, spare.workday().session?.shiftId]).toEqual([null, shift!.id]);
  });

  test('a phone that has lost its signal does not call a tag unregistered', async () => {
    const { server, signedIn, vehicle } = await standInDepot();
    server.trouble.fail = (name) => name !== 'signIn' && new ApiFailure('unreachable');
    const phone = await signedIn();
    expect(await phone.tapTag(vehicle.nfcTagUid)).toMatchObject({ kind: 'unchecked' });
  });
});

describe('an unknown tag', () => {
  const sightings = ({ tables }: Awaited<ReturnType<typeof atTheCab>>['server']) =>
    [...tables.applied.values()].map(({ type, data }) => [type, data.nfcTagUid]);

  test.each([true, false])(
    'starts nothing, and reaches the office (online: %s)',
    async (online) => {
      const { phone, server } = await atTheCab();
      await phone.set({ online });
      expect(await phone.tapTag(UNKNOWN_TAG)).toEqual({
        kind: 'unregistered',
        uid: UNKNOWN_TAG,
        askedServer: online,
        reported: true,
      });
      await phone.set({ online: true });
      expect(sightings(server)).toEqual([['tag.sighting', UNKNOWN_TAG]]);
      expect([phone.records().sessions.size, phone.badge()]).toEqual([0, 0]);
    },
  );

  test('that no cab could have is kept from the office', async () => {
    const { phone, server, pass } = await atTheCab();
    expect(await phone.tapTag('08A25B75')).toMatchObject({ kind: 'unregistered', reported: false });
    await pass();
    expect([sightings(server), phone.badge()]).toEqual([[], 0]);
  });

  test('gives a slow server 10 s, and is then unchecked', async () => {
    const { server, openScreen, read, scan, pass } = await atTheCab();
    server.trouble.delay = () => 20 * SECOND;
    await openScreen();
    await read({ outcome: 'tag', uid: UNKNOWN_TAG });
    await pass(10 * SECOND - 1);
    expect(scan().activity).toBe('checking');
    await pass(1);
    expect(scan()).toMatchObject({ activity: 'listening', setback: { kind: 'unchecked' } });
  });
});
