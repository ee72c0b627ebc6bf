import { useState } from 'react';

import { Screen } from '../../components/shell/Screen';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { Segments } from '../../components/ui/Segments';
import { ReplaceWeightSheet } from '../../components/weighing/ReplaceWeightSheet';
import { RequestNotice } from '../../components/weighing/RequestNotice';
import { useSitePicker } from '../../components/weighing/useSitePicker';
import { useWeighs } from '../../components/weighing/useWeighs';
import { Weights } from '../../components/weighing/Weights';
import { useOverlay } from '../../contexts/OverlayContext';
import { useServices } from '../../contexts/ServicesContext';
import type { WeighKind } from '../../domain/records';
import { SECOND } from '../../domain/time';
import { isUnanswered, latestWeigh, netWeight, weighAsOf } from '../../domain/weighing';
import { useAction } from '../../hooks/useAction';
import { useTask, useWorkday } from '../../hooks/useAppStore';
import { useNow } from '../../hooks/useNow';
import { WEIGH_KIND_LABELS } from '../../utils/labels';
import type { ScreenProps } from '../routes';

export function WeighbridgeScreen({ route, navigation }: ScreenProps<'Weighbridge'>) {
  const { taskId } = route.params;
  const { weighing } = useServices();
  const overlay = useOverlay();
  const action = useAction();
  const now = useNow(SECOND);
  const { weighbridgeId, picker } = useSitePicker();
  const vehicleId = useWorkday().lastSession?.vehicleId;
  const all = useWeighs(taskId).map((weigh) => weighAsOf(weigh, now));
  const weighs = all.filter((weigh) => weigh.vehicleId === vehicleId);
  const weighed = weighs.filter(({ weightKg }) => weightKg !== null);
  const { grossKg, netKg, needsReweigh } = netWeight(weighed);
  const weighedElsewhere = all.some(
    (weigh) => weigh.vehicleId !== vehicleId && weigh.weightKg !== null,
  );

  // The driver's choice lasts until the next weight arrives.
  const [choice, setChoice] = useState<{ kind: WeighKind; weights: number }>();
  const nextKind = grossKg === null ? 'gross' : 'tare';
  const kind = choice?.weights === weighed.length ? choice.kind : nextKind;
  const [latest, standing] = [latestWeigh(weighs, kind), latestWeigh(weighed, kind)];
  const wouldReplace = needsReweigh ? undefined : standing;
  const byHandIsBest = !weighbridgeId || latest?.status === 'timed_out';

  const askingFirst = (weigh: () => void) => () =>
    wouldReplace && !(latest && isUnanswered(latest))
      ? overlay.open(<ReplaceWeightSheet weigh={wouldReplace} onReplace={weigh} />)
      : weigh();

  return (
    <Screen
      back
      title="Weighbridge"
      subtitle={useTask(taskId)?.customerName}
      news={weighs.map(({ status }) => status).join()}
      footer={
        <>
          {latest?.status === 'requested' && (
            <Button
              kind="plain"
              label="Cancel request"
              onPress={() => action.run(() => weighing.cancel(latest.id))}
            />
          )}
          {latest?.status !== 'requested' && weighbridgeId && (
            <Button
              kind={byHandIsBest || wouldReplace ? 'plain' : 'main'}
              label={latest ? `Request ${kind} again` : `Request ${kind} weigh`}
              onPress={askingFirst(() =>
                action.run(() => weighing.request(taskId, kind, weighbridgeId)),
              )}
            />
          )}
          <Button
            kind={byHandIsBest ? 'main' : 'plain'}
            label="Enter weight by hand"
            onPress={askingFirst(() =>
              navigation.navigate('ManualWeight', { taskId, kind, weighbridgeId }),
            )}
          />
        </>
      }
    >
      <Segments
        label="Weigh"
        options={WEIGH_KIND_LABELS}
        value={kind}
        onChange={(chosen) => setChoice({ kind: chosen, weights: weighed.length })}
      />
      {latest && isUnanswered(latest) && <RequestNotice weigh={latest} now={now} />}
      <Weights weighed={weighed} />
      {weighedElsewhere && netKg === null && (
        <Notice
          tone="info"
          title="Also weighed on another vehicle"
          detail="A net weight needs the gross and the tare from the same one."
        />
      )}
      {picker}
    </Screen>
  );
}
