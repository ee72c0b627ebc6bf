import { MINUTE } from '../../domain/time';
import { phoneNotifications } from '../../services/device/notifications/phoneNotifications';
import * as expo from './phone/notifications';
import { isAndroid, setAppState } from './phone/system';

const { notificationCentre: centre } = expo;
const NOTE = { id: 'note', title: 'Title', body: 'Body' };

beforeEach(() => {
  centre.reset();
  setAppState('background');
});

test.each([
  [false, 'warnings', expo.AndroidImportance.HIGH, 'active'],
  [true, 'reminders', expo.AndroidImportance.LOW, 'passive'],
])(
  'silent: %s goes to the channel %s',
  async (silent, channelId, importance, interruptionLevel) => {
    await phoneNotifications.schedule({ ...NOTE, silent }, 6 * MINUTE);
    expect(expo.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'note',
      content: { title: 'Title', body: 'Body', sound: !silent, interruptionLevel },
      trigger: { type: 'timeInterval', seconds: 360, channelId },
    });
    expect(expo.setNotificationChannelAsync.mock.calls).toMatchObject(
      isAndroid ? [[channelId, { importance }]] : [],
    );
  },
);

test('one that comes at once replaces the one that was waiting', async () => {
  await phoneNotifications.schedule(NOTE, MINUTE);
  await phoneNotifications.schedule({ ...NOTE, title: 'Now' });
  expect([centre.titles(), centre.waiting.size]).toEqual([['Now'], 0]);
});

test('a cancel undoes all that was asked for before it, shown or waiting', async () => {
  void phoneNotifications.schedule(NOTE);
  void phoneNotifications.schedule(NOTE, MINUTE);
  await phoneNotifications.cancel(NOTE.id);
  expect(expo.scheduleNotificationAsync).toHaveBeenCalledTimes(2);
  expect([centre.titles(), centre.waiting.size]).toEqual([[], 0]);
});

test.each([
  ['undetermined', true, 1],
  ['denied', true, 1],
  ['denied', false, 0],
  ['granted', true, 0],
])(
  'permission %s, which can be asked for: %s, gives %i prompts',
  async (status, canAskAgain, prompts) => {
    expo.getPermissionsAsync.mockResolvedValue({ status, canAskAgain });
    await phoneNotifications.requestAccess();
    expect(expo.requestPermissionsAsync).toHaveBeenCalledTimes(prompts);
    expect(await phoneNotifications.areAllowed()).toBe(status === 'granted');
  },
);
