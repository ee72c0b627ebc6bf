import { DeviceEventEmitter } from 'react-native';

import { isAndroid } from './system';

type Callback = (error?: string | null, result?: unknown) => void;

const USER_CANCEL = isAndroid ? 'cancelled' : 'NFCError:200';

export const NFC_AT_REST = {
  supported: true,
  enabled: true,
  hasScreen: true,
  /** Calls of these names get no answer. */
  deafTo: [] as string[],
  /** The UID in the intent that started the activity. */
  launchTag: null as string | null,
  /** Android's tag registration, with its options. */
  registration: null as object | null,
  request: null as { techs: string[]; answer?: Callback; uid?: string } | null,
};

export const nfcRadio = {
  ...NFC_AT_REST,

  touch(uid: string) {
    const { request, registration } = nfcRadio;
    const event = registration ? 'NfcManagerDiscoverTag' : 'NfcManagerDiscoverBackgroundTag';
    if (isAndroid) DeviceEventEmitter.emit(event, { id: uid });
    if (!request?.answer) return;
    request.uid = uid;
    request.answer(null, request.techs[0]);
    request.answer = undefined;
  },

  end(error = USER_CANCEL) {
    nfcRadio.request?.answer?.(error);
    nfcRadio.request = null;
  },
};

const needingScreen = (done: Callback, result?: unknown) =>
  nfcRadio.hasScreen ? done(null, result) : done('fail to get current activity');

// Follows NfcManager.java and RNNfcManager.swift, so that the library's own JavaScript can run.
const methods = {
  start: (done: Callback) => needingScreen(done),
  isSupported: (_tech: string, done: Callback) => needingScreen(done, nfcRadio.supported),
  isEnabled: (done: Callback) => done(null, nfcRadio.supported && nfcRadio.enabled),
  hasTagEventRegistration: (done: Callback) => done(null, nfcRadio.registration !== null),
  getTag: (_readNdef: boolean, done: Callback) => done(null, { id: nfcRadio.request?.uid }),
  getLaunchTagEvent: (done: Callback) =>
    needingScreen(done, nfcRadio.launchTag && { id: nfcRadio.launchTag }),
  registerTagEvent(options: object, done: Callback) {
    nfcRadio.registration = options;
    done();
  },
  unregisterTagEvent(done: Callback) {
    nfcRadio.registration = null;
    done();
  },
  requestTechnology(techs: string[], _options: object, answer: Callback) {
    if (isAndroid && !nfcRadio.registration) answer('you should requestTagEvent first');
    else if (nfcRadio.request) answer('You can only issue one request at a time');
    else nfcRadio.request = { techs, answer };
  },
  cancelTechnologyRequest(done: Callback) {
    if (!isAndroid && !nfcRadio.request) return done('Not even registered');
    nfcRadio.end();
    done();
  },
};

/** Calls run in order, a millisecond after they are made, as on the native queue. */
export const nfcModule = {
  addListener() {},
  removeListeners() {},
  ...Object.fromEntries(
    Object.entries(methods).map(([name, method]) => [
      name,
      (...args: unknown[]) => {
        if (!nfcRadio.deafTo.includes(name)) setTimeout(() => Reflect.apply(method, null, args), 1);
      },
    ]),
  ),
};
