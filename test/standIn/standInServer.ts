import type { VirtualClock } from '../../dev/node/virtualClock';
import type { Change } from '../../domain/changes';
import { ApiFailure } from '../../services/api/api';
import { createEmitter } from './emitter';
import { intercept, type RequestName } from './intercept';
import { createStandInApi } from './standInApi';
import { createStandInOffice } from './standInOffice';
import { createTables } from './tables';

export interface Trouble {
  /** Fails a request before it has any effect. */
  fail?(name: RequestName, args: unknown[]): ApiFailure | false;
  /** Holds back the answer, by this many milliseconds, after the request has had its effect. */
  delay?(name: RequestName): number;
  /** The reason to refuse one change. */
  refuse?(change: Change): string | false;
}

/** The API, the sockets and the office, all in memory. Set `trouble` to make it misbehave. */
export function createStandInServer(clock: VirtualClock) {
  const tables = createTables();
  const emitter = createEmitter((token) => {
    const signIn = tables.signIns.get(token);
    return signIn && !signIn.cutOffAt ? signIn.driver.id : null;
  });
  const objectionTo = (change: Change): string | false => server.trouble.refuse?.(change) ?? false;
  const heldBack: ((failure: ApiFailure) => void)[] = [];
  const abortRequests = () =>
    heldBack.splice(0).forEach((fail) => fail(new ApiFailure('unreachable')));
  const api = createStandInApi({ tables, emitter, now: clock.now, objectionTo, abortRequests });

  const server = {
    tables,
    trouble: {} as Trouble,
    requests: [] as RequestName[],
    office: createStandInOffice(tables, emitter, clock.now),
    realtime: emitter.realtime,
    /** The result restores the server to this moment, and tells no socket. */
    backUp: tables.backUp,
    /** As if 30 days had passed with no request. */
    expireSignIns(operatorId: string) {
      tables.endSignInsOf(operatorId, 'token_expired');
      emitter.turnAwayStrangers();
    },
    api: intercept(api, async (name, args, proceed): Promise<unknown> => {
      server.requests.push(name);
      const failure = server.trouble.fail?.(name, args);
      if (failure) throw failure;
      const delayMs = server.trouble.delay?.(name);
      const answer = await proceed();
      if (delayMs)
        await Promise.race([clock.sleep(delayMs), new Promise((_, fail) => heldBack.push(fail))]);
      return answer;
    }),
  };
  return server;
}
