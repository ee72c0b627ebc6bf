import type { Ticket } from '../../../domain/records';
import { WEIGH_TIME_OUT } from '../../../domain/weighing';
import { at } from '../steps/test';
import { expect, test } from '../support/test';
import { addAwkwardData, ARABIC_CUSTOMER, CHIPS } from './awkwardData';
import { inspector, SIZES } from './inspect';

for (const viewport of SIZES) {
  test.describe(`${viewport.width} wide`, () => {
    test.use({ viewport, startTime: at('09:41') });
    test.slow();

    test('task screens', async ({ phone, company }) => {
      const { inspect, tap, type } = inspector(phone);
      await phone.startShift();
      await inspect('no-tasks', 'No tasks yet');
      await addAwkwardData(company);
      await inspect('tasks', ARABIC_CUSTOMER);
      await phone.set({ offline: true });

      await tap(/Société/);
      await inspect('task', 'Instructions');
      for (const step of ['Start', 'Arrive', 'Complete']) await tap(step);
      await inspect('proof-missing', /take at least one photo/);
      await tap(/^Photo/);
      await inspect('camera', 'Take photo');
      await tap('Take photo');
      await tap(/^Signature/);
      await type('Signer’s name', 'Zoë Müller-Ångström');
      await phone.drawSignature();
      await inspect('signature', 'Sign in the box');
      await tap('Save signature');
      await phone.screen.getByText('Signed by').scrollIntoViewIfNeeded();
      await inspect('proof', 'Signed by');

      await tap(/^Weigh/);
      await tap('Request gross weigh');
      await inspect('weigh-pending', 'Request not sent yet');
      await phone.advanceClock(WEIGH_TIME_OUT);
      await inspect('weigh-timed-out', 'Timed out');
      await tap('Enter weight by hand');
      await type('Gross weight in kg', '18 400');
      await tap('Save weight');
      await inspect('manual-weight', 'Take a photo of the printed ticket.');
      for (const step of ['Add photo', 'Take photo', 'Save weight']) await tap(step);
      await inspect('weighed', 'Gross 18,400 kg');
      await tap('Back');
      await tap(/^Sync:/);
      await inspect('sync', 'Work records');
    });

    test('other screens', async ({ phone, company, office }) => {
      const { inspect, tap, type } = inspector(phone);
      const { bins } = await addAwkwardData(company);
      await phone.startShift();

      await tap('New task');
      await type('Address', 'societe');
      await inspect('new-task', 'Use current position');
      await tap('Back');
      await inspect('discard', 'Leave without saving?');
      await tap('Discard');

      await tap(new RegExp(ARABIC_CUSTOMER));
      await tap(/^Scan bin/);
      await inspect('find-reader', /^Use /);
      await tap(/^Use /);
      await phone.readChip(CHIPS[0]);
      await type('Or type the chip code', 'e280 9999');
      await tap('Add');
      await inspect('wrong-bin', 'This bin is not expected here');
      await tap('Done');
      await tap('Fail');
      await tap('No access', 'radio');
      await inspect('fail', 'Why can it not be done?');
      await tap('Close');

      await tap('Raise a ticket about this task');
      await type('What happened?', 'A van is parked across the gate. البوابة مغلقة');
      await phone.set({ camera: 'permission_refused' });
      await tap('Add photo');
      await inspect('camera-refused', 'The camera is not allowed');
      await phone.set({ camera: 'ready' });
      await tap('Take photo');
      await inspect('new-ticket', 'Photos (1 of 5)');
      await tap('Send ticket');
      await office.post(`/tasks/${bins.id}/cancel`);
      await inspect('cancelled', 'The office cancelled this task');
      await tap('Back');

      await expect.poll(() => office.list('/tickets')).toHaveLength(1);
      const [ticket] = await office.list<Ticket>('/tickets');
      await office.post(`/tickets/${ticket.id}/messages`, {
        body: 'Thanks. Leave it, we will rebook for Thursday.',
      });
      await tap('Tickets', 'tab');
      await inspect('tickets', 'Answered');
      await tap(/^Incident/);
      await inspect('thread', /rebook for Thursday/);

      await phone.placeWorker(company.workerTags[0], 1);
      await inspect('proximity', 'Danger: very close');
      await tap('Dismiss');
      await inspect('proximity-strip', /Danger: very close/);
    });
  });
}
