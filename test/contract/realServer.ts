import axios from 'axios';

import type { LoopbackBackend } from '../../dev/server/loopbackBackend';
import type { PositionFix } from '../../domain/records';
import { createHttpApi } from '../../services/api/httpApi';
import { createSocketRealtime } from '../../services/api/socketRealtime';
import type { Office } from '../standIn/standInOffice';
import { createCompany } from '../support/company';

/** A new company on the real backend, in the stand-in's shape, through the app's real clients. */
export async function createRealServer(backend: Pick<LoopbackBackend, 'url' | 'addCompany'>) {
  const company = await createCompany(backend, 'UTC');
  const { office: client, companyId, addDriver, addVehicle, addTask } = company;

  const office: Office = {
    addDriver,
    addVehicle,
    addTask,
    changeAccount: (id, change) => client.patch(`/operators/${id}`, change),
    async revokeSignIns(operatorId) {
      for (const { id } of await client.list<{ id: string }>(`/operators/${operatorId}/sign-ins`))
        await client.post(`/sign-ins/${id}/revoke`);
    },
    editTask: (id, fields) => client.patch(`/tasks/${id}`, fields),
    cancelTask: (id) => client.post(`/tasks/${id}/cancel`),
    reply: (id, body) => client.post(`/tickets/${id}/messages`, { body }),
    addWeighbridge: (site) => client.post('/weighbridges', site),
    giveWeight: (id, result) => client.post(`/weigh-requests/${id}/result`, result),
    addWorkerTag: (tag) => client.post('/worker-tags', tag),
    fixesOf: async (id) =>
      (await client.get<{ fixes: PositionFix[] }>(`/sessions/${id}/track`)).fixes,
    photoFile: (id) => client.bytes(`/photos/${id}/file`),
  };

  return {
    companyId,
    client,
    office,
    api: createHttpApi(backend.url, axios.create({ proxy: false })),
    realtime: createSocketRealtime(backend.url),
  };
}
