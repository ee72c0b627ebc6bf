import type { Task, YardWorkerTag } from '../../../domain/records';
import { isOpen } from '../../../domain/tasks';
import { usePhone, useSwitch } from '../../browser/phoneContext';
import { STRAY_CHIP } from '../../demo/company';
import { scanOnAnotherPhone } from '../../demo/otherDriver';
import { useOffice, useOfficeList, useVehicles } from '../office/officeContext';
import { VehicleSelect } from '../office/VehicleSelect';
import { Action, Form, Select } from '../parts/controls';
import { Panel } from '../parts/Panel';
import { Toggle } from '../parts/switches';

const DISTANCES_M = [null, 15, 4, 1];

function WorkersPanel() {
  const tags = useOfficeList<YardWorkerTag>('/worker-tags');
  const [distances, setDistances] = useSwitch('workerDistances');
  return (
    <Panel
      mark="walk"
      title="Yard workers"
      hint="4 m is near, and 1 m is danger. Alerts need yard mode or a moving vehicle."
    >
      {tags.map(({ tagId, workerName, active }) => (
        <div key={tagId} className="field" role="group" aria-label={workerName}>
          {active ? workerName : `${workerName} (tag retired)`}
          <div className="segments">
            {DISTANCES_M.map((metres) => (
              <button
                key={metres}
                aria-pressed={metres === (distances[tagId] ?? null)}
                onClick={() => setDistances({ ...distances, [tagId]: metres })}
              >
                {metres ? `${metres} m` : 'Away'}
              </button>
            ))}
          </div>
        </div>
      ))}
    </Panel>
  );
}

function ReaderPanel() {
  const { readChip } = usePhone();
  const driven = useVehicles().filter(({ holder }) => holder);
  const bins = useOfficeList<Task>('/tasks?cancelled=false')
    .filter((task) => isOpen(task) && driven.some(({ id }) => id === task.assignedVehicleId))
    .flatMap((task) => task.expectedBinChips.map((chip) => ({ chip, owner: task.customerName })));

  function read(chip: string) {
    if (!readChip(chip)) throw new Error('Connect the reader first, under Scan bin in a task.');
    return `Sent ${chip}.`;
  }

  return (
    <Panel
      mark="barcode"
      title="RFID reader"
      hint="Reads that bin’s chip, and sends it over Bluetooth."
    >
      <Toggle name="readerInRange" label="Reader in range" />
      {[...bins, { chip: STRAY_CHIP, owner: 'Stray bin' }].map(({ chip, owner }) => (
        <Action key={owner + chip} className="tile" run={() => read(chip)}>
          {owner}
          <small>Chip …{chip.slice(-8)}</small>
        </Action>
      ))}
    </Panel>
  );
}

function OtherDriverPanel() {
  const { apiUrl, logins } = useOffice().setup;
  const [vehicle] = useVehicles();
  const others = logins.filter(({ name }) => name !== vehicle?.holder?.operatorName);

  async function scan(field: (name: string) => string) {
    const login = logins.find(({ email }) => email === field('email'));
    if (!login) throw new Error('Choose a driver.');
    await scanOnAnotherPhone(apiUrl, login, field('vehicleId'));
    return `${login.name} has it now.`;
  }

  return (
    <Panel
      mark="people"
      title="Another driver"
      hint="They sign in and scan its tag on their own phone."
    >
      <Form key={vehicle?.holder?.sessionId} submit="Take the vehicle" run={scan}>
        <Select
          name="email"
          label="Driver"
          options={Object.fromEntries(others.map(({ email, name }) => [email, name]))}
        />
        <VehicleSelect name="vehicleId" label="Vehicle" />
      </Form>
    </Panel>
  );
}

export function YardPanels() {
  return (
    <>
      <WorkersPanel />
      <ReaderPanel />
      <OtherDriverPanel />
    </>
  );
}
