import { useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { PhotoStrip, usePhotoIds } from '../../components/photos/PhotoStrip';
import { contentStyle, Screen } from '../../components/shell/Screen';
import { Bubble } from '../../components/tickets/Bubble';
import { PositionRow } from '../../components/tickets/PositionRow';
import { TICKET_ICONS, TICKET_STATUS_CHIPS } from '../../components/tickets/ticketLook';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Chip } from '../../components/ui/Chip';
import { EmptyState } from '../../components/ui/EmptyState';
import { Field } from '../../components/ui/Field';
import { Row } from '../../components/ui/Row';
import { space } from '../../components/ui/theme/tokens';
import { useServices } from '../../contexts/ServicesContext';
import { sortedBy, where } from '../../domain/collections';
import { useAction } from '../../hooks/useAction';
import { useAppStore, useTask } from '../../hooks/useAppStore';
import { TICKET_CATEGORY_LABELS } from '../../utils/labels';
import { useDiscardGuard } from '../../components/shell/useDiscardGuard';
import type { ScreenProps } from '../routes';

function ReplyBox({ ticketId }: { ticketId: string }) {
  const { tickets } = useServices();
  const action = useAction();
  const [body, setBody] = useState('');
  useDiscardGuard(body.trim() !== '');
  const send = () =>
    action.run(() =>
      tickets.reply(ticketId, body).then(() => setBody((typed) => typed.replace(body, ''))),
    );

  return (
    <View style={{ flexDirection: 'row', alignItems: 'flex-start', gap: space.sm }}>
      <View style={{ flex: 1 }}>
        <Field
          aria-label="Reply"
          placeholder="Reply to the office"
          multiline
          value={body}
          onChangeText={setBody}
          error={action.errorFor('body')}
        />
      </View>
      <Button round icon="send" label="Send" onPress={send} />
    </View>
  );
}

export function TicketScreen({
  route: {
    params: { ticketId },
  },
}: ScreenProps<'Ticket'>) {
  const thread = useRef<ScrollView>(null);
  const showLatest = () => thread.current?.scrollToEnd({ animated: false });
  const ticket = useAppStore('records', ({ tickets }) => tickets.get(ticketId));
  const messages = useAppStore('records', (records) =>
    sortedBy(
      where(records.messages, (message) => message.ticketId === ticketId),
      ({ sentAt }) => sentAt,
    ),
  );
  const photoIds = usePhotoIds(ticketId);
  const task = useTask(ticket?.taskId);

  if (!ticket) {
    return (
      <Screen back title="Ticket">
        <EmptyState
          picture="archive"
          title="This ticket has been archived"
          text="The office still has it."
        />
      </Screen>
    );
  }
  return (
    <Screen
      back
      bare
      title="Ticket"
      subtitle={task?.customerName}
      footer={<ReplyBox ticketId={ticketId} />}
    >
      <ScrollView
        ref={thread}
        tabIndex={0}
        contentContainerStyle={contentStyle}
        onContentSizeChange={showLatest}
        onLayout={showLatest}
      >
        <Card>
          <Row
            strong
            icon={TICKET_ICONS[ticket.category]}
            title={TICKET_CATEGORY_LABELS[ticket.category]}
            trailing={<Chip {...TICKET_STATUS_CHIPS[ticket.status]} />}
          />
          <PositionRow position={ticket} />
          <PhotoStrip photoIds={photoIds} />
        </Card>
        <Bubble id={ticketId} author="operator" body={ticket.notes} sentAt={ticket.createdAt} />
        {messages.map((message) => (
          <Bubble key={message.id} {...message} />
        ))}
      </ScrollView>
    </Screen>
  );
}
