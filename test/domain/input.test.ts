import {
  normaliseTagUid,
  registrableTagUid,
  registrableWorkerTagId,
  typedChipCode,
} from '../../domain/input/codes';
import { typedOdometer, typedTimesOfDay, typedWeightKg } from '../../domain/input/numbers';
import { matching } from '../../domain/input/search';
import { normaliseEmail, typedText } from '../../domain/input/text';

describe('typed whole numbers', () => {
  test.each([
    '18400',
    ' 18400 ',
    '018400',
    '18,400',
    '18 400',
    '18\u00a0400',
    '18\u202f400',
    '18.400',
    '18’400',
    '١٨٤٠٠',
    '\u200f١٨٬٤٠٠',
    '۱۸۴۰۰',
    '१८,४००',
    '๑๘๔๐๐',
    '１８，４００',
  ])('%j is 18400', (typed) => {
    expect([typedOdometer(typed), typedWeightKg(typed)]).toEqual([18400, 18400]);
  });

  test('Indian and longer groupings are read', () => {
    expect(['1,23,456', '1.234.567'].map(typedOdometer)).toEqual([123456, 1234567]);
  });

  test.each([
    '18.4',
    '18,40',
    '0.400',
    '1,234.567',
    '18,400.0',
    '-5',
    '1e3',
    '0x10',
    '18 t',
    '١٨٫٤٠٠',
  ])('%j is asked for as a whole number', (typed) =>
    expect(() => typedWeightKg(typed)).toThrow('as a whole number'),
  );

  test('a weight runs from 0 to 60,000 kg', () => {
    expect(['0', '60,000'].map(typedWeightKg)).toEqual([0, 60000]);
    expect(() => typedWeightKg('60001')).toThrow('The most is 60,000');
    expect(() => typedWeightKg(' ')).toThrow('Enter the weight in kg.');
  });
});

describe('typed times of day', () => {
  test.each([
    ['17:30', 17, 30],
    ['17.30', 17, 30],
    ['1730', 17, 30],
    ['17h30', 17, 30],
    ['١٧:٣٠', 17, 30],
    ['530', 5, 30],
    ['17', 17, 0],
    ['5:30 PM', 17, 30],
    ['12:05am', 0, 5],
    ['12 p.m.', 12, 0],
  ])('%j', (typed, hour, minute) => expect(typedTimesOfDay(typed)[0]).toEqual({ hour, minute }));

  test.each(['', '24:00', '17:60', '17:3', '13pm', 'noon'])('%j is refused', (typed) =>
    expect(() => typedTimesOfDay(typed)).toThrow('like 17:30'),
  );
});

describe('tag UIDs', () => {
  test.each([
    '04:a2:5b:1a:6c:70:80',
    '04 A2 5B 1A 6C 70 80',
    '04-a2-5b-1a-6c-70-80\n',
    '0x04A25B1A6C7080',
  ])('%j is registered bare', (typed) => expect(registrableTagUid(typed)).toBe('04A25B1A6C7080'));

  test('an ISO 15693 tag is the same from Android and from iOS', () => {
    expect(['9F5B22C1500104E0', 'E0040150C1225B9F'].map(normaliseTagUid)).toEqual(
      Array(2).fill('E0040150C1225B9F'),
    );
    expect(['E05B22C1500104E0', 'E0040150C1225BE0'].map(normaliseTagUid)).toEqual(
      Array(2).fill('E0040150C1225BE0'),
    );
  });

  test.each(['04A25B1A6C70E0', '1B2C3DE0'])('%s is never reversed', (uid) =>
    expect(normaliseTagUid(uid)).toBe(uid),
  );

  test.each([
    ['8804A25B75', 'partial read'],
    ['08A1B2C3', 'random'],
    ['04A25B1A6C708', 'pairs of hex digits'],
    ['O4A25B1A6C7080', 'pairs of hex digits'],
    ['04A25B1A6C70', 'This one has 6'],
  ])('%s is refused', (uid, cause) => expect(() => registrableTagUid(uid)).toThrow(cause));
});

test('a chip code keeps its zeros and loses its framing', () => {
  expect(typedChipCode('\u000200:0a-1f ٤٢\r\n\u0003')).toBe('000A1F42');
  expect(() => typedChipCode(' - ')).toThrow('Enter the chip code.');
});

test.each(['àà&é"(-è_ç', '&"\'(', '00ФИ12'])('%s is a chip typed on the wrong layout', (typed) => {
  expect(() => typedChipCode(typed)).toThrow('keyboard layout');
});

test('a worker tag id is 32 hex digits', () => {
  expect(registrableWorkerTagId('0xedd1ebeac04e5defa017 0x0000000000a1')).toBe(
    'EDD1EBEAC04E5DEFA0170000000000A1',
  );
  expect(() => registrableWorkerTagId('AA:BB:CC:DD:EE:FF')).toThrow('32 hex digits');
});

test('an e-mail loses its case, spaces and invisible marks', () => {
  expect(normaliseEmail(' \u200eSam＠Example.TEST\u00a0')).toBe('sam@example.test');
});

test('text is kept as typed, or refused with the cause', () => {
  const rule = { field: 'notes', name: 'a note', max: 30 };
  expect(typedText(" <b>Zoë's</b> 🚛; --\n", rule)).toBe("<b>Zoë's</b> 🚛; --");
  expect(() => typedText(' \u200b ', rule)).toThrow('Enter a note.');
  expect(() => typedText('x'.repeat(31), rule)).toThrow('It has 31');
  expect(() => typedText('a\0b', rule)).toThrow('cannot be saved');
  expect(() => typedText('a\ud83d', rule)).toThrow('cannot be saved');
});

test.each([
  ['CAFE zoe', 'Zoë’s Café'],
  ['strasse', 'Hauptstraße 5'],
  ['lodz', 'Łódź'],
  ['isci', 'İŞÇİ Sokağı'],
  ['ls90np', 'Leeds LS9 0NP'],
])('a search for %j finds %j', (query, text) => {
  expect(matching([text, 'Mill Lane'], query, (each) => each)).toEqual([text]);
});
