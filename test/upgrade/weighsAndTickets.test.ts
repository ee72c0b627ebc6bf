import { upgradeFirstRelease, type Upgraded } from './release';

let upgraded: Upgraded;
beforeAll(async () => {
  upgraded = await upgradeFirstRelease();
});
afterAll(() => upgraded.close());

test("a stored weigh keeps its bridge's site and ticket, so a repeat of it is not flagged", async () => {
  const { office } = upgraded;
  const weighs = await office.list('/weigh-requests');
  const { id, weightKg, ticketNo, weighbridgeId } = weighs.find(
    ({ status }) => status === 'weighed',
  );
  expect(await office.post(`/weigh-requests/${id}/result`, { weightKg, ticketNo })).toMatchObject({
    requestedWeighbridgeId: weighbridgeId,
    bridgeTicketNo: ticketNo,
    flags: [],
  });
});

test('replies from before the upgrade count as read', async () => {
  const { office } = upgraded;
  const [ticket] = await office.list('/tickets');
  const thread = await office.list(`/tickets/${ticket.id}/messages`);
  const { sentAt } = thread.findLast(({ author }) => author === 'office');
  expect(ticket).toMatchObject({ handledAt: sentAt, readUpTo: sentAt });
});
