import { useServices } from '../../contexts/ServicesContext';
import { useOperator, useWorkday } from '../../hooks/useAppStore';
import { useFormat } from '../../hooks/useFormat';
import { useReadiness } from '../../hooks/useReadiness';
import type { ScanQuestion } from '../../stores/scanStore';
import { TRACKING_PROBLEM_WORDS } from '../../utils/trackingWords';
import { useFixLocation } from '../tracking/problems';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Notice } from '../ui/Notice';

type Props<Kind> = Extract<ScanQuestion, { kind: Kind }>;

function Answers({ yes }: { yes?: string }) {
  const { scanner } = useServices();
  return (
    <>
      {yes && <Button label={yes} onPress={scanner.proceed} />}
      <Button kind="plain" label="Cancel" onPress={scanner.dismiss} />
    </>
  );
}

function LocationNeeded({ problem, claim }: Props<'location'>) {
  const fixLocation = useFixLocation();
  // Putting one problem right can uncover the next.
  const { access = problem } = useReadiness();
  const words =
    access !== 'granted' && TRACKING_PROBLEM_WORDS[access === 'not_asked' ? problem : access];
  return (
    <EmptyState
      picture="location"
      tone="warning"
      title="A shift needs your location"
      text="The office must see where the vehicle is. Nothing is recorded once you leave it."
    >
      {words ? (
        <>
          <Notice tone="warning" title={words.title} detail={words.advice} />
          <Button label="Open settings" onPress={fixLocation} />
        </>
      ) : (
        <Notice tone="success" title="Location is ready" />
      )}
      <Answers yes={words ? undefined : `Continue with ${claim.vehicle.registration}`} />
    </EmptyState>
  );
}

function InUse({ claim, holder }: Props<'in_use'>) {
  const { now } = useServices();
  const since = useFormat().when(holder.since, now());
  return (
    <EmptyState
      picture="people"
      tone="warning"
      title={`${claim.vehicle.registration} is in use`}
      text={`${holder.operatorName} has had it since ${since}. Continuing ends their session and tells the office.`}
    >
      <Answers yes="Continue" />
    </EmptyState>
  );
}

function Offer({ claim }: Props<'offer'>) {
  const { shift, session, vehicle } = useWorkday();
  const name = useOperator()?.name;
  const { registration } = claim.vehicle;
  const [yes, text] = session
    ? ['Change vehicle', `You leave ${vehicle?.registration}, and your hours keep running.`]
    : ['Continue', shift ? 'Tracking starts again.' : `This clocks you in as ${name}.`];
  return (
    <EmptyState
      picture="skip"
      title={`${session ? 'Change to' : 'Drive'} ${registration}?`}
      text={text}
    >
      <Answers yes={yes} />
    </EmptyState>
  );
}

export function QuestionPanel(question: ScanQuestion) {
  if (question.kind === 'location') return <LocationNeeded {...question} />;
  return question.kind === 'in_use' ? <InUse {...question} /> : <Offer {...question} />;
}
