import { MINUTE } from '../../../domain/time';
import { DAY_OF_TESTS, at, expect, test } from '../steps/test';

const PHONES = [
  {
    locale: 'de-DE',
    timezoneId: 'Europe/Berlin',
    typed: '18.400',
    shown: '18.400',
    km: /^[12],\d$/,
    clockIn: /^07:00$/,
  },
  {
    locale: 'ar-EG',
    timezoneId: 'Africa/Cairo',
    typed: '١٨٤٠٠',
    shown: '١٨٬٤٠٠',
    km: /^[١٢]٫[٠-٩]$/,
    clockIn: /^٠?٨:٠٠\sص$/,
  },
  {
    locale: 'fa-IR',
    timezoneId: 'Asia/Tehran',
    typed: '۱۸٬۴۰۰',
    shown: '۱۸٬۴۰۰',
    km: /^[۱۲]٫[۰-۹]$/,
    clockIn: /^۰?۹:۳۰$/,
  },
  {
    locale: 'th-TH',
    timezoneId: 'Asia/Bangkok',
    typed: '๑๘๔๐๐',
    shown: '18,400',
    km: /^[12]\.\d$/,
    clockIn: /^13:00$/,
  },
];

const FIX_ON_THE_WIRE =
  '{"at":"T","lat":53.7825,"lng":-1.516,"speedKmh":0,"heading":null,"accuracyM":5}';
const ODOMETER_ON_THE_WIRE =
  '{"id":"ID","at":"T","type":"session.odometer","data":{"sessionId":"ID","startOdometer":18400}}';

/** Only the ids and the exact time may differ from one phone to the next. */
const levelled = (body: string) =>
  body
    .replace(/[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g, 'ID')
    .replace(new RegExp(`${DAY_OF_TESTS}T06:0\\d:\\d\\d\\.\\d{3}Z`, 'g'), 'T');

for (const { locale, timezoneId, typed, shown, km, clockIn } of PHONES) {
  test.describe(locale, () => {
    test.use({ locale, timezoneId });

    test('the screen uses the phone’s units and formats, and the wire does not', async ({
      app,
      company,
      dispatcher,
    }) => {
      let sent = '';
      app.page.on('request', (request) => {
        if (/\/v1\/(changes|fixes)$/.test(request.url()))
          sent += levelled(request.postData() ?? '');
      });
      await app.startShiftAt(at('06:00'), company.vehicle);

      await app.openTab('Shift');
      await expect(app.figure('clocked in')).toHaveText(clockIn);
      await app.tap('Add start reading');
      await app.field('Odometer in miles').fill(typed);
      await app.tap('Save');
      await expect(app.text(`${shown} miles`)).toBeVisible();
      await dispatcher.sees('/sessions').toMatchObject([{ startOdometer: 18_400 }]);

      await app.openTab('Map');
      await app.drive();
      await app.advanceClock(3 * MINUTE);
      await expect(app.figure('km today')).toHaveText(km);
      await expect(app.figure('km/h')).toHaveText(/^\p{Nd}+$/u);

      await expect.poll(() => sent).toContain(FIX_ON_THE_WIRE);
      expect(sent).toContain(ODOMETER_ON_THE_WIRE);
      expect(sent).toMatch(/^[ -~]+$/);
    });
  });
}
