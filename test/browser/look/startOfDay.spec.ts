import { HOUR, MINUTE } from '../../../domain/time';
import { at } from '../steps/test';
import { test } from '../support/test';
import { addAwkwardData } from './awkwardData';
import { inspector, SIZES } from './inspect';

for (const viewport of SIZES) {
  test.describe(`${viewport.width} wide`, () => {
    test.use({ viewport, startTime: at('05:30') });
    test.slow();

    test('scan screens', async ({ phone, company, consoleWatch }) => {
      const { inspect, tap } = inspector(phone);
      consoleWatch.allow(/401/);
      await addAwkwardData(company);
      await company.otherDriverTakes(company.otherVehicle);

      await inspect('sign-in', 'Sign in to start your day');
      await phone.signIn({ ...company.driver, password: 'not the password' });
      await inspect('wrong-password', 'The e-mail or password is wrong.');
      await phone.set({ batterySaver: true });
      await phone.signIn();
      await inspect('scan', 'Vehicles and tasks up to date');
      await phone.endNfcRead({ outcome: 'failed' });
      await inspect('failed-read', 'Could not read the tag');
      await phone.endNfcRead({ outcome: 'cancelled' });
      await inspect('cancelled-read', 'Scan stopped');
      await tap('Scan again');
      await phone.tapTag(company.offRoadVehicle);
      await inspect('off-road', /is off the road/);
      await phone.tapTag(company.otherVehicle);
      await inspect('in-use', /is in use/);
      await phone.set({ offline: true, location: 'permission_refused' });
      await phone.tapTag('04D3772E9B1C80');
      await inspect('unregistered', 'Tag not registered');
      await phone.tapTag(company.vehicle);
      await inspect('location', 'A shift needs your location');
      await tap('Cancel');
      await phone.set({ nfc: 'off', location: 'granted' });
      await inspect('nfc-off', 'NFC is switched off');
      await tap('Tag won’t read?');
      await inspect('reasons', 'What is wrong?');
      await phone.set({ nfc: 'unsupported' });
      await inspect('no-nfc', 'Choose your vehicle');
      await tap('Switch driver');
      await inspect('sign-out', 'Sign out?');
    });

    test('shift screens', async ({ phone, company, office, consoleWatch }) => {
      const { inspect, tap, type } = inspector(phone);
      consoleWatch.allow(/401/);
      await addAwkwardData(company);
      await phone.startShift();
      await inspect('clocked-in', /Not you/);
      const otherTag = company.otherVehicle.nfcTagUid;
      await phone.page.evaluate((uid) => window.standInPhone.touchTag(uid), otherTag);
      await inspect('offer', /^Change to/);
      await tap('Cancel');
      await phone.drive();
      await phone.advanceClock(9 * MINUTE);

      await tap('Map', 'tab');
      await inspect('map', /^Live$/);
      await tap('Show everything', 'radio');
      await inspect('map-fitted', 'miles today');
      await phone.pullOver();
      await phone.set({ noMapKey: true, location: 'location_off', bluetooth: 'off' });
      await phone.bringToFront();
      await inspect('no-map-with-strips', 'Location is switched off');
      await tap(/^Fix: Location/);
      await inspect('tracking-health', /Your hours keep running/);
      await tap('Close');
      await tap(/^Fix: Proximity/);
      await inspect('bluetooth-off', 'Bluetooth is off');
      await tap('Close');
      await phone.set({ location: 'granted', bluetooth: 'on', noReadings: true });
      await phone.bringToFront();

      await tap('Shift', 'tab');
      await tap('Start break');
      await inspect('shift', /On break since/);
      await tap('End shift');
      await inspect('usual-end', 'End your shift');
      await tap('Close');
      await tap('Leave vehicle');
      await inspect('leave-vehicle', 'Leave this vehicle?');
      await tap('Close');
      await company.otherDriverTakes();
      await inspect('displaced', /Tracking has stopped, but not your hours/);

      await phone.advanceClock(23 * HOUR);
      await office.patch(`/operators/${company.driver.id}`, {
        password: company.otherDriver.password,
      });
      await inspect('long-shift', 'Enter your password to sync');
      await tap(/^Fix: Enter your password/);
      await inspect('password', 'Sign in again');
      await tap('Close');
      await tap('End that shift');
      await inspect('finish-offered', 'When did you finish?');
      await tap('Another time', 'radio');
      await type(/^Finish time/, '330');
      await type(/^Odometer/, '18.4');
      await tap('End shift');
      await inspect('end-shift', /as a whole number/);
      await type(/^Odometer/, '18,400');
      await tap('End shift');
      await inspect('summary', 'Shift ended');
      await tap('Done');
      await tap(/Your hours and account/);
      await inspect('hours', 'Last 14 days');
    });
  });
}
