import dayjs from 'dayjs';
import { useStore } from 'zustand';

import { type FleetEntry, trackingState } from '../../../domain/position/fleet';
import type { PositionFix } from '../../../domain/records';
import { toInstant } from '../../../domain/time';
import { useOffice } from '../office/officeContext';
import { Panel } from '../parts/Panel';
import { useDeskTime } from '../parts/useDeskTime';
import { inWords } from '../parts/words';

const TONES = { live: 'success', stale: 'warning', off: 'muted' };
const LOW_BATTERY_PERCENT = 20;

const concerns = ({ report, position }: FleetEntry) =>
  [
    report?.problem && inWords(report.problem),
    report?.batteryRestricted && 'Battery saver',
    (report?.batteryPercent ?? 100) <= LOW_BATTERY_PERCENT && 'Low battery',
    position?.mocked && 'Mocked position',
  ].filter(Boolean);

function Position({ fix, now }: { fix: PositionFix; now: number }) {
  const seconds = Math.max(0, dayjs(now).diff(fix.at, 'seconds'));
  return (
    <>
      {fix.lat.toFixed(4)}, {fix.lng.toFixed(4)}{' '}
      <small>
        {fix.speedKmh !== null && `${Math.round(fix.speedKmh)} km/h · `}
        {seconds < 120 ? `${seconds} s` : `${Math.floor(seconds / 60)} min`} ago
      </small>
    </>
  );
}

function FleetRow({ entry, now }: { entry: FleetEntry; now: number }) {
  const { vehicle, operator, session, position } = entry;
  const tracking = trackingState(entry, toInstant(now));
  const concern = concerns(entry).join(' · ');
  return (
    <li>
      <span className="plate">{vehicle.registration}</span>
      {operator && session ? (
        <span>
          <strong>{operator.name}</strong>{' '}
          <small>since {dayjs(session.startAt).format('HH:mm')}</small>
        </span>
      ) : (
        <span className="muted">{inWords(vehicle.status)}</span>
      )}
      <div className="position">
        {position && <Position fix={position} now={now} />}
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
