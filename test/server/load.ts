import { setTimeout as pause } from 'node:timers/promises';

import { MINUTE, toInstant } from '../../domain/time';
import { fixAt, newTicket } from '../backend/samples';
import { apiClient, type Target } from '../support/apiClient';
import { waitUntil } from '../support/waitUntil';
import { change } from '../support/wireDriver';
import type { DriverAtWork } from './production';

const SENDERS = 6;

/** Uploads tickets and fixes without pause. As a phone does, it repeats only what had no answer. */
export function startLoad(server: () => Target, { driver, sessionId }: DriverAtWork) {
  const acknowledged = { tickets: [] as string[], fixes: [] as string[] };
  const failures: (number | 'no answer')[] = [];
  let fixTime = Date.now() - 30 * MINUTE;
  let state: 'running' | 'finishing' | 'abandoned' = 'running';

  async function deliver(path: string, body: object) {
    while (state !== 'abandoned') {
      const answer = await apiClient(server(), driver.token)
        .post(path, body)
        .catch(() => undefined);
      if (answer?.status === 200) return;
      failures.push(answer?.status ?? 'no answer');
      await pause(50);
    }
  }

  async function sendTickets() {
    const changes = [newTicket(), newTicket()].map((data) =>
      change('ticket.create', data, toInstant(Date.now())),
    );
    await deliver('/v1/changes', { changes });
    acknowledged.tickets.push(...changes.map(({ data }) => data.ticketId));
  }

  async function sendFixes(length: number) {
    const fixes = Array.from({ length }, () => fixAt(toInstant((fixTime += 1))));
    await deliver('/v1/fixes', { vehicleSessionId: sessionId, fixes });
    acknowledged.fixes.push(...fixes.map(({ at }) => at));
  }

  const kinds = [sendTickets, () => sendFixes(1), () => sendFixes(25)];
  const senders = Array.from({ length: SENDERS }, async (_, index) => {
    while (state === 'running') await kinds[index % kinds.length]();
  });

  return {
    failures,
    abandon: () => void (state = 'abandoned'),

    async makesProgress() {
      const [tickets, fixes] = [acknowledged.tickets.length, acknowledged.fixes.length];
      await waitUntil(
        () => acknowledged.tickets.length > tickets + 10 && acknowledged.fixes.length > fixes + 100,
      );
    },

    /** Gives all that the server said it had. */
    async finish() {
      state = 'finishing';
      await Promise.all(senders);
      return acknowledged;
    },
  };
}
