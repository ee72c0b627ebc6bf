import { droveOffAt } from '../../domain/forgottenBreak';
import { likelyFinishes, unansweredDoubt } from '../../domain/forgottenShift';
import { workedMinutes } from '../../domain/shifts';
import { HOUR, MINUTE, SECOND, toEpochMs } from '../../domain/time';
import { readingAt } from '../standIn/samples';
import { listOf, standInDepot, type TestPhone } from './depot';

const monday = (time: string) => Date.parse(`2027-01-11T${time}Z`);
const tuesday = (time: string) => Date.parse(`2027-01-12T${time}Z`);

const activityOf = (phone: TestPhone) => phone.stores.activity.getState();
const doubtOf = (phone: TestPhone) =>
  unansweredDoubt(phone.workday(), activityOf(phone), phone.now());
const movedOffOn = (phone: TestPhone) => droveOffAt(activityOf(phone), phone.workday().shift);
const chimesOf = (phone: TestPhone) => phone.hardware.alerts.filter((each) => each === 'chime');

async function scannedAt(time: string) {
  const depot = await standInDepot();
  const until = (at: number) => at - depot.clock.now();
  await depot.pass(until(monday(time)));
  const phone = await depot.atWork();
  return {
    ...depot,
    phone,
    reopenAt: (app: TestPhone, at: number) => depot.restart(app, until(at)),
    async minutesAtOffice() {
      await depot.pass();
      const shifts = listOf(depot.server.tables.records.shifts);
      return shifts.map((shift) => workedMinutes(shift, shift.clockOut!));
    },
  };
}

/** Scans at 16:00, and last drives just before 22:00. */
async function eveningShift() {
  const day = await scannedAt('16:00');
  let { phone } = day;
  for (const time of ['19:00', '21:59']) {
    phone = await day.reopenAt(phone, monday(time));
    await phone.drive(MINUTE);
  }
  return { ...day, phone };
}

describe('an evening shift left running', () => {
  test('is asked about at 06:30, and the finish offered makes it 360 minutes', async () => {
    const { phone, vehicle, reopenAt, minutesAtOffice } = await eveningShift();
    const next = await reopenAt(phone, tuesday('06:30'));
    next.noteTap();
    expect(doubtOf(next)).toBe('idle');
    const [offer] = likelyFinishes(next.records(), next.workday().shift!, activityOf(next));
    await next.shift.endShift({ typed: '100' }, toEpochMs(offer.at));
    expect(await minutesAtOffice()).toEqual([360]);
    expect([await next.tapTag(vehicle.nfcTagUid), doubtOf(next)]).toEqual([null, null]);
  });

  test('gets a silent notification 4 h on, which an answer takes away', async () => {
    const { phone, startPhone, pass } = await eveningShift();
    const shown = () =>
      phone.hardware.notifications.shown().filter(({ id }) => id === 'still-working');
    await phone.set({ locked: true });
    await phone.close();
    await pass(4 * HOUR);
    expect(shown()).toEqual([]);
    await pass(2 * MINUTE);
    expect(shown()).toMatchObject([{ title: 'Are you still working?', silent: true }]);
    await (await startPhone(phone.memory)).shift.confirmStillWorking();
    expect(shown()).toEqual([]);
  });

  test('stays in doubt through the drive to work, with one chime, and takes no scan', async () => {
    const { phone, office, reopenAt, pass } = await eveningShift();
    const { nfcTagUid } = await office.addVehicle();
    const next = await reopenAt(phone, tuesday('05:40'));
    next.hardware.alerts.length = 0;
    await next.drive(5 * MINUTE);
    expect([doubtOf(next), chimesOf(next)]).toEqual(['idle', ['chime']]);
    next.scanner.watchTaps();
    next.hardware.tapListeners.forEach((listener) => listener(nfcTagUid));
    await pass();
    expect(next.stores.scan.getState().setback).toMatchObject({
      message: expect.stringContaining('still open'),
    });
  });

  test('and then confirmed by mistake, still ends as shifts of 360 and 480', async () => {
    const { phone, office, reopenAt, minutesAtOffice } = await eveningShift();
    const { nfcTagUid } = await office.addVehicle();
    const morning = await reopenAt(phone, tuesday('06:00'));
    await morning.shift.confirmStillWorking();
    await morning.shift.leaveVehicle();
    expect(await morning.tapTag(nfcTagUid)).toBeNull();
    const afternoon = await reopenAt(morning, tuesday('14:00'));
    await afternoon.shift.endShift({ typed: '100' }, monday('22:00'));
    expect(await minutesAtOffice()).toEqual([360, 480]);
  });
});

test('taps keep a standing driver from being asked, until 6 h without a vehicle', async () => {
  const { phone, reopenAt } = await scannedAt('07:00');
  await phone.shift.leaveVehicle();
  const inTheYard = await reopenAt(phone, monday('10:30'));
  inTheYard.noteTap();
  const later = await reopenAt(inTheYard, monday('13:00'));
  expect(doubtOf(later)).toBeNull();
  expect(doubtOf(await reopenAt(later, monday('13:01')))).toBe('no_vehicle');
});

test('a spare phone does not call a shift idle that it has not seen', async () => {
  const { phone, signedIn, pass } = await scannedAt('07:00');
  await phone.close();
  await pass(5 * HOUR);
  expect(doubtOf(await signedIn())).toBeNull();
});

describe('past 15 h', () => {
  async function drivenAcrossTheLine() {
    const day = await scannedAt('07:00');
    const phone = await day.reopenAt(day.phone, monday('21:58'));
    await phone.shift.confirmStillWorking();
    await phone.drive(4 * MINUTE);
    return { ...day, phone };
  }

  test('tracking goes on while driving, and pauses after standing 15 min unanswered', async () => {
    const { phone, pass } = await drivenAcrossTheLine();
    await pass(14 * MINUTE);
    expect([doubtOf(phone), phone.hardware.streaming]).toEqual(['long_shift', true]);
    await pass(2 * MINUTE);
    expect([phone.tracking().problem, phone.hardware.streaming]).toEqual(['paused', false]);
    await phone.shift.confirmStillWorking();
    await pass();
    expect(phone.hardware.streaming).toBe(true);
  });

  test('an answer lasts 3 h, and on a new day needs a new scan', async () => {
    const { phone, reopenAt } = await drivenAcrossTheLine();
    await phone.shift.confirmStillWorking();
    const atOne = await reopenAt(phone, tuesday('01:00'));
    expect(doubtOf(atOne)).toBeNull();
    const next = await reopenAt(atOne, tuesday('06:00'));
    expect([doubtOf(next), next.hardware.streaming]).toEqual(['long_shift', false]);
    await next.shift.confirmStillWorking();
    expect(next.workday()).toMatchObject({ session: null, shift: { clockOut: null } });
  });
});

describe('driving with a break running', () => {
  async function lunchFrom1200To1230() {
    const day = await scannedAt('07:00');
    const phone = await day.reopenAt(day.phone, monday('12:00'));
    await phone.shift.confirmStillWorking();
    await phone.shift.startBreak();
    await phone.drive(30 * MINUTE, { kmh: 0, everyMs: 30 * SECOND });
    phone.hardware.alerts.length = 0;
    return { ...day, phone };
  }

  test('is asked about after 500 m, with one chime, and ended at moving off', async () => {
    const { phone, reopenAt, minutesAtOffice } = await lunchFrom1200To1230();
    await phone.drive(45 * SECOND);
    expect([movedOffOn(phone), chimesOf(phone)]).toEqual([null, []]);
    await phone.drive(3 * MINUTE);
    expect([movedOffOn(phone)?.slice(11, 16), chimesOf(phone)]).toEqual(['12:30', ['chime']]);
    await phone.shift.endBreak(movedOffOn(phone)!);
    await (await reopenAt(phone, monday('15:30'))).shift.endShift({ typed: '100' });
    expect(await minutesAtOffice()).toEqual([480]);
  });

  test('unanswered until the next morning, still ends as 480 minutes', async () => {
    const { phone, reopenAt, minutesAtOffice } = await lunchFrom1200To1230();
    for (const kmh of [36, 0, 36]) await phone.drive(8 * MINUTE, { kmh });
    const next = await reopenAt(phone, tuesday('07:00'));
    const [{ id: breakId }] = next.workday().shift!.breaks;
    await next.shift.endShift({ typed: '100' }, monday('15:30'), [
      { breakId, end: movedOffOn(next)! },
    ]);
    expect(await minutesAtOffice()).toEqual([480]);
  });

  test('is found in a batch of readings that the system held back', async () => {
    const { phone, pass, clock } = await lunchFrom1200To1230();
    const from = clock.now();
    await pass(3 * MINUTE);
    await phone.deliver(
      ...Array.from({ length: 36 }, (_, step) =>
        readingAt(from + (step + 1) * 5000, (step + 1) * 50, 36),
      ),
    );
    expect(movedOffOn(phone)?.slice(11, 16)).toBe('12:30');
  });

  test('is not suspected from one wild fix', async () => {
    const { phone, pass, clock } = await lunchFrom1200To1230();
    await pass(2 * MINUTE);
    await phone.deliver(readingAt(clock.now(), 900, 0));
    await phone.drive(10 * MINUTE, { kmh: 0, everyMs: 30 * SECOND });
    expect([movedOffOn(phone), chimesOf(phone)]).toEqual([null, []]);
  });

  test('to a café is asked about once, and again on leaving it', async () => {
    const { phone } = await lunchFrom1200To1230();
    await phone.drive(2 * MINUTE);
    await phone.shift.stayOnBreak();
    await phone.drive(3 * MINUTE);
    expect(movedOffOn(phone)).toBeNull();
    await phone.drive(10 * MINUTE, { kmh: 0, everyMs: 30 * SECOND });
    await phone.drive(2 * MINUTE);
    expect([movedOffOn(phone)?.slice(11, 16), chimesOf(phone).length]).toEqual(['12:45', 2]);
  });
});
