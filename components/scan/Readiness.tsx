import { useServices } from '../../contexts/ServicesContext';
import { MINUTE, toEpochMs } from '../../domain/time';
import { useAppStore } from '../../hooks/useAppStore';
import { useNow } from '../../hooks/useNow';
import { useReadiness } from '../../hooks/useReadiness';
import type { LocationAccess } from '../../services/device/location/location';
import { ago } from '../../utils/format';
import { TRACKING_PROBLEM_WORDS } from '../../utils/trackingWords';
import { BatteryCheck, CheckRow } from '../tracking/CheckRow';
import { useFixLocation } from '../tracking/problems';
import { Card } from '../ui/Card';
import { space } from '../ui/theme/tokens';

const UP_TO_DATE_FOR = 10 * MINUTE;
const NFC_TITLES = { on: 'NFC is on', off: 'NFC is off', unsupported: 'This phone has no NFC' };

function locationTitle(access: LocationAccess) {
  if (access === 'granted') return 'Precise location allowed';
  return access === 'not_asked'
    ? 'Location is not allowed yet'
    : TRACKING_PROBLEM_WORDS[access].title;
}

function DataCheck() {
  const now = useNow();
  const lastPullAt = useAppStore('sync', (sync) => sync.lastPullAt);
  const ok = lastPullAt !== null && now - toEpochMs(lastPullAt) < UP_TO_DATE_FOR;
  const age = ok ? 'up to date' : lastPullAt ? `from ${ago(lastPullAt, now)}` : 'not loaded yet';
  return (
    <CheckRow
      ok={ok}
      title={`Vehicles and tasks ${age}`}
      fixLabel="Sync"
      onFix={useServices().sync.retryAll}
    />
  );
}

export function Readiness() {
  const { device } = useServices();
  const nfc = useAppStore('scan', (scan) => scan.nfc);
  const { access, batteryRestricted } = useReadiness();
  const fixLocation = useFixLocation();

  return (
    <Card style={{ gap: 0, paddingVertical: space.sm }}>
      {nfc && (
        <CheckRow
          ok={nfc === 'on'}
          title={NFC_TITLES[nfc]}
          onFix={nfc === 'off' ? () => device.nfc.openSettings() : undefined}
        />
      )}
      {access && (
        <CheckRow
          ok={access === 'granted'}
          title={locationTitle(access)}
          fixLabel={access === 'not_asked' ? 'Allow' : 'Fix'}
          onFix={fixLocation}
        />
      )}
      {batteryRestricted !== undefined && <BatteryCheck restricted={batteryRestricted} />}
      <DataCheck />
    </Card>
  );
}
