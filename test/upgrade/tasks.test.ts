import { upgradeFirstRelease } from './release';

test('tasks that the first release stored gain their steps, and can be found and reopened', async () => {
  const { office, close } = await upgradeFirstRelease();
  try {
    const found = await office.list('/tasks', { q: 'customer1' });
    expect(found).toMatchObject([{ customerName: 'Customer 1', attempt: 1, earlierAttempts: [] }]);
    const [{ id, steps, finishedAt, finishedBy }] = found;
    expect(steps).toMatchObject([
      { type: 'start' },
      { type: 'arrive' },
      { type: 'complete', at: finishedAt, operatorId: finishedBy, distanceM: null },
    ]);
    expect(await office.post(`/tasks/${id}/reopen`)).toMatchObject({ attempt: 2 });
    expect((await office.list('/photos', { parentId: id }))[0].attempt).toBe(1);
  } finally {
    await close();
  }
});
