import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { PhotoStrip, usePhotoIds } from '../../components/photos/PhotoStrip';
import { contentStyle, Screen } from '../../components/shell/Screen';
import { useDiscardGuard } from '../../components/shell/useDiscardGuard';
import { Bubble } from '../../components/tickets/Bubble';
import { PositionRow } from '../../components/tickets/PositionRow';
import { categoryLook } from '../../components/tickets/ticketLook';
import { useThread, useTicketChip } from '../../components/tickets/useTickets';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Chip } from '../../components/ui/Chip';
import { EmptyState } from '../../components/ui/EmptyState';
import { Field } from '../../components/ui/Field';
import { Notice } from '../../components/ui/Notice';
import { Row } from '../../components/ui/Row';
import { space } from '../../components/ui/theme/tokens';
import { useServices } from '../../contexts/ServicesContext';
import type { Ticket } from '../../domain/records';
import { isUnread } from '../../domain/tickets';
import { useAction } from '../../hooks/useAction';
import { useAppStore, useTask } from '../../hooks/useAppStore';
import { useIsInFront } from '../../hooks/useIsInFront';
import { useUnsent } from '../../hooks/useUnsent';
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

function Thread({ ticket }: { ticket: Ticket }) {
  const { tickets, errors } = useServices();
  const scroller = useRef<ScrollView>(null);
  const showLatest = () => scroller.current?.scrollToEnd({ animated: false });
  const messages = useThread(ticket.id);
  const refusal = useUnsent(ticket.id)?.refusal;

  // A reply that arrives while the phone is in a pocket has not been read.
  const inFront = useIsInFront();
  const unreadUpTo = messages.findLast((message) => isUnread(message, ticket))?.sentAt;
  useEffect(() => {
    if (unreadUpTo && inFront)
      tickets.markRead(ticket.id, unreadUpTo).catch(errors.noting('ticket.read'));
  }, [tickets, errors, ticket.id, unreadUpTo, inFront]);

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      contentContainerStyle={contentStyle}
      onContentSizeChange={showLatest}
      onLayout={showLatest}
    >
      <Card>
        <Row
          strong
          {...categoryLook(ticket.category)}
          trailing={<Chip {...useTicketChip(ticket)} />}
        />
        <PositionRow {...ticket} />
        <PhotoStrip photoIds={usePhotoIds(ticket.id)} />
      </Card>
      <Bubble id={ticket.id} author="operator" body={ticket.notes} sentAt={ticket.createdAt} />
      {messages.map((message) => (
        <Bubble key={message.id} {...message} />
      ))}
      {refusal && <Notice tone="danger" title="The server refused this" detail={refusal} />}
    </ScrollView>
  );
}

export function TicketScreen({ route }: ScreenProps<'Ticket'>) {
  const ticket = useAppStore('records', ({ tickets }) => tickets.get(route.params.ticketId));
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
      footer={<ReplyBox ticketId={ticket.id} />}
    >
      <Thread ticket={ticket} />
    </Screen>
  );
}
