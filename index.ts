import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './app/App';
import { createHttpApi } from './services/api/httpApi';
import { createSocketRealtime } from './services/api/socketRealtime';
import { createServices } from './services/createServices';
import { readBuildSettings } from './services/device/buildSettings/buildSettings';
import { onPhoneError } from './services/device/errors/phoneErrors';
import { createPhoneDevice } from './services/device/phoneDevice';
import { createPhoneViews } from './services/device/phoneViews';

const { apiUrl, readerProfile, hasMapKey } = readBuildSettings();

// Built as the bundle loads: the system also starts the app with no screen, to hand it positions.
const services = createServices({
  device: createPhoneDevice(apiUrl),
  api: createHttpApi(apiUrl),
  realtime: createSocketRealtime(apiUrl),
  readerProfile,
  onError: onPhoneError,
});
const views = createPhoneViews(hasMapKey);

registerRootComponent(() => createElement(App, { services, views }));
