import { StyleSheet, View } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import type { TicketMessage } from '../../domain/records';
import { useAppStore } from '../../hooks/useAppStore';
import { useFormat } from '../../hooks/useFormat';
import { dotted } from '../../utils/format';
import { Text } from '../ui/Text';
import { colours, corners, space, tones } from '../ui/theme/tokens';

export function Bubble({ id, author, body, sentAt }: Omit<TicketMessage, 'ticketId'>) {
  const { now } = useServices();
  const format = useFormat();
  const unsent = useAppStore('sync', ({ unsynced }) => unsynced.find((record) => record.id === id));
  const isOwn = author === 'operator';
  return (
    <View style={[styles.bubble, isOwn ? styles.own : styles.office]}>
      <Text selectable>{body}</Text>
      <Text variant="caption" colour={tones.neutral.ink}>
        {dotted(
          isOwn ? 'You' : 'Office',
          format.when(sentAt, now()),
          unsent && (unsent.refusal ? 'not sent' : 'waiting to send'),
        )}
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
