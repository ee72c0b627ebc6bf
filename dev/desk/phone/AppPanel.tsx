import { usePhone } from '../../browser/phoneContext';
import { Action } from '../parts/controls';
import { Panel } from '../parts/Panel';
import { Toggle } from '../parts/switches';

export function AppPanel() {
  const { system } = usePhone();
  return (
    <Panel mark="apps" title="The app" hint="Killed in a vehicle, it warns the driver in 6 min.">
      <Toggle name="locked" label="Screen locked" />
      <Toggle name="notificationsRefused" label="Notifications refused" />
      <Action run={() => system.app.setState({ running: false })}>Kill the app</Action>
    </Panel>
  );
}
