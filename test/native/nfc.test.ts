import { DeviceEventEmitter } from 'react-native';

import { phoneNfc } from '../../services/device/nfc/phoneNfc';
import { NFC_AT_REST, nfcRadio } from './phone/nfcRadio';
import { openedPage, systemPage } from './phone/settingsPage';
import { isAndroid } from './phone/system';

const UID = '04A25B1A6C7080';
const wait = (ms = 20) => jest.advanceTimersByTimeAsync(ms);

function startRead() {
  const controller = new AbortController();
  const read = { result: undefined as unknown, abort: () => controller.abort() };
  void phoneNfc.read(controller.signal).then((result) => (read.result = result));
  return read;
}

async function touch(uid = UID) {
  await wait();
  nfcRadio.touch(uid);
  await wait();
}

jest.useFakeTimers();
beforeEach(() => void Object.assign(nfcRadio, NFC_AT_REST));

// However a read ends, the radio is let go.
afterEach(async () => {
  await wait(10_000);
  expect(nfcRadio).toMatchObject({ request: null, registration: null });
});

test.each([UID, '9F5B22C1500104E0'])('tag %s is reported at once, as read', async (uid) => {
  const read = startRead();
  await touch(uid);
  expect(read.result).toEqual({ outcome: 'tag', uid });
});

test('it listens for NFC-A and ISO 15693 tags, formatted or not', async () => {
  const read = startRead();
  await wait();
  expect(nfcRadio.request?.techs).toEqual(isAndroid ? ['NfcA', 'NfcV'] : ['mifare', 'iso15693']);
  expect(nfcRadio.registration).toEqual(
    isAndroid
      ? expect.objectContaining({ isReaderModeEnabled: true, readerModeFlags: 0x89 })
      : null,
  );
  expect(phoneNfc.readsInSheet).toBe(!isAndroid);
  read.abort();
});

test.each([null, 0, 1, 2, 3, 500])(
  'a read cancelled after %s ms does not spoil one started at once',
  async (ms) => {
    const first = startRead();
    if (ms !== null) await wait(ms);
    first.abort();
    const second = startRead();
    await touch();
    expect(first.result).toEqual({ outcome: 'cancelled' });
    expect(second.result).toEqual({ outcome: 'tag', uid: UID });
  },
);

test('a second read waits its turn, and cancelling it leaves the first alone', async () => {
  const first = startRead();
  const second = startRead();
  await wait();
  second.abort();
  await wait();
  expect(second.result).toEqual({ outcome: 'cancelled' });
  await touch();
  expect(first.result).toEqual({ outcome: 'tag', uid: UID });
});

test('a read with no tag times out after a minute', async () => {
  const read = startRead();
  await wait(59_000);
  expect(read.result).toBeUndefined();
  await wait(1000);
  expect(read.result).toEqual({ outcome: 'timed_out' });
});

test('a radio that answers nothing, not even a cancel, does not block later reads', async () => {
  nfcRadio.deafTo = ['requestTechnology', 'cancelTechnologyRequest'];
  const first = startRead();
  await wait(65_000);
  expect(first.result).toEqual({ outcome: 'timed_out' });

  nfcRadio.deafTo = [];
  const second = startRead();
  await touch();
  expect(second.result).toEqual({ outcome: 'tag', uid: UID });
});

const ANDROID_ERRORS = { cancelled: 'cancelled', 'no reference available': 'failed' };
const IOS_ERRORS = {
  'NFCError:200': 'cancelled',
  'NFCError:201': 'timed_out',
  'NFCError:100': 'failed',
};

test.each(Object.entries(isAndroid ? ANDROID_ERRORS : IOS_ERRORS))(
  'the native error "%s" gives %s',
  async (error, outcome) => {
    const read = startRead();
    await wait();
    nfcRadio.end(error);
    await wait();
    expect(read.result).toEqual({ outcome });
  },
);

test('a tag that gives no UID is a failed read', async () => {
  const read = startRead();
  await touch('');
  expect(read.result).toEqual({ outcome: 'failed' });
});

test.each([
  [{}, 'on'],
  [{ supported: false }, 'unsupported'],
  [{ enabled: false }, isAndroid ? 'off' : 'on'],
  [{ hasScreen: false }, 'on'],
])('the state with %j is %s', async (radio, expected) => {
  Object.assign(nfcRadio, radio);
  const state = phoneNfc.state();
  await wait();
  expect(await state).toBe(expected);
});

if (isAndroid) {
  test('every listener hears the NFC switch, and Settings opens at it', async () => {
    const [staying, leaving] = [jest.fn(), jest.fn()];
    phoneNfc.onStateChange(staying);
    phoneNfc.onStateChange(leaving)();
    await phoneNfc.openSettings();
    DeviceEventEmitter.emit('NfcManagerStateChanged', { state: 'on' });
    expect(openedPage()).toBe(systemPage('NFC_SETTINGS'));
    expect(staying).toHaveBeenCalledTimes(1);
    expect(leaving).not.toHaveBeenCalled();
  });

  test('the tag that opened the app is reported once, even as a read begins', async () => {
    nfcRadio.launchTag = UID;
    const heard = jest.fn();
    const read = startRead();
    const stop = phoneNfc.onTap(heard);
    await wait();
    expect(heard.mock.calls).toEqual([[UID]]);
    read.abort();
    stop();
  });

  test('between reads, tags come to the app by a dispatch that leaves payments working', async () => {
    const heard = jest.fn();
    const stop = phoneNfc.onTap(heard);
    await touch('04000000000001');
    expect(nfcRadio.registration).toMatchObject({ isReaderModeEnabled: false });

    const read = startRead();
    await wait();
    expect(nfcRadio.registration).toMatchObject({ isReaderModeEnabled: true });
    await touch();
    expect(read.result).toEqual({ outcome: 'tag', uid: UID });

    await wait(3000);
    expect(nfcRadio.registration).toMatchObject({ isReaderModeEnabled: false });
    await touch('04000000000002');
    expect(heard.mock.calls).toEqual([['04000000000001'], ['04000000000002']]);
    stop();
  });
} else {
  test('watching for taps opens no sheet', async () => {
    phoneNfc.onTap(jest.fn());
    await wait();
    expect(nfcRadio).toMatchObject({ request: null, registration: null });
  });

  test('a read started while the last sheet is still closing tries again', async () => {
    const read = startRead();
    await wait();
    nfcRadio.end('NFCError:203');
    await wait(1000);
    await touch();
    expect(read.result).toEqual({ outcome: 'tag', uid: UID });
  });
}
