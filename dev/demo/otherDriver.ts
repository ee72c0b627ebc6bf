import axios from 'axios';

import type { Action } from '../../domain/changes';
import { createHttpApi } from '../../services/api/httpApi';
import type { Login } from '../desk/setup';

/** This driver signs in on another phone and scans the vehicle, through the real driver API. */
export async function scanOnAnotherPhone(apiUrl: string, login: Login, vehicleId: string) {
  const api = createHttpApi(apiUrl, axios.create({ proxy: false }));
  const { email, password } = login;
  const { token } = await api.signIn({ email, password, device: 'Another phone' });
  const { changed, serverTime } = await api.pull(token, null);
  const openShift = changed.shifts?.find(({ clockOut }) => clockOut === null);
  const scan: Action = {
    type: 'session.start',
    data: {
      sessionId: crypto.randomUUID(),
      shiftId: openShift?.id ?? crypto.randomUUID(),
      vehicleId,
      method: 'nfc',
    },
  };
  const { results } = await api.sendChanges(token, {
    changes: [{ ...scan, id: crypto.randomUUID(), at: serverTime }],
  });
  await api.signOut(token);
  if (results[0]?.error) throw new Error(results[0].error.message);
}
