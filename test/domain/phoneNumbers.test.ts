import { phoneNumbersIn } from '../../domain/input/phoneNumbers';

test.each([
  ['Ring Zoë on 07700 900123.', ['07700900123']],
  ['Gate code 4471. 0113 496 0000 / 07700-900123', ['01134960000', '07700900123']],
  ['Tel:+44 (0)113 496 0000', ['+441134960000']],
  ['Call Al (202-555-0142) or (202) 555-0143', ['2025550142', '2025550143']],
  ['Appeler le 01.99.00.12.34', ['0199001234']],
  ['到达前请致电13800138000联系', ['13800138000']],
  ['اتصل ٠٧٧٠٠٩٠٠١٢٣', ['07700900123']],
  ['Ring 07700 900123 30 minutes before', ['07700900123']],
  ['Order PO-2027-00048112, bin E2801160600002095C7D0001', []],
  ['From 2027-06-14 to 21.06.2027, 0800-1700 or 08.30-16.45', []],
])('the numbers in “%s” are %j', (text, numbers) => {
  expect(phoneNumbersIn(text).map(({ dialled }) => dialled)).toEqual(numbers);
});

test('a number is shown as it was written', () => {
  expect(phoneNumbersIn('Al (0113 496 0000), or (0113) 496 0001')).toMatchObject([
    { written: '0113 496 0000' },
    { written: '(0113) 496 0001' },
  ]);
});
