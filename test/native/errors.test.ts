import { onPhoneError, reportingAs } from '../../services/device/errors/phoneErrors';

const error = new TypeError('x is not a function');
const original = ErrorUtils.getGlobalHandler();
const systemHandler = jest.fn();
const trackRejections = jest.fn();
const listener = jest.fn();
let unsubscribe: () => void;

beforeEach(() => {
  jest.useFakeTimers();
  for (const mock of [systemHandler, trackRejections, listener]) mock.mockReset();
  ErrorUtils.setGlobalHandler(systemHandler);
  globalThis.HermesInternal = { enablePromiseRejectionTracker: trackRejections };
  unsubscribe = onPhoneError(listener);
});
afterEach(() => {
  unsubscribe();
  ErrorUtils.setGlobalHandler(original);
  delete globalThis.HermesInternal;
  jest.useRealTimers();
});

test('a crash ends the app once it is stored, or after a second', async () => {
  listener.mockReturnValueOnce(new Promise(() => {}));
  ErrorUtils.reportFatalError(error);
  await jest.advanceTimersByTimeAsync(999);
  expect(listener).toHaveBeenCalledWith({ where: 'crash', error });
  expect(systemHandler).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(systemHandler.mock.calls).toEqual([[error, true]]);

  ErrorUtils.reportFatalError(error);
  await jest.advanceTimersByTimeAsync(0);
  expect(systemHandler).toHaveBeenCalledTimes(2);
});

test("a rejection that nobody handles, and an adapter's error, are heard and end nothing", async () => {
  await trackRejections.mock.calls[0][0].onUnhandled(1, error);
  reportingAs('alerts.play')(error);
  expect(listener.mock.calls.map(([{ where }]) => where)).toEqual(['promise', 'alerts.play']);
  expect(systemHandler.mock.calls).toEqual([[error, false]]);
});
