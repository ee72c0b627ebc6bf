import { useEffect, useState } from 'react';

import { PhotoField } from '../../components/photos/PhotoField';
import { Screen } from '../../components/shell/Screen';
import { useDiscardGuard } from '../../components/shell/useDiscardGuard';
import { LivePositionRow } from '../../components/tickets/PositionRow';
import { TaskPickerSheet } from '../../components/tickets/TaskPickerSheet';
import { useTicketDraft } from '../../components/tickets/useTickets';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Choices } from '../../components/ui/Choices';
import { Field } from '../../components/ui/Field';
import { Notice } from '../../components/ui/Notice';
import { Row } from '../../components/ui/Row';
import { useOverlay } from '../../contexts/OverlayContext';
import { useServices } from '../../contexts/ServicesContext';
import { LIMITS } from '../../domain/limits';
import { useAction } from '../../hooks/useAction';
import { useTask } from '../../hooks/useAppStore';
import { hasInput } from '../../services/work/ticketDraft';
import type { TicketDraft } from '../../stores/ticketDraftStore';
import { TICKET_CATEGORY_LABELS } from '../../utils/labels';
import type { ScreenProps } from '../routes';

export function NewTicketScreen({ route }: ScreenProps<'NewTicket'>) {
  const { tickets, device, stores } = useServices();
  const overlay = useOverlay();
  const action = useAction();
  const blankForm = (): TicketDraft => ({
    id: device.newId(),
    category: 'incident',
    notes: '',
    taskId: route.params?.taskId ?? null,
    photoIds: [],
  });
  const [unfinished] = useState(useTicketDraft());
  const [form, setForm] = useState(unfinished ?? blankForm);
  const edit = (changes: Partial<TicketDraft>) => setForm((before) => ({ ...before, ...changes }));
  useEffect(() => void tickets.keepDraft(form), [tickets, form]);
  const leave = useDiscardGuard(hasInput(form), () => tickets.keepDraft(null));
  const task = useTask(form.taskId);

  async function send() {
    // An old draft's task may have left the phone.
    await tickets.raise({ ...form, taskId: task?.id ?? null });
    stores.toast.setState({ toast: { tone: 'success', text: 'Ticket saved.' } });
    leave();
  }

  const linkButton = task ? (
    <Button kind="link" label="Unlink" onPress={() => edit({ taskId: null })} />
  ) : (
    <Button
      kind="link"
      label="Link"
      aria-label="Link a task"
      onPress={() => overlay.open(<TaskPickerSheet onPick={(taskId) => edit({ taskId })} />)}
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
      {form.id === unfinished?.id && (
        <Notice
          tone="info"
          title="You had begun this ticket"
          action={<Button kind="link" label="Discard it" onPress={() => setForm(blankForm())} />}
        />
      )}
      <Choices
        label="Category"
        options={TICKET_CATEGORY_LABELS}
        value={form.category}
        onChange={(category) => edit({ category })}
      />
      <Field
        label="What happened?"
        multiline
        value={form.notes}
        onChangeText={(notes) => edit({ notes })}
        error={action.errorFor('notes')}
      />
      <PhotoField
        label="Photos"
        most={LIMITS.photosPerParent.ticket}
        photoIds={form.photoIds}
        onChange={(photoIds) => edit({ photoIds })}
        error={action.errorFor('photos')}
      />
      <Card>
        <LivePositionRow />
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
