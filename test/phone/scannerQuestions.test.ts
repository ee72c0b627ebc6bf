import { HOUR, MINUTE, SECOND } from '../../domain/time';
import { dayBegun, listOf } from './depot';
import { atTheCab, UNKNOWN_TAG } from './scannerSetUp';

describe('a question about a scan', () => {
  async function askedAboutLocation() {
    const depot = await atTheCab();
    await depot.phone.set({ location: 'location_off' });
    await depot.openScreen();
    await depot.read({ outcome: 'tag', uid: depot.vehicle.nfcTagUid });
    await depot.phone.set({ location: 'granted' });
    return depot;
  }

  test('lapses after 2 min', async () => {
    const { scan, pass } = await askedAboutLocation();
    await pass(2 * MINUTE - 1);
    expect(scan().setback?.kind).toBe('location');
    await pass(1);
    expect(scan().setback?.kind).toBe('lapsed');
  });

  test('left on a sleeping phone for 10 h starts nothing when it is answered', async () => {
    const { phone, scan, pass } = await askedAboutLocation();
    await phone.set({ timersStalled: true });
    await pass(10 * HOUR);
    await phone.scanner.proceed();
    expect([scan().setback?.kind, phone.workday().shift]).toEqual(['lapsed', null]);
  });
});

describe('a tag touched on another screen', () => {
  async function driving() {
    const day = await dayBegun();
    const other = await day.office.addVehicle();
    day.phone.scanner.watchTaps();
    await day.pass(10 * MINUTE);
    async function touch(uid: string) {
      day.phone.hardware.tapListeners.forEach((listener) => listener(uid));
      await day.pass();
      return day.phone.stores.scan.getState().setback;
    }
    return { ...day, other, touch };
  }

  test('is ignored in the cab that the server says is held', async () => {
    const { vehicle, touch, atOffice } = await driving();
    expect([await touch(vehicle.nfcTagUid), atOffice().sessions.size]).toEqual([null, 1]);
  });

  test('with no signal is a scan even in that cab, which takes it back from a borrower', async () => {
    const { phone, vehicle, touch, atWork, office, atOffice, pass } = await driving();
    await phone.set({ online: false });
    const borrower = await atWork(await office.addDriver('Driver Two'));
    await pass(5 * MINUTE);
    await borrower.shift.leaveVehicle();
    await pass(MINUTE);
    expect([await touch(vehicle.nfcTagUid), await touch(vehicle.nfcTagUid)]).toEqual([null, null]);
    await phone.drive(MINUTE);
    await phone.set({ online: true });

    const { id } = phone.workday().session!;
    expect(atOffice().vehicles.get(vehicle.id)?.holder?.sessionId).toBe(id);
    expect(atOffice().sessions.size).toBe(3);
    expect((await office.fixesOf(id)).length).toBeGreaterThan(2);
  });

  test('offers another cab, and changes to it in the same shift only on a yes', async () => {
    const { phone, vehicle, other, touch, atOffice, pass } = await driving();
    expect(await touch(other.nfcTagUid)).toMatchObject({ kind: 'offer' });
    expect(phone.workday().vehicle?.id).toBe(vehicle.id);
    await phone.scanner.proceed();
    await pass();
    expect(listOf(atOffice().sessions)).toMatchObject([
      { vehicleId: vehicle.id, endedBy: 'next_scan' },
      { vehicleId: other.id, method: 'nfc', endAt: null },
    ]);
    expect([atOffice().shifts.size, phone.hardware.streaming]).toEqual([1, true]);
  });

  test('makes an offer that goes away unanswered, or at sign-out', async () => {
    const { phone, other, touch, pass } = await driving();
    await touch(other.nfcTagUid);
    await pass(2 * MINUTE);
    expect(phone.stores.scan.getState().setback).toBeNull();
    await touch(other.nfcTagUid);
    await phone.shift.signOut();
    expect(await touch(other.nfcTagUid)).toBeNull();
  });

  test('is mentioned once if it is unknown, and works when it has been enrolled', async () => {
    const { phone, office, touch, pass } = await driving();
    expect(await touch(UNKNOWN_TAG)).toMatchObject({ kind: 'unregistered' });
    phone.scanner.dismiss();
    expect(await touch(UNKNOWN_TAG)).toBeNull();
    await office.addVehicle({ nfcTagUid: UNKNOWN_TAG });
    await pass(3 * MINUTE);
    expect(await touch(UNKNOWN_TAG)).toMatchObject({ kind: 'offer' });
  });

  test('clocks in at once if it opened the app on Vehicle Scan', async () => {
    const { phone, vehicle, sessions, pass } = await atTheCab();
    phone.scanner.open();
    phone.scanner.watchTaps();
    phone.hardware.tapListeners.forEach((listener) => listener(vehicle.nfcTagUid));
    await pass();
    expect(sessions()).toMatchObject([{ vehicleId: vehicle.id, method: 'nfc' }]);
  });
});

describe('Undo', () => {
  test('of a first scan leaves no shift, and gives the lorry back to its driver', async () => {
    const { phone, atWork, office, pass, sessionId } = await dayBegun();
    await pass(HOUR);
    const mistaken = await atWork(await office.addDriver('Driver Two'));
    await pass(30 * SECOND);
    await mistaken.shift.undoScan();
    await pass();
    expect([mistaken.workday().shift, mistaken.hardware.streaming]).toEqual([null, false]);
    expect([phone.workday().session?.id, phone.hardware.streaming]).toEqual([sessionId, true]);
  });

  test('is refused after 2 min', async () => {
    const { phone, pass } = await dayBegun();
    await pass(2 * MINUTE + SECOND);
    await expect(phone.shift.undoScan()).rejects.toThrow('no longer be undone');
  });
});
