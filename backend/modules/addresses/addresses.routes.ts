import { LIMITS } from '../../../domain/limits';
import type { AddressSuggestion } from '../../../domain/wire';
import { driverRoute } from '../../core/route';
import { name, pageOf, place, shape, text } from '../../core/schemas';
import { findAddresses } from './addresses.model';

const address = text(LIMITS.address);

export const addressRoutes = [
  driverRoute('GET /v1/addresses', {
    summary: "Search the company's own addresses, ignoring case and accents",
    query: shape<{ q: string }>({ q: address.allow('').default('') }),
    answer: pageOf(shape<AddressSuggestion>({ customerName: name, address, ...place })),
    handle: async ({ scope, query }) => ({
      items: await findAddresses(scope, query.q),
      next: null,
    }),
  }),
];
