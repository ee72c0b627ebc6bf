import dayjs from 'dayjs';

import { typedWeightKg } from '../../../domain/input/numbers';
import type { WeighRequest } from '../../../domain/records';
import { Field, Form } from '../parts/controls';
import { Panel } from '../parts/Panel';
import { useOffice, useOfficeList } from './officeContext';

const USUAL_WEIGHT_KG = { gross: '18,400', tare: '11,200' };

export function WeighbridgePanel() {
  const { client } = useOffice();
  const pending = useOfficeList<WeighRequest & { registration: string }>('/weigh-requests/pending');

  async function answer({ id, requestedAt }: WeighRequest, typed: string) {
    const ticketNo = `WB-${dayjs(requestedAt).format('HHmmss')}`;
    await client.post(`/weigh-requests/${id}/result`, { weightKg: typedWeightKg(typed), ticketNo });
    return `Sent as ticket ${ticketNo}.`;
  }

  return (
    <Panel mark="scale" title="Weighbridge" wide>
      {pending.length === 0 && (
        <p className="muted">Nobody is waiting. Ask for a weigh in a task.</p>
      )}
      {pending.map((weigh) => (
        <Form key={weigh.id} submit="Send weight" run={(field) => answer(weigh, field('weight'))}>
          <Field
            name="weight"
            label={`${weigh.registration}: ${weigh.kind} weight in kg`}
            inputMode="numeric"
            defaultValue={USUAL_WEIGHT_KG[weigh.kind]}
          />
        </Form>
      ))}
    </Panel>
  );
}
