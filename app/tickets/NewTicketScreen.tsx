import { useCallback, useState } from 'react';

import { PhotoField } from '../../components/photos/PhotoField';
import { Screen } from '../../components/shell/Screen';
import { useDiscardGuard } from '../../components/shell/useDiscardGuard';
import { PositionRow } from '../../components/tickets/PositionRow';
import { TaskPickerSheet } from '../../components/tickets/TaskPickerSheet';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Choices } from '../../components/ui/Choices';
import { Field } from '../../components/ui/Field';
import { Row } from '../../components/ui/Row';
import { useOverlay } from '../../contexts/OverlayContext';
import { useServices } from '../../contexts/ServicesContext';
import { LIMITS } from '../../domain/limits';
import type { Ticket } from '../../domain/records';
import { useAction } from '../../hooks/useAction';
import { useTask } from '../../hooks/useAppStore';
import { useLoaded } from '../../hooks/useLoaded';
import { TICKET_CATEGORY_LABELS } from '../../utils/labels';
import type { ScreenProps } from '../routes';

export function NewTicketScreen({ route }: ScreenProps<'NewTicket'>) {
  const { tickets, currentPosition, stores } = useServices();
  const overlay = useOverlay();
  const action = useAction();
  const [category, setCategory] = useState<Ticket['category']>('incident');
  const [notes, setNotes] = useState('');
  const [photoIds, setPhotoIds] = useState<string[]>([]);
  const [taskId, setTaskId] = useState(route.params?.taskId ?? null);
  const task = useTask(taskId);
  const [locating] = useState(currentPosition);
  const position = useLoaded(useCallback(() => locating, [locating]));
  const leave = useDiscardGuard(notes !== '' || photoIds.length > 0);

  async function send() {
    await tickets.raise({ category, notes, photoIds, taskId }, locating);
    stores.toast.setState({ toast: { tone: 'success', text: 'Ticket saved.' } });
    leave();
  }

  const linkButton = task ? (
    <Button kind="link" label="Unlink" onPress={() => setTaskId(null)} />
  ) : (
    <Button
      kind="link"
      label="Link"
      aria-label="Link a task"
      onPress={() => overlay.open(<TaskPickerSheet onPick={setTaskId} />)}
    />
  );

  return (
    <Screen
      back
      title="New ticket"
      subtitle="To the office"
      footer={
        <Button
          icon="send"
          label="Send ticket"
          busy={action.busy}
          onPress={() => action.run(send)}
        />
      }
    >
      <Choices
        label="Category"
        options={TICKET_CATEGORY_LABELS}
        value={category}
        onChange={setCategory}
      />
      <Field
        label="What happened?"
        multiline
        value={notes}
        onChangeText={setNotes}
        error={action.errorFor('notes')}
      />
      <PhotoField
        label="Photos"
        most={LIMITS.photosPerParent.ticket}
        photoIds={photoIds}
        onChange={setPhotoIds}
        error={action.errorFor('photos')}
      />
      <Card>
        <PositionRow position={position} />
        <Row
          icon="link"
          title={task ? 'About this task' : 'Not about a task'}
          detail={task?.customerName}
          trailing={linkButton}
        />
      </Card>
    </Screen>
  );
}
