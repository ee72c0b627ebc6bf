import { type Ref, useImperativeHandle } from 'react';
import { View, type ViewProps } from 'react-native';

/** A view that shows a test its props, and takes the commands given. */
export function nativeView<Commands>(testID: string, commands?: Commands) {
  return function NativeView({ ref, ...props }: ViewProps & { ref?: Ref<Commands> }) {
    useImperativeHandle(ref, () => commands!);
    return <View {...props} testID={testID} />;
  };
}

export const mapCommands = {
  setCamera: jest.fn(),
  animateCamera: jest.fn(),
  animateToRegion: jest.fn(),
};

export const maps = {
  __esModule: true,
  default: nativeView('map', mapCommands),
  Circle: nativeView('circle'),
  Marker: nativeView('marker'),
  Polyline: nativeView('line'),
  PROVIDER_GOOGLE: 'google',
};

export const injectJavaScript = jest.fn();
export const webView = { WebView: nativeView('page', { injectJavaScript }) };
