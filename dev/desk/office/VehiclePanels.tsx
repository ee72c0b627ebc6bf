import dayjs from 'dayjs';

import type { UnknownTag, Vehicle } from '../../../domain/records';
import { VEHICLE_TYPE_LABELS } from '../../../utils/labels';
import { Action, Field, Form, Select } from '../parts/controls';
import { Panel } from '../parts/Panel';
import { useOffice, useOfficeList } from './officeContext';
import { VehicleSelect } from './VehicleSelect';

const EDITS: Record<string, object> = {
  'Take off the road': { status: 'off_road' },
  'Put on the road': { status: 'available' },
  'Remove its tag': { nfcTagUid: null },
  Retire: { retired: true },
};
const EDIT_OPTIONS = Object.fromEntries(Object.keys(EDITS).map((name) => [name, name]));

function useEditVehicle() {
  const { client } = useOffice();
  return async (id: string, edits: object) =>
    `${(await client.patch<Vehicle>(`/vehicles/${id}`, edits)).registration} is changed.`;
}

function VehiclesPanel() {
  const edit = useEditVehicle();
  const retired = useOfficeList<Vehicle>('/vehicles?retired=true');
  return (
    <Panel mark="construct" title="Change a vehicle">
      <Form submit="Apply" run={(field) => edit(field('vehicleId'), EDITS[field('edit')]!)}>
        <VehicleSelect label="Which vehicle" name="vehicleId" />
        <Select label="Change" name="edit" options={EDIT_OPTIONS} />
      </Form>
      {retired.map(({ id, registration }) => (
        <Action key={id} run={() => edit(id, { retired: false })}>
          Bring back {registration}
        </Action>
      ))}
    </Panel>
  );
}

function NewVehiclePanel() {
  const { client } = useOffice();
  async function add(field: (name: string) => string) {
    await client.post('/vehicles', { registration: field('registration'), type: field('type') });
    return 'Added. On the phone, choose it through “Tag won’t read?”.';
  }
  return (
    <Panel mark="add-circle" title="Add a vehicle" hint="It has no tag until one is enrolled.">
      <Form submit="Add vehicle" run={add}>
        <Field label="Registration" name="registration" required />
        <Select label="Body" name="type" options={VEHICLE_TYPE_LABELS} />
      </Form>
    </Panel>
  );
}

function UnknownTagsPanel() {
  const edit = useEditVehicle();
  const tags = useOfficeList<UnknownTag>('/unknown-tags');
  return (
    <Panel mark="radio" title="Unknown tags" hint="Tap the stray tag, and it is listed here.">
      {tags.map(({ nfcTagUid, at, likelyVehicleId }) => (
        <Form
          key={nfcTagUid + likelyVehicleId}
          submit="Enrol tag"
          run={(field) => edit(field('vehicleId'), { nfcTagUid })}
        >
          <VehicleSelect
            label={`${nfcTagUid}, tapped ${dayjs(at).format('ddd HH:mm')}`}
            name="vehicleId"
            defaultValue={likelyVehicleId ?? undefined}
          />
        </Form>
      ))}
    </Panel>
  );
}

export function VehiclePanels() {
  return (
    <>
      <VehiclesPanel />
      <NewVehiclePanel />
      <UnknownTagsPanel />
    </>
  );
}
