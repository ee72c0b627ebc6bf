import { StyleSheet, View } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import type { TicketMessage } from '../../domain/records';
import { useFormat } from '../../hooks/useFormat';
import { dotted } from '../../utils/format';
import { Text } from '../ui/Text';
import { colours, corners, space, tones } from '../ui/theme/tokens';
import { useUnsentChip } from './useTickets';

export function Bubble({ id, author, body, sentAt }: Omit<TicketMessage, 'ticketId'>) {
  const { now } = useServices();
  const format = useFormat();
  const unsent = useUnsentChip(id);
  const isOwn = author === 'operator';
  return (
    <View style={[styles.bubble, isOwn ? styles.own : styles.office]}>
      <Text selectable>{body}</Text>
      <Text variant="caption" colour={tones.neutral.ink}>
        {dotted(isOwn ? 'You' : 'Office', format.when(sentAt, now()), unsent?.label.toLowerCase())}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '88%',
    gap: 2,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: corners.button,
  },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: space.xs, backgroundColor: colours.deep },
  office: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: space.xs,
    backgroundColor: colours.raised,
  },
});
