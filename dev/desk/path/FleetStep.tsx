import { useStore } from 'zustand';

import { type FleetEntry, trackingState } from '../../../domain/position/fleet';
import type { PositionFix } from '../../../domain/records';
import { toInstant } from '../../../domain/time';
import { ago, degrees, dotted } from '../../../utils/format';
import { useOffice } from '../office/officeContext';
import { Panel } from '../parts/Panel';
import { useDeskTime } from '../parts/useDeskTime';
import { format, inWords } from '../parts/words';

const TONES = { live: 'success', stale: 'warning', off: 'muted' };
const LOW_BATTERY_PERCENT = 20;

const concernsOf = ({ report, position }: FleetEntry) =>
  dotted(
    report?.problem && inWords(report.problem),
    report?.batteryRestricted && 'Battery saver',
    (report?.batteryPercent ?? 100) <= LOW_BATTERY_PERCENT && 'Low battery',
    position?.mocked && 'Mocked position',
  );

function Position({ fix, now }: { fix: PositionFix; now: number }) {
  const speed = fix.speedKmh !== null && `${format.speed(fix.speedKmh)} ${format.speedUnit}`;
  return (
    <>
      {degrees(fix)}&ensp;<small>{dotted(speed, ago(fix.at, now))}</small>
    </>
  );
}

function FleetRow({ entry, now }: { entry: FleetEntry; now: number }) {
  const { vehicle, operator, session, position, lastKnown } = entry;
  const tracking = trackingState(entry, toInstant(now));
  const concern = concernsOf(entry);
  return (
    <li>
      <span className="plate">{vehicle.registration}</span>
      {operator && session ? (
        <span>
          <strong>{operator.name}</strong>&ensp;
          <small>since {format.when(session.startAt, now)}</small>
        </span>
      ) : (
        <span className="muted">{inWords(vehicle.status)}</span>
      )}
      <div className="position">
        {position && <Position fix={position} now={now} />}
        {!position && lastKnown && (
          <small>
            Last seen {ago(lastKnown.at, now)} at {degrees(lastKnown)}
          </small>
        )}
        {concern && <p className="warning">{concern}</p>}
      </div>
      {session && <span className={`pill ${TONES[tracking]}`}>{inWords(tracking)}</span>}
    </li>
  );
}

export function FleetStep() {
  const { fleet, problem } = useStore(useOffice().live);
  const now = useDeskTime();
  return (
    <Panel mark={4} title="The office sees" wide>
      {problem && (
        <p className="warning">
          The office API failed ({problem}). Is “npm run dev” still running?
        </p>
      )}
      <ul className="rows fleet">
        {fleet.map((entry) => (
          <FleetRow key={entry.vehicle.id} entry={entry} now={now} />
        ))}
      </ul>
    </Panel>
  );
}
