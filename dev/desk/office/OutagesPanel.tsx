import { sortedBy } from '../../../domain/collections';
import type { Outage } from '../../../domain/outages';
import { dotted } from '../../../utils/format';
import { Panel } from '../parts/Panel';
import { useDeskTime } from '../parts/useDeskTime';
import { format, inWords } from '../parts/words';
import { useOfficeList, useVehicles } from './officeContext';

const MOST_SHOWN = 8;

export function OutagesPanel() {
  const now = useDeskTime();
  const vehicles = useVehicles();
  const outages = sortedBy(useOfficeList<Outage>('/outages'), ({ start }) => start);
  const newest = outages.slice(-MOST_SHOWN).reverse();
  return (
    <Panel mark="cloud-offline" title="Tracking outages" wide>
      <ul className="rows">
        {newest.length === 0 && (
          <li className="muted">None. Refuse location or kill the app while in a vehicle.</li>
        )}
        {newest.map(({ vehicleId, sessionId, start, end, cause, batteryPercent }) => (
          <li key={sessionId + start}>
            <span className="plate">
              {vehicles.find(({ id }) => id === vehicleId)?.registration}
            </span>
            <span className="grow">
              {inWords(cause)}
              <small>
                {dotted(
                  `${format.when(start, now)} to ${end ? format.when(end, now) : 'now'}`,
                  batteryPercent !== null && `Battery ${batteryPercent}%`,
                )}
              </small>
            </span>
          </li>
        ))}
      </ul>
    </Panel>
  );
}
