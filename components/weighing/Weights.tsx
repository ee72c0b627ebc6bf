import { WEIGH_KINDS, type WeighRequest } from '../../domain/records';
import { latestWeigh, netWeight, weightsDiffer } from '../../domain/weighing';
import { useAppStore } from '../../hooks/useAppStore';
import { useFormat } from '../../hooks/useFormat';
import { dotted } from '../../utils/format';
import { WEIGH_KIND_LABELS } from '../../utils/labels';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Stats } from '../ui/Stats';

function Weight({ weigh }: { weigh: WeighRequest }) {
  const { kilograms } = useFormat();
  const bridges = useAppStore('records', ({ weighbridges }) => weighbridges);
  const ticketAndSite = (ticketNo: string | null, bridgeId: string | null) =>
    dotted(ticketNo && `Ticket ${ticketNo}`, bridgeId && bridges.get(bridgeId)?.siteName);

  return (
    <>
      <Notice
        tone="success"
        title={`${WEIGH_KIND_LABELS[weigh.kind]} ${kilograms(weigh.weightKg!)}`}
        detail={dotted(
          weigh.status === 'manual' && 'Entered by hand',
          ticketAndSite(weigh.ticketNo, weigh.weighbridgeId),
        )}
      />
      {weightsDiffer(weigh) && (
        <Notice
          tone="warning"
          title={`The weighbridge said ${kilograms(weigh.bridgeWeightKg!)}`}
          detail={dotted(
            ticketAndSite(weigh.bridgeTicketNo, weigh.requestedWeighbridgeId),
            'Yours stands, and the office sees both.',
          )}
        />
      )}
    </>
  );
}

/** The gross, tare and net from these weighs, each of which has a weight. */
export function Weights({ weighed }: { weighed: WeighRequest[] }) {
  const format = useFormat();
  const { grossKg, tareKg, netKg, needsReweigh } = netWeight(weighed);
  const figure = (kg: number | null) => (kg === null ? '–' : format.number(kg));
  const standing = WEIGH_KINDS.flatMap((kind) => latestWeigh(weighed, kind) ?? []);

  return (
    <>
      {needsReweigh && (
        <Notice
          tone="danger"
          title="The tare is above the gross"
          detail="One of them is wrong. Weigh again."
        />
      )}
      {standing.length > 1 && (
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
      {standing.map((weigh) => (
        <Weight key={weigh.id} weigh={weigh} />
      ))}
    </>
  );
}
