import { useState } from 'react';

import { PhotoField } from '../../components/photos/PhotoField';
import { Screen } from '../../components/shell/Screen';
import { useDiscardGuard } from '../../components/shell/useDiscardGuard';
import { Button } from '../../components/ui/Button';
import { Field } from '../../components/ui/Field';
import { useServices } from '../../contexts/ServicesContext';
import { LIMITS } from '../../domain/limits';
import { useAction } from '../../hooks/useAction';
import { useAppStore, useTask } from '../../hooks/useAppStore';
import { WEIGH_KIND_LABELS } from '../../utils/labels';
import type { ScreenProps } from '../routes';

export function ManualWeightScreen({ route }: ScreenProps<'ManualWeight'>) {
  const { taskId, kind, weighbridgeId } = route.params;
  const { weighing } = useServices();
  const action = useAction();
  const site = useAppStore('records', ({ weighbridges }) => weighbridges.get(weighbridgeId ?? ''));
  const [requestId] = useState(() => weighing.unansweredRequestId(taskId, kind));
  const [weight, setWeight] = useState('');
  const [ticketNo, setTicketNo] = useState('');
  const [photoIds, setPhotoIds] = useState<string[]>([]);
  const leave = useDiscardGuard(weight !== '' || ticketNo !== '' || photoIds.length > 0);
  const save = () =>
    weighing
      .enterByHand(taskId, kind, { requestId, weighbridgeId, weight, ticketNo, photoIds })
      .then(leave);

  return (
    <Screen
      back
      title="Weight by hand"
      subtitle={useTask(taskId)?.customerName}
      footer={<Button label="Save weight" onPress={() => action.run(save)} />}
    >
      <Field
        label={`${WEIGH_KIND_LABELS[kind]} weight in kg`}
        icon="scale-outline"
        inputMode="numeric"
        value={weight}
        onChangeText={setWeight}
        error={action.errorFor('weight')}
        hint={site && `At ${site.siteName}`}
      />
      <PhotoField
        label="Printed ticket"
        most={LIMITS.photosPerParent.weigh}
        photoIds={photoIds}
        onChange={setPhotoIds}
        error={photoIds.length === 0 ? action.errorFor('photos') : undefined}
      />
      <Field
        label="Ticket number (optional)"
        icon="receipt-outline"
        autoCapitalize="characters"
        autoCorrect={false}
        value={ticketNo}
        onChangeText={setTicketNo}
        error={action.errorFor('ticketNo')}
      />
    </Screen>
  );
}
