import dayjs from 'dayjs';
import { useState } from 'react';

import type { TaskWithSteps } from '../../../backend/modules/tasks/tasks.model';
import type { Step } from '../../../backend/modules/tasks/tasks.steps';
import type { Task } from '../../../domain/records';
import { isOpen } from '../../../domain/tasks';
import { DAY, toEpochMs } from '../../../domain/time';
import { dotted } from '../../../utils/format';
import { TASK_TYPE_LABELS } from '../../../utils/labels';
import { Action } from '../parts/controls';
import { Panel } from '../parts/Panel';
import { useDeskTime } from '../parts/useDeskTime';
import { inWords } from '../parts/words';
import { useOffice, useOfficeList, useVehicles } from './officeContext';
import { TaskForm } from './TaskForm';
import { VehicleSelect } from './VehicleSelect';

const stepInWords = ({ type, at, distanceM }: Step) =>
  `${inWords(type)} ${dayjs(at).format('HH:mm')}${distanceM === null ? '' : `, ${distanceM} m away`}`;

export function TasksPanel() {
  const { client } = useOffice();
  const [firstVehicle] = useVehicles();
  const [chosenVehicleId, setVehicleId] = useState<string>();
  const [editing, setEditing] = useState<Task>();
  const vehicleId = chosenVehicleId ?? firstVehicle?.id;
  const now = useDeskTime();
  const tasks = useOfficeList<TaskWithSteps>('/tasks?cancelled=false')
    .filter((task) => task.assignedVehicleId === vehicleId)
    .filter((task) => isOpen(task) || now - toEpochMs(task.updatedAt) < DAY);
  const edited = tasks.find(({ id }) => id === editing?.id);

  async function cancel({ id, customerName }: Task) {
    await client.post(`/tasks/${id}/cancel`);
    return `Cancelled ${customerName}.`;
  }

  async function reopen({ id, customerName }: Task) {
    await client.post(`/tasks/${id}/reopen`);
    return `Reopened ${customerName}.`;
  }

  return (
    <Panel mark="list" title="Tasks" wide>
      <VehicleSelect
        label="Vehicle"
        value={vehicleId}
        onChange={({ target }) => setVehicleId(target.value)}
      />
      <ul className="rows">
        {tasks.length === 0 && <li className="muted">This vehicle has no tasks. Add one below.</li>}
        {tasks.map((task) => (
          <li key={task.id}>
            <span className="grow">
              <strong>{task.customerName}</strong>
              <small>
                {inWords(task.status)} · {TASK_TYPE_LABELS[task.type]} · {task.address}
              </small>
              <small>{dotted(...task.steps.map(stepInWords))}</small>
            </span>
            <button onClick={() => setEditing(task === edited ? undefined : task)}>
              {task === edited ? 'Stop editing' : 'Edit or reassign'}
            </button>
            {isOpen(task) ? (
              <Action run={() => cancel(task)}>Cancel task</Action>
            ) : (
              <Action run={() => reopen(task)}>Reopen</Action>
            )}
          </li>
        ))}
      </ul>
      <h3>{edited ? `Edit ${edited.customerName}` : 'New task'}</h3>
      <TaskForm
        key={edited?.id ?? vehicleId}
        task={edited}
        vehicleId={vehicleId}
        onSaved={() => setEditing(undefined)}
      />
    </Panel>
  );
}
