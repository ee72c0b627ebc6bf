import type { Task } from '../../../domain/records';
import { TASK_TYPE_LABELS } from '../../../utils/labels';
import { Field, Form, Select } from '../parts/controls';
import { useOffice } from './officeContext';
import { VehicleSelect } from './VehicleSelect';

const TEXT_FIELDS = [
  { name: 'customerName', label: 'Customer', required: true },
  { name: 'address', label: 'Address', required: true },
  { name: 'containerSize', label: 'Container size' },
  { name: 'instructions', label: 'Instructions' },
] as const;
const FIELD_NAMES = ['type', 'assignedVehicleId', ...TEXT_FIELDS.map(({ name }) => name)];

/** Adds a task, or edits the one given. */
export function TaskForm({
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
    const fields = {
      ...Object.fromEntries(FIELD_NAMES.map((name) => [name, field(name)])),
      scheduledDate: field('scheduledDate') || null,
      expectedBinChips: field('expectedBinChips')
        .split(',')
        .filter((chip) => chip.trim()),
    };
    await (task ? client.patch(`/tasks/${task.id}`, fields) : client.post('/tasks', fields));
    onSaved();
    return `${task ? 'Saved' : 'Added'} ${field('customerName')}.`;
  }

  return (
    <Form submit={task ? 'Save task' : 'Add task'} run={save}>
      {TEXT_FIELDS.map((input) => (
        <Field key={input.name} {...input} defaultValue={task?.[input.name]} />
      ))}
      <Field
        name="expectedBinChips"
        label="Bin chips, with commas"
        defaultValue={task?.expectedBinChips.join(', ')}
      />
      <Field
        name="scheduledDate"
        label="Day"
        type="date"
        defaultValue={task?.scheduledDate ?? ''}
      />
      <Select name="type" label="Type" options={TASK_TYPE_LABELS} defaultValue={task?.type} />
      <VehicleSelect name="assignedVehicleId" label="Assign to" defaultValue={vehicleId} />
    </Form>
  );
}
