import { fireEvent, render, screen } from '@testing-library/react-native';

import { PhoneSignaturePad } from '../../services/device/views/PhoneSignaturePad';
import { injectJavaScript } from './phone/nativeViews';

const LINE = [
  { x: 10, y: 20 },
  { x: 30.5, y: 25 },
];
const DOT = [{ x: 50, y: 5 }];
const PAGE_DATA = JSON.stringify(
  [LINE, DOT].map((points) => ({
    color: 'black',
    points: points.map((point, time) => ({ time, ...point })),
  })),
);

const pageSays = (data: string) =>
  fireEvent(screen.getByTestId('page'), 'message', { nativeEvent: { data } });

const onChange = jest.fn();
beforeEach(() => void render(<PhoneSignaturePad onChange={onChange} />));

test('each time the pen lifts, it fetches every stroke from the page', () => {
  pageSays('END');
  expect(injectJavaScript).toHaveBeenCalledWith('getData();true;');
  pageSays(PAGE_DATA);
  expect(onChange.mock.calls).toEqual([[[LINE, DOT]]]);
});

test('a page that the system reloads gets its strokes back', () => {
  fireEvent(screen.getByTestId('page'), 'loadEnd');
  expect(injectJavaScript).not.toHaveBeenCalled();
  pageSays(PAGE_DATA);
  fireEvent(screen.getByTestId('page'), 'loadEnd');
  expect(injectJavaScript).toHaveBeenCalledWith(`fromData(${PAGE_DATA},false);true;`);
});
