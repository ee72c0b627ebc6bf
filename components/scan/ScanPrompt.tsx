import { useCallback, useState } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useAppStore, useWorkday } from '../../hooks/useAppStore';
import { useBackButton } from '../../hooks/useBackButton';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { SetbackPanel } from './SetbackPanel';
import { TagTarget } from './TagTarget';
import { UnknownTagPanel } from './UnknownTagPanel';
import { NO_NFC, NOT_CHECKED, NOT_REGISTERED, ReasonPicker, VehiclePicker } from './VehiclePicker';

function AwaitingTag({ consequence }: { consequence: string }) {
  const { device, scanner } = useServices();
  const action = useAction();
  if (useAppStore('scan', ({ nfc }) => nfc === 'off')) {
    return (
      <EmptyState
        picture="radio-outline"
        tone="warning"
        title="NFC is switched off"
        text="Switch it on, then hold your phone to the cab tag."
      >
        <Button
          label="Open NFC settings"
          onPress={() => action.run(() => device.nfc.openSettings())}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      picture={<TagTarget busy={false} />}
      title="Hold your phone to the cab tag"
      text={consequence}
    >
      {device.nfc.readsInSheet && <Button label="Start scan" onPress={scanner.scanAgain} />}
    </EmptyState>
  );
}

/** The middle of Vehicle Scan: the tag, or the list for when the tag is no use. */
export function ScanPrompt() {
  const { scanner } = useServices();
  const { isOpen, nfc, activity, setback } = useAppStore('scan', (scan) => scan);
  const [byHand, setByHand] = useState<{ reason?: string } | null>(null);
  const backToTag = useCallback(() => setByHand(null), []);
  useBackButton(byHand && isOpen ? backToTag : null);
  const clocksIn = useWorkday().shift === null;
  const consequence = `${clocksIn ? 'This clocks you in. ' : ''}The office sees your position until you leave the vehicle.`;

  function chooseByHand(reason?: string) {
    scanner.dismiss();
    setByHand({ reason });
  }
  const wayRound = <Button kind="link" label="Tag won’t read?" onPress={chooseByHand} />;

  if (activity === 'checking')
    return (
      <EmptyState picture={<TagTarget busy />} title="Checking the vehicle…" text={consequence} />
    );
  if (setback && 'uid' in setback) {
    const reason = setback.kind === 'unregistered' ? NOT_REGISTERED : NOT_CHECKED;
    return (
      <UnknownTagPanel {...setback}>
        <Button label="Choose from the list" onPress={() => chooseByHand(reason)} />
        <Button kind="plain" label="Scan again" onPress={scanner.scanAgain} />
      </UnknownTagPanel>
    );
  }
  if (setback) {
    return (
      <>
        <SetbackPanel setback={setback} byHand={byHand !== null || nfc === 'unsupported'} />
        {setback.kind.startsWith('read_') && wayRound}
      </>
    );
  }
  if (nfc === 'unsupported') return <VehiclePicker reason={NO_NFC} consequence={consequence} />;
  if (!byHand) {
    return (
      <>
        <AwaitingTag consequence={consequence} />
        {wayRound}
      </>
    );
  }
  return (
    <>
      <Button
        kind="link"
        icon="chevron-back"
        label="Back to the tag"
        style={{ alignSelf: 'flex-start', paddingHorizontal: 0 }}
        onPress={backToTag}
      />
      {byHand.reason ? (
        <VehiclePicker reason={byHand.reason} consequence={consequence} />
      ) : (
        <ReasonPicker onPick={(reason) => setByHand({ reason })} />
      )}
    </>
  );
}
