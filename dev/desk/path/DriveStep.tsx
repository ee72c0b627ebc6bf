import { useStore } from 'zustand';

import { SILENCE } from '../../../domain/position/reach';
import { MINUTE } from '../../../domain/time';
import { usePhone } from '../../browser/phoneContext';
import { DEMO_ROUTES } from '../../routes/demoRoutes';
import { Action, optionsOf, Select } from '../parts/controls';
import { Icon } from '../parts/Icon';
import { Panel, useRun } from '../parts/Panel';
import { useDeskTime } from '../parts/useDeskTime';

const ROUTE_NAMES = optionsOf(DEMO_ROUTES, ({ name }) => name);

/** Long enough for parked fixes, two minutes apart, to span the time for which a leap is doubted. */
const SETTLING_MS = SILENCE + 3 * MINUTE;

function DriveControls() {
  const { journey, clock, gps } = usePhone();
  const run = useRun();
  const { routeId } = useStore(journey.store);
  const driving = journey.isDrivingAt(useDeskTime());

  async function travelTo(nextRouteId: string) {
    journey.moveToStartOf(nextRouteId);
    if (!gps.stream.getState().running) return;
    await clock.advance(SETTLING_MS);
    return `${SETTLING_MS / MINUTE} minutes have passed, since the office doubts a sudden leap.`;
  }

  return (
    <>
      <Select
        label="Route"
        options={ROUTE_NAMES}
        value={routeId}
        onChange={({ target }) => run(() => travelTo(target.value))}
      />
      <Action className="primary" run={driving ? journey.pullOver : () => journey.drive(routeId)}>
        <Icon name={driving ? 'pause' : 'play'} />
        {driving ? 'Pull over' : 'Drive off'}
      </Action>
      <Action disabled={!driving} run={() => clock.advance(3 * MINUTE)}>
        <Icon name="play-forward" />
        Jump 3 minutes
      </Action>
    </>
  );
}

export const DriveStep = () => (
  <Panel mark={3} title="Drive" hint="Follow it on the phone’s Map tab.">
    <DriveControls />
  </Panel>
);
