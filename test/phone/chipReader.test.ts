import { SECOND } from '../../domain/time';
import { NORDIC_UART } from '../../services/bluetooth/chipReader';
import { dayBegun } from './depot';

const READER = { deviceId: 'reader-1', name: 'Bin wand' };

async function withReader() {
  const day = await dayBegun();
  const { phone, pass } = day;
  const codes: string[] = [];
  await phone.chipReader.remember(READER);
  const close = phone.chipReader.open((code) => codes.push(code));
  await pass();
  const send = (packet: string) =>
    phone.hardware.readerLinks.forEach((link) => link.onPacket(Buffer.from(packet, 'latin1')));
  return { ...day, codes, close, send, shown: phone.stores.reader.getState };
}

test.each([
  [['00AB12\r\n'], ['00AB12']],
  [['\x0200A', 'B12\x03'], ['00AB12']],
  [
    ['01\r02\n0', '3\r'],
    ['01', '02', '03'],
  ],
  [['00A', 'B12'], ['00AB12']],
  [['\r\n', ' \r'], []],
])('packets %j are the codes %j', async (packets, expected) => {
  const { send, codes, pass } = await withReader();
  for (const packet of packets) await pass(100).then(() => send(packet));
  await pass(SECOND);
  expect(codes).toEqual(expected);
});

test('a dropped link loses its half code, and comes back by itself', async () => {
  const { phone, send, codes, shown, pass } = await withReader();
  send('00A');
  const [link] = phone.hardware.readerLinks;
  phone.hardware.readerLinks.clear();
  link.onDisconnect();
  expect(shown().link).toBe('disconnected');
  await pass(2 * SECOND);
  send('FF99\r');
  expect([shown().link, codes]).toEqual(['connected', ['FF99']]);
});

test('Bluetooth off is shown, and closing lets the reader go', async () => {
  const { phone, shown, close } = await withReader();
  await phone.set({ bluetooth: 'off' });
  expect([shown().unavailable, phone.hardware.readerLinks.size]).toEqual(['off', 0]);
  await phone.set({ bluetooth: 'on' });
  expect(shown().link).toBe('connected');
  close();
  expect(phone.hardware.readerLinks.size).toBe(0);
});

test('a search shares the one scan with the worker tags, and its find is remembered', async () => {
  const { phone, restart } = await dayBegun();
  const { scans } = phone.hardware;
  const [scan] = scans;
  const close = phone.chipReader.open(() => {});
  const advert = { ...READER, rssi: -50, serviceUuids: [NORDIC_UART.serviceUuid], serviceData: {} };
  [advert, advert, { ...advert, deviceId: 'headset', serviceUuids: [] }].forEach(scan.onAdvert);
  expect([phone.stores.reader.getState().found, scans.size]).toEqual([[READER], 1]);
  await phone.chipReader.remember(READER);
  close();
  expect([scans.has(scan), scans.size]).toEqual([true, 1]);
  expect((await restart(phone)).stores.reader.getState().remembered).toEqual(READER);
});
