import { useRoute } from '@react-navigation/native';
import { FlatList } from 'react-native';

import { Screen, useListStyle } from '../../components/shell/Screen';
import { SyncBadge } from '../../components/sync/SyncBadge';
import { TicketCard } from '../../components/tickets/TicketCard';
import { categoryLook } from '../../components/tickets/ticketLook';
import { useTicketDraft } from '../../components/tickets/useTickets';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListCard } from '../../components/ui/ListCard';
import { sortedBy } from '../../domain/collections';
import { useAppStore } from '../../hooks/useAppStore';
import { counted } from '../../utils/format';
import { useStack } from '../routes';

/** A tab while a vehicle is held, and a screen above Vehicle Scan while none is. */
export function TicketsScreen() {
  const stack = useStack();
  const isOnFoot = useRoute().name === 'TicketsOnFoot';
  const draft = useTicketDraft();
  const tickets = useAppStore('records', (records) =>
    sortedBy(records.tickets.values(), ({ createdAt }) => createdAt).reverse(),
  );
  const write = () => stack.navigate('NewTicket');

  return (
    <Screen
      bare
      back={isOnFoot}
      action={<SyncBadge />}
      add={{ label: 'New ticket', onPress: write }}
      title="Tickets"
      subtitle={isOnFoot ? undefined : 'You and the office'}
    >
      <FlatList
        data={tickets}
        renderItem={({ item }) => (
          <TicketCard
            ticket={item}
            onPress={() => stack.navigate('Ticket', { ticketId: item.id })}
          />
        )}
        contentContainerStyle={useListStyle()}
        ListHeaderComponent={
          draft && (
            <ListCard
              {...categoryLook(draft.category)}
              text={draft.notes || counted(draft.photoIds.length, 'photo')}
              note="Tap to finish"
              chip={{ label: 'Draft', tone: 'warning' }}
              onPress={write}
            />
          )
        }
        ListEmptyComponent={
          draft ? null : (
            <EmptyState
              picture="chatbubbles"
              title="No tickets"
              text="Tap + to tell the office about an incident, damage or a site you cannot reach."
            />
          )
        }
      />
    </Screen>
  );
}
