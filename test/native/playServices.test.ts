import type { LocationAccess } from '../../services/device/location/location';
import { allowLocation, location } from './phone/gps';
import { isAndroid } from './phone/system';

const NO_PLAY_SERVICES = new Error(
  'Location request has been rejected: 17: API: LocationServices.API is not available on this device. ' +
    'Connection failed with: ConnectionResult{statusCode=SERVICE_INVALID, resolution=null, message=null}',
);

let access: () => Promise<LocationAccess>;

jest.useFakeTimers();
beforeEach(() => {
  allowLocation();
  // The verdict is kept for as long as the app runs.
  jest.isolateModules(() => {
    access = jest.requireActual('../../services/device/location/locationAccess').locationAccess;
  });
});

if (isAndroid) {
  test('a phone without Google Play services is told so until they are there', async () => {
    location.getCurrentPositionAsync.mockRejectedValue(NO_PLAY_SERVICES);
    expect(await access()).toBe('no_play_services');
    expect(await access()).toBe('no_play_services');
    expect(location.getCurrentPositionAsync).toHaveBeenCalledWith(
      expect.objectContaining({ mayShowUserSettingsDialog: false }),
    );

    allowLocation();
    expect(await access()).toBe('granted');
  });

  test('a phone that merely has no position is not', async () => {
    location.getCurrentPositionAsync.mockRejectedValue(
      new Error('Current location is unavailable'),
    );
    expect(await access()).toBe('granted');
  });

  test('a provider that is still searching holds up one check, for 2 s', async () => {
    location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
    const first = access();
    await jest.advanceTimersByTimeAsync(2000);
    expect(await first).toBe('granted');
    expect(await access()).toBe('granted');
    expect(location.getCurrentPositionAsync).toHaveBeenCalledTimes(1);
  });

  test('a refusal that comes late is reported at the next check', async () => {
    location.getCurrentPositionAsync.mockImplementation(
      () => new Promise((_resolve, reject) => setTimeout(() => reject(NO_PLAY_SERVICES), 3000)),
    );
    for (const expected of ['granted', 'no_play_services']) {
      const check = access();
      await jest.advanceTimersByTimeAsync(3000);
      expect(await check).toBe(expected);
    }
  });
} else {
  test('an iPhone is not checked for Google Play services', async () => {
    expect(await access()).toBe('granted');
    expect(location.getCurrentPositionAsync).not.toHaveBeenCalled();
  });
}
