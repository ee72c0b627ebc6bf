import type { VirtualClock } from '../../../dev/node/virtualClock';
import { createHttpApi } from '../../../services/api/httpApi';
import { createSocketRealtime } from '../../../services/api/socketRealtime';
import { systemClock } from '../../../services/device/clock/systemClock';
import { createStandInServer } from '../../standIn/standInServer';

jest.mock('../../../services/api/httpApi');
jest.mock('../../../services/api/socketRealtime');

/** Puts the stand-in server at the other end of the two clients that the phone entry makes. */
export async function installServer() {
  // With no delay asked for, the server only reads the time.
  const server = createStandInServer(systemClock as VirtualClock);
  const clients = [
    jest.mocked(createHttpApi).mockReturnValue(server.api),
    jest.mocked(createSocketRealtime).mockReturnValue(server.realtime),
  ];
  return {
    server,
    driver: await server.office.addDriver(),
    vehicle: await server.office.addVehicle(),
    addressesUsed: () => clients.map(({ mock }) => mock.lastCall?.[0]),
    fixes: () => [...server.tables.fixes.values()].map(({ fix }) => fix),
  };
}
