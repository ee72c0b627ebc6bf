import { createPhoneDevice } from '../../services/device/phoneDevice';
import { allowLocation, location, permission, position } from './phone/gps';
import { APP_PAGE, openedPage, systemPage } from './phone/settingsPage';
import { isAndroid, flushPromises } from './phone/system';
import { runTask } from './phone/tasks';

const TASK = 'binnacle.location';
const phoneLocation = createPhoneDevice('https://binnacle.example').location;

jest.useFakeTimers();
beforeEach(allowLocation);

describe('the stream', () => {
  test('overrides every default that would stop tracking', async () => {
    await phoneLocation.start();
    expect(location.startLocationUpdatesAsync).toHaveBeenCalledWith(TASK, {
      accuracy: location.Accuracy.High,
      timeInterval: 5000,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      activityType: location.ActivityType.OtherNavigation,
      showsBackgroundLocationIndicator: true,
      foregroundService: expect.objectContaining({
        notificationTitle: 'Sharing your position',
        killServiceOnDestroy: false,
      }),
    });
  });

  test('is not restarted while location is off, which on Android would end it for good', async () => {
    location.hasServicesEnabledAsync.mockResolvedValue(false);
    await expect(phoneLocation.start()).rejects.toThrow('Location is off');
    expect(location.startLocationUpdatesAsync).not.toHaveBeenCalled();
  });

  test('is not stopped when it is not running, which the library would refuse', async () => {
    location.hasStartedLocationUpdatesAsync.mockResolvedValue(false);
    await phoneLocation.stop();
    expect(location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  });

  test('ends up running when a start comes straight after a stop', async () => {
    location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);
    await Promise.all([phoneLocation.stop(), phoneLocation.start()]);
    const [stopped] = location.stopLocationUpdatesAsync.mock.invocationCallOrder;
    const [started] = location.startLocationUpdatesAsync.mock.invocationCallOrder;
    expect(stopped).toBeLessThan(started);
  });

  test('hands over readings in km/h, and keeps the app awake until they are dealt with', async () => {
    let finishSaving = () => {};
    const handler = jest.fn(() => new Promise<void>((resolve) => (finishSaving = resolve)));
    const unsubscribe = phoneLocation.onReadings(handler);
    const suspended = jest.fn();

    const locations = [position(1000), { ...position(6000), mocked: true }];
    void runTask(TASK, { locations }).then(suspended);
    await flushPromises();
    const reading = { lat: 53.8, lng: -1.55, speedKmh: 36, heading: 90, accuracyM: 5 };
    expect(handler).toHaveBeenCalledWith([
      { ...reading, time: 1000, mocked: false },
      { ...reading, time: 6000, mocked: true },
    ]);
    expect(suspended).not.toHaveBeenCalled();

    finishSaving();
    await flushPromises();
    expect(suspended).toHaveBeenCalled();
    unsubscribe();
  });

  test.each([null, {}])('passes over an error event whose data is %j', async (data) => {
    const handler = jest.fn();
    const unsubscribe = phoneLocation.onReadings(handler);
    await runTask(TASK, data, { code: 0, message: 'kCLErrorDomain error 0' });
    expect(handler).not.toHaveBeenCalled();
    unsubscribe();
  });
});

test('an unknown speed is not turned into standing still', async () => {
  location.getCurrentPositionAsync.mockResolvedValue(position(1, { speed: -1 }));
  expect((await phoneLocation.current()).speedKmh).toBeLessThan(0);
  location.getCurrentPositionAsync.mockResolvedValue(position(1, { speed: null }));
  expect(await phoneLocation.current()).toMatchObject({ lat: 53.8, speedKmh: null });
});

describe('access', () => {
  test.each([
    ['granted', true, permission('granted')],
    ['not_asked', true, permission('undetermined')],
    ['permission_refused', true, permission('denied')],
    ['approximate_only', true, permission('granted', { precise: false })],
    ['location_off', false, permission(isAndroid ? 'granted' : 'denied')],
  ])('is %s, found without a prompt', async (access, switchedOn, answer) => {
    location.hasServicesEnabledAsync.mockResolvedValue(switchedOn);
    location.getForegroundPermissionsAsync.mockResolvedValue(answer);
    expect(await phoneLocation.access()).toBe(access);
    expect(location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  test('is not asked for again once granted', async () => {
    expect(await phoneLocation.requestAccess()).toBe('granted');
    expect(location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  test.each([permission('undetermined'), permission('granted', { precise: false })])(
    'is asked for only "while using the app", from $status',
    async (before) => {
      location.getForegroundPermissionsAsync.mockResolvedValueOnce(before);
      expect(await phoneLocation.requestAccess()).toBe('granted');
      expect(location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
      expect(location.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
    },
  );

  test.each([
    ['location_off', systemPage('LOCATION_SOURCE_SETTINGS')],
    ['permission_refused', APP_PAGE],
    ['approximate_only', APP_PAGE],
  ] as const)('%s is fixed on the page %s', async (problem, page) => {
    await phoneLocation.openSettings(problem);
    expect(openedPage()).toBe(page);
  });
});
