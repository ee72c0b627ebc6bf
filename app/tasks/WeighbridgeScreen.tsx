import { useState } from 'react';
import { View } from 'react-native';

import { Screen } from '../../components/shell/Screen';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { Row } from '../../components/ui/Row';
import { Segments } from '../../components/ui/Segments';
import { Stats } from '../../components/ui/Stats';
import { Text } from '../../components/ui/Text';
import { useWeighs } from '../../components/weighing/useWeighs';
import { WeighOutcome } from '../../components/weighing/WeighOutcome';
import { useServices } from '../../contexts/ServicesContext';
import { where } from '../../domain/collections';
import { nearestFirst } from '../../domain/nearest';
import type { WeighKind } from '../../domain/records';
import { SECOND } from '../../domain/time';
import { latestWeigh, netWeight, weighAsOf } from '../../domain/weighing';
import { useAction } from '../../hooks/useAction';
import { useAppStore, useTask } from '../../hooks/useAppStore';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { WEIGH_KIND_LABELS } from '../../utils/labels';
import type { ScreenProps } from '../routes';

export function WeighbridgeScreen({ route, navigation }: ScreenProps<'Weighbridge'>) {
  const { taskId } = route.params;
  const { weighing } = useServices();
  const action = useAction();
  const format = useFormat();
  const now = useNow(SECOND);
  const weighs = useWeighs(taskId).map((weigh) => weighAsOf(weigh, now));
  const { grossKg, tareKg, netKg, needsReweigh } = netWeight(weighs);
  const here = useAppStore('tracking', ({ latest }) => latest);
  const bridges = nearestFirst(
    useAppStore('records', ({ weighbridges }) => where(weighbridges, ({ active }) => active)),
    here,
  );

  const [kind, setKind] = useState<WeighKind>(
    grossKg !== null && tareKg === null ? 'tare' : 'gross',
  );
  const [chosenId, setChosenId] = useState<string>();
  const weighbridgeId =
    (bridges.find(({ place }) => place.id === chosenId) ?? bridges[0])?.place.id ?? null;
  const latest = latestWeigh(weighs, kind);
  const byHandIsBest = !weighbridgeId || latest?.status === 'timed_out';
  const figure = (kg: number | null) => (kg === null ? '–' : format.number(kg));

  return (
    <Screen
      back
      title="Weighbridge"
      subtitle={useTask(taskId)?.customerName}
      footer={
        <>
          {weighbridgeId && latest?.status !== 'requested' && (
            <Button
              kind={byHandIsBest || (latest && !needsReweigh) ? 'plain' : 'main'}
              label={latest ? `Request ${kind} again` : `Request ${kind} weigh`}
              onPress={() => action.run(() => weighing.request(taskId, kind, weighbridgeId))}
            />
          )}
          <Button
            kind={byHandIsBest ? 'main' : 'plain'}
            label="Enter weight by hand"
            onPress={() => navigation.navigate('ManualWeight', { taskId, kind, weighbridgeId })}
          />
        </>
      }
    >
      <Segments label="Weigh" options={WEIGH_KIND_LABELS} value={kind} onChange={setKind} />
      {needsReweigh && (
        <Notice
          tone="danger"
          title="The tare is above the gross"
          detail="One of them is wrong. Weigh again."
        />
      )}
      {latest && <WeighOutcome weigh={latest} now={now} />}
      {(grossKg ?? tareKg) !== null && (
        <Card>
          <Stats
            variant="heading"
            figures={{
              'gross kg': figure(grossKg),
              'tare kg': figure(tareKg),
              'net kg': figure(netKg),
            }}
          />
        </Card>
      )}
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
    </Screen>
  );
}
