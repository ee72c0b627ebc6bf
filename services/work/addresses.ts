import { matching, searchKey } from '../../domain/input/search';
import { SECOND } from '../../domain/time';
import type { AddressSuggestion } from '../../domain/wire';
import { resultWithin } from '../time/timers';
import type { WorkContext } from './workContext';

const SEARCH_LIMIT = 2 * SECOND;
const SUGGESTIONS = 5;

const textOf = ({ customerName, address }: AddressSuggestion) => `${customerName} ${address}`;

/** The company's addresses from the server, or offline those of the tasks on this phone. */
export const createAddressSearch =
  ({ api, device, records, token }: WorkContext) =>
  async (query: string): Promise<AddressSuggestion[]> => {
    const ask = async () => api.findAddresses(await token(), query);
    const found =
      (await resultWithin(device.clock, SEARCH_LIMIT, ask())) ??
      matching([...records().tasks.values()], query, textOf);
    const distinct = new Map(found.map((site) => [searchKey(textOf(site)), site]));
    return [...distinct.values()]
      .slice(0, SUGGESTIONS)
      .map(({ customerName, address, lat, lng }) => ({ customerName, address, lat, lng }));
  };
