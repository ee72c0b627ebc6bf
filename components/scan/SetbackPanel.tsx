import { useServices } from '../../contexts/ServicesContext';
import { useAppStore } from '../../hooks/useAppStore';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { useReadiness } from '../../hooks/useReadiness';
import type { Claim, LocationProblem, ScanSetback } from '../../stores/scanStore';
import { ago } from '../../utils/format';
import { TRACKING_PROBLEM_WORDS, useFixLocation } from '../tracking/problems';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

function ListAge() {
  const now = useNow();
  const lastPullAt = useAppStore('sync', (sync) => sync.lastPullAt);
  const detail = lastPullAt
    ? `This phone’s vehicle list was updated ${ago(lastPullAt, now)}.`
    : 'This phone has no vehicle list yet.';
  return (
    <Notice tone="warning" icon="cloud-offline" title="Could not ask the office" detail={detail} />
  );
}

function LocationNeeded({ problem, claim }: { problem: LocationProblem; claim: Claim }) {
  const { scanner } = useServices();
  const fixLocation = useFixLocation();
  const isFixed = useReadiness().access === 'granted';
  const { title, advice } = TRACKING_PROBLEM_WORDS[problem];
  return (
    <EmptyState
      picture="location"
      tone="warning"
      title="A shift needs your location"
      text="The office must see where the vehicle is. Nothing is recorded once you leave it."
    >
      {isFixed ? (
        <Notice tone="success" title="Location is ready" />
      ) : (
        <Notice tone="warning" title={title} detail={advice} />
      )}
      {isFixed && (
        <Button label={`Continue with ${claim.vehicle.registration}`} onPress={scanner.proceed} />
      )}
      {!isFixed && <Button label="Open settings" onPress={fixLocation} />}
      <Button kind="plain" label="Cancel" onPress={scanner.scanAgain} />
    </EmptyState>
  );
}

/** Why a scan did not start a session, and the way forward. */
export function SetbackPanel({ setback }: { setback: ScanSetback }) {
  const { scanner, now } = useServices();
  const format = useFormat();
  const hasNfc = useAppStore('scan', ({ nfc }) => nfc !== 'unsupported');
  const again = (
    <Button label={hasNfc ? 'Scan again' : 'Choose again'} onPress={scanner.scanAgain} />
  );

  switch (setback.kind) {
    case 'read_failed':
      return (
        <EmptyState
          picture="radio-outline"
          tone="warning"
          title="Could not read the tag"
          text="Hold the phone flat against it, and keep still for a second."
        >
          {again}
        </EmptyState>
      );
    case 'read_stopped':
      return (
        <EmptyState
          picture="radio-outline"
          title="Scan stopped"
          text="No tag was read. Scan again when you are in the cab."
        >
          {again}
        </EmptyState>
      );
    case 'not_saved':
      return (
        <EmptyState
          picture="alert-circle"
          tone="danger"
          title="The scan did not count"
          text={setback.message}
        >
          {again}
        </EmptyState>
      );
    case 'unregistered':
      return (
        <EmptyState
          picture="help-circle"
          tone="danger"
          title="Tag not registered"
          text="Read this number to the office, so that they can add it."
        >
          <Card>
            <Text variant="action" centre selectable>
              {setback.uid.replace(/..(?!$)/g, '$& ')}
            </Text>
          </Card>
          {!setback.askedServer && <ListAge />}
          {again}
        </EmptyState>
      );
    case 'off_road':
      return (
        <EmptyState
          picture="construct"
          tone="danger"
          title={`${setback.claim.vehicle.registration} is off the road`}
          text="Take another vehicle, or ask the office."
        >
          {again}
        </EmptyState>
      );
    case 'in_use':
      return (
        <EmptyState
          picture="people"
          tone="warning"
          title={`${setback.claim.vehicle.registration} is in use`}
          text={`${setback.holder.operatorName} has had it since ${format.when(setback.holder.since, now())}. Continuing ends their session and tells the office.`}
        >
          <Button label="Continue" onPress={scanner.proceed} />
          <Button kind="plain" label="Cancel" onPress={scanner.scanAgain} />
        </EmptyState>
      );
    case 'location':
      return <LocationNeeded {...setback} />;
  }
}
