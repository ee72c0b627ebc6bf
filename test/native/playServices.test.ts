import { createPhoneDevice } from '../../services/device/phoneDevice';
import { allowLocation, location, NO_PLAY_SERVICES, position } from './phone/gps';
import { isAndroid } from './phone/system';
import { geolocationModule } from './phone/systemGps';

const device = createPhoneDevice('https://binnacle.example');

jest.useFakeTimers();
beforeEach(allowLocation);

if (isAndroid) {
  test('a phone without Google Play services may clock in and find itself, but shows no map', async () => {
    location.getCurrentPositionAsync.mockRejectedValue(NO_PLAY_SERVICES);
    geolocationModule.getCurrentPosition.mockImplementation((_options, found) =>
      found(position(1)),
    );
    expect(await device.location.access()).toBe('granted');
    expect(await device.location.current()).toMatchObject({ lat: 53.8, speedKmh: 36 });
    expect(await device.canShowMap()).toBe(false);
  });

  test('another refusal proves nothing, and is not remembered', async () => {
    location.getCurrentPositionAsync.mockRejectedValueOnce(new Error('Not authorized'));
    expect(await device.canShowMap()).toBe(true);
    location.getCurrentPositionAsync.mockRejectedValue(NO_PLAY_SERVICES);
    expect(await device.canShowMap()).toBe(false);
  });

  test('a provider that is still searching holds up the map once, for 2 s', async () => {
    location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
    const first = device.canShowMap();
    await jest.advanceTimersByTimeAsync(2000);
    expect([await first, await device.canShowMap()]).toEqual([true, true]);
    expect(location.getCurrentPositionAsync).toHaveBeenCalledTimes(1);
  });
} else {
  test('an iPhone is not checked for Google Play services', async () => {
    expect(await device.canShowMap()).toBe(true);
    expect(location.getCurrentPositionAsync).not.toHaveBeenCalled();
  });
}
