import { useAppStore } from '../../hooks/useAppStore';
import { useFormat } from '../../hooks/useFormat';
import { TRACKING_PROBLEM_WORDS } from '../../utils/trackingWords';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { BatteryCheck, NotificationsCheck } from './CheckRow';
import { useFixLocation } from './problems';
import { useOfficeView } from './useOfficeView';

const FIXED_IN_SETTINGS = ['permission_refused', 'approximate_only', 'location_off'];

export function TrackingSheet() {
  const { problem, cannotSave, batteryRestricted } = useAppStore(
    'tracking',
    (tracking) => tracking,
  );
  const waiting = useAppStore('sync', (sync) => sync.telemetryWaiting);
  const { chip, lastSeen } = useOfficeView();
  const fixLocation = useFixLocation();
  const format = useFormat();
  const words = cannotSave
    ? TRACKING_PROBLEM_WORDS.cannot_save
    : problem && TRACKING_PROBLEM_WORDS[problem];

  return (
    <Sheet
      title="Tracking"
      actions={
        problem && (
          <Button
            label={FIXED_IN_SETTINGS.includes(problem) ? 'Open settings' : 'Restart tracking'}
            onPress={fixLocation}
          />
        )
      }
    >
      {words && (
        <Notice
          tone="danger"
          title={words.title}
          detail={`${words.advice} Your hours keep running.`}
        />
      )}
      <Card style={{ gap: 0 }}>
        <Row icon="business" title={lastSeen} trailing={<Chip {...chip} />} />
        <Row
          icon="cloud-upload"
          title={
            waiting > 0
              ? `${format.number(waiting)} saved on this phone, waiting to be sent`
              : 'Nothing is waiting to be sent'
          }
        />
        <BatteryCheck restricted={batteryRestricted} />
        <NotificationsCheck />
      </Card>
      <Text variant="small" muted>
        Your position is recorded every 15 seconds on the move and every 2 minutes when parked, with
        or without signal. It stops when you leave the vehicle or end your shift.
      </Text>
    </Sheet>
  );
}
