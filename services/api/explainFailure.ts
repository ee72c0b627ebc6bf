import { Refusal } from '../../domain/refusal';
import type { Device } from '../device/device';
import { isConnected } from '../device/network/network';
import { ApiFailure } from './api';

function wordsFor({ kind, code, message }: ApiFailure) {
  if (kind === 'unreachable')
    return 'The server is not answering. Check your signal, and try again in a moment.';
  if (kind === 'server_trouble') return 'The server is having trouble. Try again in a moment.';
  return kind === 'throttled' && code !== 'too_many_tries'
    ? 'Too many tries. Wait a minute.'
    : message;
}

/** For a request that a driver waits on: rejects with its failure put in words for them. */
export const explainFailure =
  ({ network }: Device, action: string) =>
  async (error: unknown): Promise<never> => {
    if (!(error instanceof ApiFailure)) throw error;
    const isOffline = error.kind === 'unreachable' && !(await isConnected(network));
    const message = isOffline ? `You are offline. ${action} needs a connection.` : wordsFor(error);
    throw new Refusal(error.kind, message);
  };
