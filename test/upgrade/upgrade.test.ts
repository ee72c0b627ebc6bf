import { waitUntil } from '../support/waitUntil';
import answers from './1.0.0/answers.json';
import saved from './1.0.0/phone.json';
import { upgradeFirstRelease, type Upgraded } from './release';

let upgraded: Upgraded;
beforeEach(async () => {
  upgraded = await upgradeFirstRelease();
});
afterEach(() => upgraded.close());

/** Answers may have gained fields, but each that the first release gave is as it was. */
async function expectAnswers(expected: object) {
  const got = {};
  for (const path of Object.keys(expected)) got[path] = await upgraded.office.get(path);
  expect(got).toMatchObject(expected);
}

test("the office's old key gets the old answers: hours, tracks, tasks and proof", async () => {
  await expectAnswers(answers.stored);
});

test('a phone in mid-shift opens with no signal, and its queue then arrives as it would have', async () => {
  const phone = await upgraded.startPhoneOffline();
  const { records, sync } = phone.stores;
  const expectTheDay = () => {
    const { workday, tasks } = records.getState();
    expect(workday).toMatchObject({
      vehicle: { registration: 'YX24 ABC' },
      session: { startOdometer: 1100 },
      shift: {
        clockIn: '2027-06-14T06:00:00.000Z',
        breaks: answers.afterUpload['/shifts'].items.at(-1).breaks,
      },
    });
    expect(
      Object.fromEntries([...tasks.values()].map((task) => [task.customerName, task.status])),
    ).toMatchObject({
      'Customer 1': 'completed',
      'Customer 2': 'completed',
      'Customer 3': 'on_site',
      'Customer 4': 'failed',
      'Customer 5': 'assigned',
      'Customer 7': 'assigned',
    });
  };
  expectTheDay();
  expect(sync.getState().unsynced).toHaveLength(12);
  await waitUntil(() => phone.hardware.streaming);

  phone.hardware.set({ online: true });
  await waitUntil(() => sync.getState().unsynced.length + sync.getState().telemetryWaiting === 0);

  expectTheDay();
  await expectAnswers(answers.afterUpload);
  for (const [id, file] of Object.entries(saved.photos)) {
    expect(Buffer.from(await upgraded.office.bytes(`/photos/${id}/file`)).toString('base64')).toBe(
      file,
    );
  }

  // The photo that it took before the upgrade is still the task's proof.
  const onSite = [...records.getState().tasks.values()].find(({ status }) => status === 'on_site');
  await phone.tasks.complete(onSite.id);
  await waitUntil(() => sync.getState().unsynced.length === 0);
  expect(await upgraded.office.get(`/tasks/${onSite.id}`)).toMatchObject({
    status: 'completed',
    flags: [],
  });
});
