import { FlatList } from 'react-native';

import { Screen, useListStyle } from '../../components/shell/Screen';
import { TICKET_ICONS, TICKET_STATUS_CHIPS } from '../../components/tickets/ticketLook';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListCard } from '../../components/ui/ListCard';
import { useServices } from '../../contexts/ServicesContext';
import { sortedBy } from '../../domain/collections';
import { useAppStore } from '../../hooks/useAppStore';
import { useFormat } from '../../hooks/useFormat';
import { TICKET_CATEGORY_LABELS } from '../../utils/labels';
import { useStack } from '../routes';

export function TicketsScreen() {
  const stack = useStack();
  const format = useFormat();
  const { now } = useServices();
  const tickets = useAppStore('records', (records) =>
    sortedBy(records.tickets.values(), ({ createdAt }) => createdAt).reverse(),
  );

  return (
    <Screen
      bare
      add={{ label: 'New ticket', onPress: () => stack.navigate('NewTicket') }}
      title="Tickets"
      subtitle="You and the office"
    >
      <FlatList
        data={tickets}
        renderItem={({ item }) => (
          <ListCard
            icon={TICKET_ICONS[item.category]}
            title={TICKET_CATEGORY_LABELS[item.category]}
            text={item.notes}
            note={format.when(item.createdAt, now())}
            chip={TICKET_STATUS_CHIPS[item.status]}
            onPress={() => stack.navigate('Ticket', { ticketId: item.id })}
          />
        )}
        contentContainerStyle={useListStyle()}
        ListEmptyComponent={
          <EmptyState
            picture="chatbubbles"
            title="No tickets"
            text="Tap + to tell the office about an incident, damage or a site you cannot reach."
          />
        }
      />
    </Screen>
  );
}
