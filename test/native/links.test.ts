import { Linking } from 'react-native';

import { phoneLinks } from '../../services/device/links/phoneLinks';
import { isAndroid } from './phone/system';

const openURL = () => jest.mocked(Linking.openURL);
const address = 'Unit 4 & 5, Café Row #2';
beforeEach(() => openURL().mockResolvedValue(true));

test.each([
  [{ lat: 51.4779, lng: -1e-7 }, '51.477900,-0.000000'],
  [{ lat: null, lng: null }, 'Unit%204%20%26%205%2C%20Caf%C3%A9%20Row%20%232'],
])('directions to %j go to the phone’s own navigation app', async (pin, place) => {
  await phoneLinks.showDirections({ ...pin, address });
  expect(openURL()).toHaveBeenLastCalledWith(
    isAndroid ? `geo:0,0?q=${place}` : `https://maps.apple.com/?daddr=${place}&dirflg=d`,
  );
});

test('a number goes to the dialler, and a tablet with none says so', async () => {
  await phoneLinks.dial('+441134960000');
  expect(openURL()).toHaveBeenLastCalledWith('tel:+441134960000');
  openURL().mockRejectedValue(new Error("Could not open URL 'tel:1': No Activity found"));
  await expect(phoneLinks.dial('1')).rejects.toThrow('This phone has no app for calls.');
});
