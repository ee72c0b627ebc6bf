import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createPhoneViews } from '../../services/device/phoneViews';
import type { MapPin, MapViewProps } from '../../services/device/views/views';
import { mapCommands } from './phone/nativeViews';

const PhoneMap = createPhoneViews(true).Map!;

const vehicleAt = (lat: number, lng: number) => ({ lat, lng, heading: 135, accuracyM: 12 });
const pinAt = (lat: number, lng: number): MapPin => ({
  lat,
  lng,
  taskId: `task at ${lng}`,
  label: 'Joinery',
  type: 'skip_delivery',
  status: 'assigned',
});

const PROPS: MapViewProps = {
  vehicle: vehicleAt(53.8, -1.55),
  trail: [],
  pins: [pinAt(53.9, -1.45)],
  camera: 'follow',
  padding: { top: 100, bottom: 200 },
  colours: { trail: 'cyan', ring: 'teal' },
  renderPin: (pin) => <Text>{pin.status}</Text>,
  vehicleMarker: <Text>vehicle</Text>,
  onPan: jest.fn(),
  onPinPress: jest.fn(),
};

const propsOf = (testID: string) => screen.queryAllByTestId(testID).map(({ props }) => props);
const becomeReady = () => fireEvent(screen.getByTestId('map'), 'mapReady');
const layOut = () =>
  fireEvent(screen.getByTestId('map'), 'layout', { nativeEvent: { layout: { height: 800 } } });
const update = (props: Partial<MapViewProps>) =>
  screen.rerender(<PhoneMap {...PROPS} {...props} />);

function show(props: Partial<MapViewProps> = {}) {
  render(<PhoneMap {...PROPS} {...props} />);
  layOut();
  becomeReady();
}

jest.useFakeTimers();

test('a build with no key has no map to mount', () => {
  expect(createPhoneViews(false).Map).toBeNull();
});

test('the map is Google’s, and is not moved until it is ready and has a size', () => {
  render(<PhoneMap {...PROPS} camera="fit" />);
  becomeReady();
  expect(propsOf('map')).toMatchObject([{ provider: 'google', mapPadding: PROPS.padding }]);
  expect(mapCommands.animateToRegion).not.toHaveBeenCalled();
  layOut();
  expect(mapCommands.animateToRegion).toHaveBeenCalledTimes(1);
});

test('it draws the vehicle with heading and ring, and no line across a gap', () => {
  const stretch = [vehicleAt(53.7, -1.5), vehicleAt(53.71, -1.5)];
  show({ pins: [], trail: [stretch, [vehicleAt(53.75, -1.5)], stretch] });
  const here = { latitude: 53.8, longitude: -1.55 };
  expect(propsOf('marker')).toMatchObject([{ coordinate: here, rotation: 135 }]);
  expect(propsOf('circle')).toMatchObject([{ center: here, radius: 12 }]);
  expect(propsOf('line').map(({ coordinates }) => coordinates.length)).toEqual([2, 2]);
});

test('it reports a tap on a pin, and a drag', () => {
  show();
  fireEvent.press(screen.getByText('assigned'));
  fireEvent(screen.getByTestId('map'), 'panDrag');
  expect(PROPS.onPinPress).toHaveBeenCalledWith('task at -1.45');
  expect(PROPS.onPan).toHaveBeenCalled();
});

test('markers stop being redrawn, and only a pin whose status changes is drawn again', () => {
  const redrawn = () => propsOf('marker').map(({ tracksViewChanges }) => tracksViewChanges);
  show();
  act(() => jest.advanceTimersByTime(1000));
  expect(redrawn()).toEqual([false, false]);
  update({ pins: [{ ...PROPS.pins[0], status: 'completed' }] });
  expect(redrawn()).toEqual([true, false]);
});

test('following zooms in once and then only recentres; a free map is left alone', () => {
  show();
  update({ vehicle: vehicleAt(53.81, -1.55) });
  update({ vehicle: vehicleAt(53.82, -1.55), camera: 'free' });
  expect(mapCommands.setCamera.mock.calls).toEqual([
    [{ center: { latitude: 53.8, longitude: -1.55 }, zoom: 16 }],
  ]);
  expect(mapCommands.animateCamera.mock.calls).toEqual([
    [{ center: { latitude: 53.81, longitude: -1.55 } }],
  ]);
  expect(mapCommands.animateToRegion).not.toHaveBeenCalled();
});

test('before the first fix it shows the streets round the pins', () => {
  show({ vehicle: null });
  expect(mapCommands.animateToRegion).toHaveBeenCalledWith({
    latitude: 53.9,
    longitude: -1.45,
    latitudeDelta: 0.005,
    longitudeDelta: 0.005,
  });
});

test('fitting takes the short way over the date line', () => {
  show({ camera: 'fit', vehicle: vehicleAt(-16.8, 179.99), pins: [pinAt(-16.8, -179.99)] });
  const [region] = mapCommands.animateToRegion.mock.lastCall;
  expect(Math.abs(region.longitude)).toBeCloseTo(180);
  expect(region.longitudeDelta).toBeCloseTo(0.026, 3);
});

test('in Wuhan, everything drawn is shifted onto Google’s road map', () => {
  const wuhan = vehicleAt(30.5928, 114.3055);
  show({
    camera: 'fit',
    vehicle: wuhan,
    pins: [pinAt(wuhan.lat, wuhan.lng)],
    trail: [[wuhan, wuhan]],
  });
  const shifted = { latitude: expect.closeTo(30.5904, 3), longitude: expect.closeTo(114.3109, 3) };
  expect(propsOf('marker')).toMatchObject([{ coordinate: shifted }, { coordinate: shifted }]);
  expect(propsOf('circle')).toMatchObject([{ center: shifted }]);
  expect(propsOf('line')).toMatchObject([{ coordinates: [shifted, shifted] }]);
  expect(mapCommands.animateToRegion.mock.lastCall).toMatchObject([shifted]);
});
