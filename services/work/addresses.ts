import { sortedBy } from '../../domain/collections';
import { matching, numbersIn, searchKey } from '../../domain/input/search';
import type { Task } from '../../domain/records';
import { SECOND } from '../../domain/time';
import type { AddressSuggestion } from '../../domain/wire';
import { resultWithin } from '../time/timers';
import type { WorkContext } from './workContext';

const SEARCH_LIMIT = 2 * SECOND;
const SUGGESTIONS = 5;

const textOf = ({ customerName, address }: AddressSuggestion) => `${customerName} ${address}`;

/** The best match first, and of two alike the one with the office's pin. */
function amongTasks(tasks: Task[], query: string) {
  const found = sortedBy(matching(tasks, query, textOf), ({ lat, pinnedByDriver }) =>
    lat === null ? 2 : Number(pinnedByDriver ?? false),
  );
  return sortedBy(found, ({ address }) => {
    const held = numbersIn(address);
    return numbersIn(query).filter((number) => !held.includes(number)).length;
  });
}

/** The company's addresses from the server, or offline those of the tasks on this phone. */
export const createAddressSearch =
  ({ api, device, records, token }: WorkContext) =>
  async (query: string): Promise<AddressSuggestion[]> => {
    const ask = async () => api.findAddresses(await token(), query);
    const found =
      (await resultWithin(device.clock, SEARCH_LIMIT, ask())) ??
      amongTasks([...records().tasks.values()], query);
    const keys = found.map((site) => searchKey(textOf(site)));
    return [...new Set(keys)]
      .slice(0, SUGGESTIONS)
      .map((key) => found[keys.indexOf(key)]!)
      .map(({ customerName, address, lat, lng }) => ({ customerName, address, lat, lng }));
  };
