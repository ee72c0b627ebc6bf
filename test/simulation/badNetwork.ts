import axios, { type AxiosAdapter, type AxiosResponse } from 'axios';

import { MINUTE, SECOND } from '../../domain/time';
import type { World } from './world';

export type Signal = 'clear' | 'patchy' | 'portal' | 'none';

const PORTAL_PAGES = ['<html>Accept the terms to get online</html>', '{"success":true}'];
const FAULTS = ['dropped', 'delayed', 'repeated', 'answer lost', 'portal', 'turned back'] as const;
const FAULT_RATE = 0.4;

const overHttp = axios.getAdapter('http');

/** Sits under the app's real HTTP client, so that the client's own checks are tried as well. */
export function badNetwork(world: World, signal: () => Signal): AxiosAdapter {
  const { clock, happens, pick, span, really } = world;

  const nextFault = () =>
    ({
      clear: 'sound',
      patchy: happens(FAULT_RATE) ? pick(FAULTS) : 'sound',
      portal: 'portal',
      none: 'offline',
    })[signal()];

  return async (config) => {
    const send = (copies: number) =>
      really(() => Promise.all(Array.from({ length: copies }, () => overHttp(config))));
    const page = (status: number, data: string, headers = {}): AxiosResponse => ({
      status,
      statusText: '',
      data,
      headers,
      config,
    });
    const fault = nextFault();
    const travel = () =>
      clock.sleep(fault === 'delayed' ? span(SECOND, 14 * SECOND) : span(5, 400));
    world.count(`requests: ${fault}`);
    if (fault === 'offline') throw new Error('No network');

    await travel();
    if (fault === 'portal') return page(200, pick(PORTAL_PAGES));
    if (fault === 'turned back')
      return page(pick([401, 403, 408, 429, 502]), '', { 'retry-after': '20' });
    // Sent twice at once, and once more long after the phone has moved on.
    if (fault === 'repeated') clock.after(span(100, 20 * MINUTE), () => send(1));
    const [answer] = await send({ dropped: 0, repeated: 2 }[fault] ?? 1);
    if (answer?.status >= 500) world.violations.push(`${config.url} answered ${answer.status}`);
    if (!answer || fault === 'answer lost') {
      await clock.sleep(span(100, config.timeout!));
      throw new Error('No answer');
    }
    await travel();
    return answer;
  };
}
