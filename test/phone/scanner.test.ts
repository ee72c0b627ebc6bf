import { HOUR, MINUTE, SECOND } from '../../domain/time';
import { interruptionOf } from '../../utils/sessionWords';
import { dayBegun } from './depot';
import { atTheCab, UNKNOWN_TAG } from './scannerSetUp';

describe('the tag', () => {
  test('a known one starts the session and the shift as one change, with no signal', async () => {
    const { phone, vehicle } = await atTheCab();
    await phone.set({ online: false });
    expect(await phone.tapTag(vehicle.nfcTagUid)).toBeNull();
    const { shift, session } = phone.workday();
    expect(session).toMatchObject({ vehicleId: vehicle.id, method: 'nfc', shiftId: shift!.id });
    expect([phone.badge(), phone.hardware.alerts]).toEqual([1, ['success']]);
  });

  test.each(['9F5B22C1500104E0', 'e0:04:01:50:c1:22:5b:9f'])(
    '%s, just registered, is found',
    async (uid) => {
      const { phone, office } = await atTheCab();
      const added = await office.addVehicle({ nfcTagUid: 'E0040150C1225B9F' });
      await phone.tapTag(uid);
      expect(phone.workday().vehicle?.id).toBe(added.id);
    },
  );

  test('a look-up that outlasts the screen leaves nothing on it', async () => {
    const { server, openScreen, read, scan, pass } = await atTheCab();
    server.trouble.delay = () => SECOND;
    const close = await openScreen();
    await read({ outcome: 'tag', uid: UNKNOWN_TAG });
    close();
    await pass(5 * SECOND);
    await openScreen();
    expect(scan()).toEqual({ isOpen: true, nfc: 'on', activity: 'listening', setback: null });
  });

  test('an off-road vehicle is refused', async () => {
    const { phone, office } = await atTheCab();
    const { nfcTagUid } = await office.addVehicle({ status: 'off_road' });
    expect(await phone.tapTag(nfcTagUid)).toMatchObject({ kind: 'off_road' });
    expect(phone.workday().shift).toBeNull();
  });

  test('a scan that cannot be stored says so, and starts nothing', async () => {
    const { phone, vehicle } = await atTheCab();
    await phone.set({ storageFull: true });
    expect(await phone.tapTag(vehicle.nfcTagUid)).toMatchObject({ kind: 'not_saved' });
    expect([phone.workday().shift, phone.hardware.streaming]).toEqual([null, false]);
  });

  test.each(['permission_refused', 'approximate_only', 'location_off'] as const)(
    'with %s no shift starts until it is fixed',
    async (problem) => {
      const { phone, vehicle, openScreen, read, scan, sessions } = await atTheCab();
      await phone.set({ location: problem });
      await openScreen();
      await read({ outcome: 'tag', uid: vehicle.nfcTagUid });
      expect(scan().setback).toMatchObject({ kind: 'location', problem });
      expect([phone.workday().shift, sessions()]).toEqual([null, []]);
      await phone.set({ location: 'granted' });
      await phone.scanner.proceed();
      expect(phone.workday().vehicle?.id).toBe(vehicle.id);
    },
  );
});

describe('the reader', () => {
  test('listens only while NFC is on and the screen is open, one read at a time', async () => {
    const { phone, openScreen, scan } = await atTheCab();
    const { tagReaders } = phone.hardware;
    await phone.set({ nfc: 'off' });
    const close = await openScreen();
    expect([scan().nfc, tagReaders.size]).toEqual(['off', 0]);
    await phone.set({ nfc: 'on' });
    phone.scanner.scanAgain();
    expect([scan().activity, tagReaders.size]).toEqual(['listening', 1]);
    close();
    expect(tagReaders.size).toBe(0);
    await openScreen();
    expect([scan().setback, tagReaders.size]).toEqual([null, 1]);
  });

  test('listens again after a time-out, and after a pause when a read fails', async () => {
    const { openScreen, read, scan, pass } = await atTheCab();
    await openScreen();
    await read({ outcome: 'timed_out' });
    expect(scan()).toMatchObject({ activity: 'listening', setback: null });
    await read({ outcome: 'failed' });
    expect(scan()).toMatchObject({ activity: 'resting', setback: { kind: 'read_failed' } });
    await pass(SECOND);
    expect(scan().activity).toBe('listening');
  });

  test('a system sheet that was cancelled opens again only when asked', async () => {
    const { phone, openScreen, read, scan, pass } = await atTheCab();
    jest.replaceProperty(phone.device.nfc, 'readsInSheet', true);
    await openScreen();
    await read({ outcome: 'cancelled' });
    await pass(MINUTE);
    expect(scan()).toMatchObject({ activity: 'resting', setback: { kind: 'read_stopped' } });
    phone.scanner.scanAgain();
    expect(scan()).toMatchObject({ activity: 'listening', setback: null });
  });

  test('a system sheet opens unasked once for each driver, and not as the screen comes back', async () => {
    const { phone, driver, vehicle, openScreen, read, restart, pass } = await atTheCab();
    const { tagReaders } = phone.hardware;
    jest.replaceProperty(phone.device.nfc, 'readsInSheet', true);
    const close = await openScreen();
    expect(tagReaders.size).toBe(1);
    close();
    await openScreen();
    expect(tagReaders.size).toBe(0);
    phone.scanner.scanAgain();
    await read({ outcome: 'tag', uid: vehicle.nfcTagUid });

    const inTheEvening = await restart(phone);
    await inTheEvening.shift.endShift({ typed: '100' });
    const closeAgain = inTheEvening.scanner.open();
    await pass();
    expect(tagReaders.size).toBe(0);
    closeAgain();

    await inTheEvening.shift.signOut();
    await inTheEvening.signIn(driver.email, driver.password);
    inTheEvening.scanner.open();
    await pass();
    expect(tagReaders.size).toBe(1);
  });

  test('with no NFC a vehicle is chosen by hand, and a double tap counts once', async () => {
    const { phone, vehicle, openScreen, scan, sessions, pass } = await atTheCab();
    await phone.set({ nfc: 'unsupported' });
    await openScreen();
    expect(scan().nfc).toBe('unsupported');
    const choose = () => phone.scanner.chooseFromList(vehicle, 'No NFC');
    await Promise.all([choose(), choose()]);
    await choose();
    await pass();
    expect(sessions()).toMatchObject([{ method: 'manual', manualReason: 'No NFC' }]);
  });
});

describe('a vehicle in use', () => {
  test('warns who has it and since when, and changes nothing', async () => {
    const { phone: first, signedIn, office, vehicle } = await dayBegun();
    const second = await signedIn(await office.addDriver('Driver Two'));
    expect(await second.tapTag(vehicle.nfcTagUid)).toMatchObject({
      kind: 'in_use',
      holder: { operatorName: 'Driver One', since: first.workday().session!.startAt },
    });
    expect([second.workday().shift, first.hardware.streaming]).toEqual([null, true]);
  });

  test('the displaced driver keeps shift and work, hears of it, and is not tracked', async () => {
    const { phone, atWork, office, vehicle, pass, atOffice } = await dayBegun();
    const { shift } = phone.workday();
    await phone.set({ online: false });
    await pass(HOUR);
    await atWork(await office.addDriver('Driver Two'));
    await phone.raiseTicket();
    await phone.set({ online: true });
    expect(phone.workday()).toMatchObject({
      shift: { id: shift!.id },
      session: null,
      lastSession: { endedBy: 'takeover' },
    });
    expect(interruptionOf(phone.records())?.cause).toContain(`took over ${vehicle.registration}`);
    expect([phone.hardware.alerts.at(-1), phone.hardware.streaming]).toEqual(['chime', false]);
    expect(atOffice().tickets.size).toBe(1);

    await phone.tapTag(vehicle.nfcTagUid, { takeOver: true });
    expect([phone.workday().session?.shiftId, phone.hardware.streaming]).toEqual([shift!.id, true]);
  });

  test('Continue takes it even from a phone whose clock ran a little fast', async () => {
    const { phone: fast, signedIn, office, vehicle, pass } = await atTheCab();
    await fast.set({ clockErrorMs: 3 * MINUTE });
    await fast.tapTag(vehicle.nfcTagUid);
    const second = await signedIn(await office.addDriver('Driver Two'));
    await second.tapTag(vehicle.nfcTagUid, { takeOver: true });
    await pass();
    expect([fast.workday().session, second.workday().session?.vehicleId]).toEqual([
      null,
      vehicle.id,
    ]);
  });
});
