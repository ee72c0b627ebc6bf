import { useStore } from 'zustand';

import { MINUTE } from '../../../domain/time';
import { usePhone } from '../../browser/phoneContext';
import { DEMO_ROUTES } from '../../routes/demoRoutes';
import { Action, optionsOf, Select } from '../parts/controls';
import { Icon } from '../parts/Icon';
import { Panel } from '../parts/Panel';
import { useDeskTime } from '../parts/useDeskTime';

const ROUTE_NAMES = optionsOf(DEMO_ROUTES, ({ name }) => name);

export function DriveStep() {
  const { journey, clock } = usePhone();
  const { routeId } = useStore(journey.store);
  const driving = journey.isDrivingAt(useDeskTime());

  return (
    <Panel mark={3} title="Drive" hint="Follow it on the phone’s Map tab.">
      <Select
        label="Route"
        options={ROUTE_NAMES}
        value={routeId}
        onChange={({ target }) => journey.moveToStartOf(target.value)}
      />
      <Action className="primary" run={driving ? journey.pullOver : () => journey.drive(routeId)}>
        <Icon name={driving ? 'pause' : 'play'} />
        {driving ? 'Pull over' : 'Drive off'}
      </Action>
      <Action disabled={!driving} run={() => clock.advance(3 * MINUTE)}>
        <Icon name="play-forward" />
        Jump 3 minutes
      </Action>
    </Panel>
  );
}
