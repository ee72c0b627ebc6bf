import dayjs from 'dayjs';

import type { Flag } from '../../../backend/modules/flags/flags.model';
import { Action } from '../parts/controls';
import { Panel } from '../parts/Panel';
import { inWords } from '../parts/words';
import { HoursPanels } from './HoursPanels';
import { useOffice, useOfficeList } from './officeContext';
import { OutagesPanel } from './OutagesPanel';
import { TasksPanel } from './TasksPanel';
import { TicketsPanel } from './TicketsPanel';
import { VehicleDaysPanel, VisitsPanel } from './TrackPanels';
import { VehiclePanels } from './VehiclePanels';
import { WeighbridgePanel } from './WeighbridgePanel';

function FlagsPanel() {
  const { client } = useOffice();
  const flags = useOfficeList<Flag>('/flags?seen=false');
  return (
    <Panel mark="flag" title="Flags" wide>
      <ul className="rows">
        {flags.length === 0 && <li className="muted">Nothing needs a look.</li>}
        {flags.map(({ id, meaning, recordKind, raisedAt }) => (
          <li key={id}>
            <span className="grow">
              {meaning}
              <small>
                {inWords(recordKind)} · {dayjs(raisedAt).format('ddd HH:mm')}
              </small>
            </span>
            <Action run={async () => void (await client.patch(`/flags/${id}`, { seen: true }))}>
              Mark seen
            </Action>
          </li>
        ))}
      </ul>
    </Panel>
  );
}

export function OfficePanels() {
  return (
    <>
      <TasksPanel />
      <WeighbridgePanel />
      <TicketsPanel />
      <OutagesPanel />
      <VehiclePanels />
      <HoursPanels />
      <VehicleDaysPanel />
      <VisitsPanel />
      <FlagsPanel />
    </>
  );
}
