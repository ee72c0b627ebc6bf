import { useState } from 'react';

import type { Task } from '../../../domain/records';
import { isOpen } from '../../../domain/tasks';
import { DAY, toEpochMs } from '../../../domain/time';
import { TASK_TYPE_LABELS } from '../../../utils/labels';
import { Action, Field, Form, Select } from '../parts/controls';
import { Panel } from '../parts/Panel';
import { useDeskTime } from '../parts/useDeskTime';
import { inWords } from '../parts/words';
import { useOffice, useOfficeList, useVehicles } from './officeContext';
import { VehicleSelect } from './VehicleSelect';

const TEXT_FIELDS = [
  { name: 'customerName', label: 'Customer', required: true },
  { name: 'address', label: 'Address', required: true },
  { name: 'containerSize', label: 'Container size' },
  { name: 'instructions', label: 'Instructions' },
] as const;
const FIELD_NAMES = ['type', 'assignedVehicleId', ...TEXT_FIELDS.map(({ name }) => name)];

/** Adds a task, or edits the one given. */
function TaskForm({
  task,
  vehicleId,
  onSaved,
}: {
  task?: Task;
  vehicleId?: string;
  onSaved(): void;
}) {
  const { client } = useOffice();

  async function save(field: (name: string) => string) {
    const fields = Object.fromEntries(FIELD_NAMES.map((name) => [name, field(name)]));
    await (task ? client.patch(`/tasks/${task.id}`, fields) : client.post('/tasks', fields));
    onSaved();
    return `${task ? 'Saved' : 'Added'} ${fields.customerName}.`;
  }

  return (
    <Form submit={task ? 'Save task' : 'Add task'} run={save}>
      {TEXT_FIELDS.map((input) => (
        <Field key={input.name} {...input} defaultValue={task?.[input.name]} />
      ))}
      <Select name="type" label="Type" options={TASK_TYPE_LABELS} defaultValue={task?.type} />
      <VehicleSelect name="assignedVehicleId" label="Assign to" defaultValue={vehicleId} />
    </Form>
  );
}

export function TasksPanel() {
  const { client } = useOffice();
  const [firstVehicle] = useVehicles();
  const [chosenVehicleId, setVehicleId] = useState<string>();
  const [editing, setEditing] = useState<Task>();
  const vehicleId = chosenVehicleId ?? firstVehicle?.id;
  const now = useDeskTime();
  const tasks = useOfficeList<Task>('/tasks?cancelled=false')
    .filter((task) => task.assignedVehicleId === vehicleId)
    .filter((task) => isOpen(task) || now - toEpochMs(task.updatedAt) < DAY);
  const edited = tasks.find(({ id }) => id === editing?.id);

  async function cancel({ id, customerName }: Task) {
    await client.post(`/tasks/${id}/cancel`);
    return `Cancelled ${customerName}.`;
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
            </span>
            <button onClick={() => setEditing(task === edited ? undefined : task)}>
              {task === edited ? 'Stop editing' : 'Edit or reassign'}
            </button>
            <Action disabled={!isOpen(task)} run={() => cancel(task)}>
              Cancel task
            </Action>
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
