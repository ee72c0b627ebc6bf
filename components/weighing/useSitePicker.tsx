import { useState } from 'react';
import { View } from 'react-native';

import { where } from '../../domain/collections';
import { nearestFirst } from '../../domain/nearest';
import { useAppStore } from '../../hooks/useAppStore';
import { useFormat } from '../../hooks/useFormat';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

/** The list of weighbridges, and the one chosen: the nearest, until the driver picks another. */
export function useSitePicker() {
  const format = useFormat();
  const bridges = nearestFirst(
    useAppStore('records', ({ weighbridges }) => where(weighbridges, ({ active }) => active)),
    useAppStore('tracking', ({ latest }) => latest),
  );
  const [chosenId, setChosenId] = useState<string>();
  const weighbridgeId =
    (bridges.find(({ place }) => place.id === chosenId) ?? bridges[0])?.place.id ?? null;

  const picker = (
    <Card>
      <Text variant="strong">Site</Text>
      {bridges.length === 0 && (
        <Text variant="small" muted>
          The office has not added a weighbridge. Enter the weight from the printed ticket.
        </Text>
      )}
      <View role="radiogroup" aria-label="Site">
        {bridges.map(({ place: { id, siteName }, metres }) => (
          <Row
            key={id}
            role="radio"
            aria-checked={id === weighbridgeId}
            icon={id === weighbridgeId ? 'radio-button-on' : 'radio-button-off'}
            title={siteName}
            detail={metres === null ? null : format.away(metres)}
            onPress={() => setChosenId(id)}
          />
        ))}
      </View>
    </Card>
  );
  return { weighbridgeId, picker };
}
