import dayjs from 'dayjs';
import { Fragment, type ReactNode } from 'react';

import type { SessionRecord } from '../../../backend/modules/sessions/sessions.model';
import type { ShiftRecord } from '../../../backend/modules/shifts/shifts.model';
import { isSame } from '../../../domain/hours/revisions';
import { typedOdometer } from '../../../domain/input/numbers';
import type { Operator } from '../../../domain/records';
import type { Instant } from '../../../domain/time';
import { Field, Form, optionsOf, Select } from '../parts/controls';
import { useOffice } from './officeContext';
import { VehicleSelect } from './VehicleSelect';

const asLocal = (at?: Instant | null) => (at ? dayjs(at).format('YYYY-MM-DDTHH:mm') : '');

/** A time that was left as it was shown keeps its seconds. */
function typedTime(typed: string, shown: Instant | null = null) {
  if (!typed) return null;
  return typed === asLocal(shown) ? shown : dayjs(typed).toISOString();
}

function TimeField({ at, ...field }: { name: string; label: string; at?: Instant | null }) {
  return <Field type="datetime-local" defaultValue={asLocal(at)} {...field} />;
}

function DriverSelect({ drivers, id }: { drivers: Operator[]; id?: string }) {
  const options = optionsOf(drivers, ({ name }) => name);
  return <Select name="operatorId" label="Driver" options={options} defaultValue={id} />;
}

interface CorrectionFormProps<Values> {
  submit: string;
  path: string;
  shown: Values;
  typed(field: (name: string) => string): Record<keyof Values, unknown>;
  children: ReactNode;
}

/** Sends only what was changed, since each value sent is then fixed against the phones. */
function CorrectionForm<Values extends Record<string, unknown>>(
  props: CorrectionFormProps<Values>,
) {
  const { submit, path, shown, typed, children } = props;
  const { client } = useOffice();

  async function correct(field: (name: string) => string) {
    const changes = Object.entries(typed(field)).filter(
      ([name, value]) => !isSame(value, shown[name]),
    );
    if (changes.length === 0) throw new Error('Nothing has been changed.');
    await client.patch(path, { reason: field('reason'), ...Object.fromEntries(changes) });
    return 'Corrected. The driver sees it on the Shift tab.';
  }

  return (
    <Form key={JSON.stringify(shown)} submit={submit} run={correct}>
      {children}
      <Field name="reason" label="Reason" required />
    </Form>
  );
}

export function ShiftForm({ shift, drivers }: { shift: ShiftRecord; drivers: Operator[] }) {
  const { id, clockIn, clockOut, operatorId } = shift;
  const breaks = shift.breaks.map(({ start, end }) => ({ start, end }));
  const breakRows = [...breaks, { start: null, end: null }];
  return (
    <CorrectionForm
      submit="Correct shift"
      path={`/shifts/${id}`}
      shown={{ clockIn, clockOut, operatorId, breaks }}
      typed={(field) => ({
        clockIn: typedTime(field('clockIn'), clockIn),
        clockOut: typedTime(field('clockOut'), clockOut),
        operatorId: field('operatorId'),
        breaks: breakRows
          .map(({ start, end }, row) => ({
            start: typedTime(field(`start${row}`), start),
            end: typedTime(field(`end${row}`), end),
          }))
          .filter(({ start }) => start),
      })}
    >
      <TimeField name="clockIn" label="Clock-in" at={clockIn} />
      <TimeField name="clockOut" label="Clock-out" at={clockOut} />
      {breakRows.map(({ start, end }, row) => (
        <Fragment key={row}>
          <TimeField name={`start${row}`} label={`Break ${row + 1} from`} at={start} />
          <TimeField name={`end${row}`} label={`Break ${row + 1} until`} at={end} />
        </Fragment>
      ))}
      <DriverSelect drivers={drivers} id={operatorId} />
    </CorrectionForm>
  );
}

export function SessionForm({ session }: { session: SessionRecord }) {
  const { id, startAt, endAt, vehicleId, startOdometer, endOdometer } = session;
  const reading = (typed: string) => (typed ? typedOdometer(typed) : null);
  return (
    <CorrectionForm
      submit="Correct session"
      path={`/sessions/${id}`}
      shown={{ startAt, endAt, vehicleId, startOdometer, endOdometer, void: session.void }}
      typed={(field) => ({
        startAt: typedTime(field('startAt'), startAt),
        endAt: typedTime(field('endAt'), endAt),
        vehicleId: field('vehicleId'),
        startOdometer: reading(field('startOdometer')),
        endOdometer: reading(field('endOdometer')),
        void: field('scan') === 'void',
      })}
    >
      <TimeField name="startAt" label="From" at={startAt} />
      <TimeField name="endAt" label="Until" at={endAt} />
      <Field name="startOdometer" label="First reading" defaultValue={startOdometer ?? ''} />
      <Field name="endOdometer" label="Last reading" defaultValue={endOdometer ?? ''} />
      <VehicleSelect name="vehicleId" label="Vehicle" defaultValue={vehicleId} />
      <Select
        name="scan"
        label="The scan"
        options={{ counts: 'Counts', void: 'Is void' }}
        defaultValue={session.void ? 'void' : 'counts'}
      />
    </CorrectionForm>
  );
}

export function MissedSessionForm({ drivers }: { drivers: Operator[] }) {
  const { client } = useOffice();

  async function add(field: (name: string) => string) {
    await client.post('/sessions', {
      reason: field('reason'),
      operatorId: field('operatorId'),
      vehicleId: field('vehicleId'),
      startAt: typedTime(field('startAt')),
      endAt: typedTime(field('endAt')),
    });
    return 'Session added.';
  }

  return (
    <Form submit="Add session" run={add}>
      <DriverSelect drivers={drivers} />
      <VehicleSelect name="vehicleId" label="Vehicle" />
      <Field type="datetime-local" name="startAt" label="From" required />
      <TimeField name="endAt" label="Until" />
      <Field name="reason" label="Reason" required />
    </Form>
  );
}
