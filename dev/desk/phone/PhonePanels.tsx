import dayjs from 'dayjs';
import { useStore } from 'zustand';

import { HOUR, MINUTE } from '../../../domain/time';
import type { AlertKind } from '../../browser/alerts';
import { HEALTHY_PHONE } from '../../browser/hardware';
import { usePhone, useSwitch } from '../../browser/phoneContext';
import { Action, Field, Form, Select } from '../parts/controls';
import { Panel } from '../parts/Panel';
import { Setting, Toggle } from '../parts/switches';
import { useDeskTime } from '../parts/useDeskTime';
import { useEndNfcRead } from '../parts/useEndNfcRead';
import { AppPanel } from './AppPanel';

const CLOCK_STEPS = {
  '2 min': 2 * MINUTE,
  '30 min': 30 * MINUTE,
  '4 h': 4 * HOUR,
  '15 h': 15 * HOUR,
};
const CLOCK_ERRORS = { 0: 'Right', [3 * HOUR]: '3 hours fast', [-3 * HOUR]: '3 hours slow' };
const ALERT_NAMES: [AlertKind, string][] = [
  ['alarm', 'Siren and vibration'],
  ['chime', 'Chime'],
  ['success', 'Success buzz'],
  ['error', 'Error buzz'],
];

function ConditionPanel() {
  const { hardware } = usePhone();
  return (
    <Panel mark="phone-portrait" title="Signal and power">
      <Toggle name="offline" label="Offline" />
      <Toggle name="batterySaver" label="Battery saver" />
      <Toggle name="storageFull" label="Storage full" />
      <Action run={() => void hardware.setState(HEALTHY_PHONE)}>Reset every switch</Action>
    </Panel>
  );
}

function LocationPanel() {
  return (
    <Panel mark="navigate" title="Location">
      <Setting
        name="location"
        label="Access"
        options={{
          granted: 'Precise, allowed',
          not_asked: 'Not asked yet',
          permission_refused: 'Refused',
          approximate_only: 'Approximate only',
          location_off: 'Switched off',
        }}
      />
      <Toggle name="noReadings" label="No readings" />
      <Toggle name="mockedLocation" label="Mocked positions" />
      <Toggle name="noPlayServices" label="No Google Play services" />
      <Toggle name="noMapKey" label="No map key" />
    </Panel>
  );
}

function AccessoriesPanel() {
  return (
    <Panel mark="bluetooth" title="Bluetooth, camera">
      <Setting
        name="bluetooth"
        label="Bluetooth"
        options={{ on: 'On', off: 'Off', permission_refused: 'Refused', unsupported: 'Absent' }}
      />
      <Toggle name="bluetoothScanFails" label="Scans fail" />
      <Setting
        name="camera"
        label="Camera"
        options={{ ready: 'Allowed', permission_refused: 'Refused', failed: 'Broken' }}
      />
    </Panel>
  );
}

function NfcPanel() {
  const endRead = useEndNfcRead();
  return (
    <Panel mark="radio" title="NFC">
      <Setting name="nfc" label="Radio" options={{ on: 'On', off: 'Off', unsupported: 'Absent' }} />
      <Toggle name="nfcSheet" label="iPhone-style sheet" />
      <div className="pairs">
        <Action run={() => endRead({ outcome: 'failed' })}>Fail read</Action>
        <Action run={() => endRead({ outcome: 'cancelled' })}>Cancel read</Action>
      </div>
      <Form submit="Tap" run={(field) => endRead({ outcome: 'tag', uid: field('uid') })}>
        <Field name="uid" label="Any tag’s UID" placeholder="04:A2:5B:1A…" required />
      </Form>
    </Panel>
  );
}

function ClockPanel() {
  const { clock } = usePhone();
  const [errorMs, setErrorMs] = useSwitch('clockErrorMs');
  return (
    <Panel mark="time" title="Clock" hint="Time moves on for the phone and the server, for good.">
      <p className="figure">{dayjs(useDeskTime()).format('ddd D MMM, HH:mm')}</p>
      <div className="pairs">
        {Object.entries(CLOCK_STEPS).map(([label, stepMs]) => (
          <Action key={label} run={() => clock.advance(stepMs)}>
            + {label}
          </Action>
        ))}
      </div>
      <Select
        label="The phone’s own clock"
        options={CLOCK_ERRORS}
        value={errorMs}
        onChange={({ target }) => setErrorMs(Number(target.value))}
      />
    </Panel>
  );
}

function AlertsPanel() {
  const tally = useStore(usePhone().alertTally);
  return (
    <Panel mark="volume-high" title="Alerts" hint="What the driver heard and felt.">
      <ul className="rows">
        {ALERT_NAMES.map(([kind, name]) => (
          <li key={kind}>
            {name} <strong>{tally[kind]}</strong>
          </li>
        ))}
        <li>
          Screen kept on <strong>{tally.screenKeptOn ? 'Yes' : 'No'}</strong>
        </li>
      </ul>
    </Panel>
  );
}

export function PhonePanels() {
  return (
    <>
      <ConditionPanel />
      <LocationPanel />
      <AccessoriesPanel />
      <NfcPanel />
      <AppPanel />
      <ClockPanel />
      <AlertsPanel />
    </>
  );
}
