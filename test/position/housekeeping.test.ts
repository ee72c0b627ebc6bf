import { maintainPositions } from '../../backend/modules/positions/positions.housekeeping';
import { DAY, SECOND } from '../../domain/time';
import { depotForTests } from './depot';

const { clock, backend, startDriving } = depotForTests();
const days = (count: number) => (count * DAY) / SECOND;
const onThreeServers = () => Promise.all([1, 2, 3].map(() => maintainPositions(backend().context)));

test("months are made ahead by the server's clock, never by a fix's date", async () => {
  await onThreeServers();
  const { at, fix, send, stored } = await startDriving();
  const fixes = [0, 70, 100, 9000].map((day) => fix(0, { at: at(days(day)) }));
  const months = async () => (await stored()).map((name) => name.replace('position_fixes_', ''));
  await send(fixes).expect(200, { refused: [] });
  expect(await months()).toEqual(['2027_03', '2027_05', 'other', 'other']);

  clock.advance(31 * DAY);
  await onThreeServers();
  expect(await months()).toEqual(['2027_03', '2027_05', '2027_06', 'other']);
});

test('positions are kept until the company sets a period, and then only its own go', async () => {
  const [ours, theirs] = await Promise.all(
    [1, 2].map(() => startDriving({ secondsAgo: days(20) })),
  );
  const fixes = [0, 12, 14].map((day) => ours.fix(0, { at: ours.at(days(day)) }));
  await Promise.all([ours.send(fixes), theirs.send(fixes)]);
  await ours.company.office.patch('/company', { positionRetentionDays: 7 });
  await onThreeServers();
  expect((await ours.track()).fixes).toMatchObject([fixes[2]]);
  expect((await ours.entry()).position).toMatchObject(fixes[2]);

  await ours.send([fixes[0]]);
  await onThreeServers();
  expect(await ours.stored()).toHaveLength(1);

  clock.advance(2 * DAY);
  await onThreeServers();
  expect([await ours.stored(), (await ours.entry()).position]).toEqual([[], null]);
  expect(await theirs.stored()).toHaveLength(3);
});
