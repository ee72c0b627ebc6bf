import dayjs from 'dayjs';
import { useState } from 'react';

import type { VehicleDay } from '../../../backend/modules/reports/reports.vehicleDays';
import type { Visit } from '../../../backend/modules/visits/visits.service';
import type { Place, Task } from '../../../domain/records';
import { dotted, hoursAndMinutes } from '../../../utils/format';
import { DEPOT } from '../../demo/company';
import { optionsOf, Select } from '../parts/controls';
import { Panel } from '../parts/Panel';
import { useDeskTime } from '../parts/useDeskTime';
import { useOfficeList } from './officeContext';

const RADII = { 50: '50 m', 100: '100 m', 500: '500 m', 2000: '2 km' };

/** This minute or this day. A report widens either to the company's day. */
function usePeriod(unit: 'minute' | 'day') {
  const start = dayjs(useDeskTime()).startOf(unit);
  return `from=${start.toISOString()}&to=${start.add(1, unit).toISOString()}`;
}

export function VehicleDaysPanel() {
  const days = useOfficeList<VehicleDay>(`/reports/vehicle-days?${usePeriod('minute')}`);
  return (
    <Panel mark="speedometer" title="Driven today" wide>
      <ul className="rows">
        {days.length === 0 && <li className="muted">No vehicle has been out. Tap a cab tag.</li>}
        {days.map((day) => (
          <li key={day.vehicleId}>
            <span className="grow">
              {dotted(day.registration, day.operatorNames.join(', '))}
              <small>
                {dotted(
                  `${hoursAndMinutes(day.movingMinutes)} moving`,
                  `${hoursAndMinutes(day.stoppedMinutes)} stopped`,
                  `${hoursAndMinutes(day.untrackedMinutes)} untracked`,
                )}
              </small>
            </span>
            <strong>{(day.distanceM / 1000).toFixed(1)} km</strong>
          </li>
        ))}
      </ul>
    </Panel>
  );
}

function stayInWords({ stoppedSeconds }: Visit) {
  if (stoppedSeconds === 0) return 'Drove past';
  return `Stopped ${stoppedSeconds < 120 ? `${stoppedSeconds} s` : hoursAndMinutes(Math.round(stoppedSeconds / 60))}`;
}

export function VisitsPanel() {
  const tasks = useOfficeList<Task>('/tasks').filter(({ lat }) => lat !== null);
  const [taskId, setTaskId] = useState('');
  const [radiusM, setRadiusM] = useState('100');
  const { lat, lng }: Place = tasks.find(({ id }) => id === taskId) ?? DEPOT;
  const visits = useOfficeList<Visit>(
    `/visits?lat=${lat}&lng=${lng}&radiusM=${radiusM}&${usePeriod('day')}`,
  );
  // A standing order makes a task at the same site every day.
  const sites = [...new Map(tasks.map((task) => [task.address, task])).values()];
  return (
    <Panel
      mark="location"
      title="Visits today"
      hint="One of the Leeds routes calls at YB24 KLM’s tasks."
      wide
    >
      <form>
        <Select
          label="Place"
          options={{ '': 'The depot', ...optionsOf(sites, ({ customerName }) => customerName) }}
          value={taskId}
          onChange={({ target }) => setTaskId(target.value)}
        />
        <Select
          label="Within"
          options={RADII}
          value={radiusM}
          onChange={({ target }) => setRadiusM(target.value)}
        />
      </form>
      <ul className="rows">
        {visits.length === 0 && <li className="muted">No vehicle has come this close.</li>}
        {visits.map((visit) => (
          <li key={visit.sessionId + visit.start}>
            <span className="grow">
              {dotted(visit.registration, visit.operatorName)}
              <small>
                {dotted(
                  [visit.start, visit.end].map((at) => dayjs(at).format('HH:mm')).join(' to '),
                  `nearest ${visit.nearestM} m`,
                )}
              </small>
            </span>
            <strong>{stayInWords(visit)}</strong>
          </li>
        ))}
      </ul>
    </Panel>
  );
}
