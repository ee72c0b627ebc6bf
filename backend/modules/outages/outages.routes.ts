import { officeRoute } from '../../core/route';
import { pageOf } from '../../core/schemas';
import { listOutages } from './outages.service';
import { outageQuery, outageRecord } from './outages.validation';

export const outageRoutes = [
  officeRoute('GET /v1/office/outages', {
    summary: 'List the spans in which a vehicle had a driver but was not tracked, and why',
    query: outageQuery,
    answer: pageOf(outageRecord),
    handle: ({ context, scope, query }) => listOutages(context, scope, query),
  }),
];
