import { throttleByKey } from '../../backend/core/throttleByKey';

jest.useFakeTimers();

test('the first item goes at once, the rest together after the gap, and each key by itself', () => {
  const sent: string[] = [];
  const send = throttleByKey<number>(40, (key, items) => sent.push(`${key} ${items}`));
  for (const item of [1, 2, 3]) send('ours', item);
  send('theirs', 4);
  jest.advanceTimersByTime(39);
  expect(sent.splice(0)).toEqual(['ours 1', 'theirs 4']);

  jest.advanceTimersByTime(1);
  expect(sent.splice(0)).toEqual(['ours 2,3']);

  jest.advanceTimersByTime(40);
  expect(jest.getTimerCount()).toBe(0);
  send('ours', 5);
  expect(sent).toEqual(['ours 5']);
});
