import type { ComponentProps } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { useAppStore } from '../../hooks/useAppStore';
import type { ScanQuestion, ScanSetback, UnknownTagSetback } from '../../stores/scanStore';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { QuestionPanel } from './QuestionPanel';
import { UnknownTagPanel } from './UnknownTagPanel';

function wordsFor(
  setback: Exclude<ScanSetback, ScanQuestion | UnknownTagSetback>,
): ComponentProps<typeof EmptyState> {
  switch (setback.kind) {
    case 'read_failed':
      return {
        picture: 'radio-outline',
        tone: 'warning',
        title: 'Could not read the tag',
        text: 'Hold the phone flat against it, and keep still for a second.',
      };
    case 'read_stopped':
      return {
        picture: 'radio-outline',
        title: 'Scan stopped',
        text: 'No tag was read. Scan again when you are in the cab.',
      };
    case 'lapsed':
      return {
        picture: 'time',
        title: 'That scan has lapsed',
        text: 'It was over 2 minutes ago. Try again when you are in the cab.',
      };
    case 'not_saved':
      return {
        picture: 'alert-circle',
        tone: 'danger',
        title: 'The scan did not count',
        text: setback.message,
      };
    case 'off_road':
      return {
        picture: 'construct',
        tone: 'danger',
        title: `${setback.vehicle.registration} is off the road`,
        text: 'Take another vehicle, or ask the office.',
      };
  }
}

/** Why a scan did not start a session, and the way forward. */
export function SetbackPanel({ setback, byHand }: { setback: ScanSetback; byHand?: boolean }) {
  const { scanner } = useServices();
  const onScanScreen = useAppStore('scan', ({ isOpen }) => isOpen);
  const again =
    onScanScreen && !byHand ? (
      <Button label="Scan again" onPress={scanner.scanAgain} />
    ) : (
      <Button label={byHand ? 'Choose again' : 'OK'} onPress={scanner.dismiss} />
    );

  if ('claim' in setback) return <QuestionPanel {...setback} />;
  if ('uid' in setback) return <UnknownTagPanel {...setback}>{again}</UnknownTagPanel>;
  return <EmptyState {...wordsFor(setback)}>{again}</EmptyState>;
}
