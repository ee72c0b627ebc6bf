import type { ReactElement } from 'react';

import { useOverlay } from '../../contexts/OverlayContext';
import { useAppStore } from '../../hooks/useAppStore';
import { TRACKING_PROBLEM_WORDS } from '../../utils/trackingWords';
import { PasswordSheet } from '../account/PasswordSheet';
import { RadioSheet } from '../proximity/RadioSheet';
import { Strip } from '../strips/Strip';
import {
  BreakStrip,
  InterruptionStrip,
  OffRoadStrip,
  ScanConfirmation,
  StillWorkingStrip,
} from '../strips/WorkdayStrips';
import { TROUBLE_WORDS } from '../sync/syncWords';
import { TrackingSheet } from '../tracking/TrackingSheet';
import type { Tone } from '../ui/theme/tokens';

const UPDATE = TROUBLE_WORDS.update_required;

/** Lasting warnings, under the header of every screen, with the most pressing first. */
export function StatusStrips() {
  const overlay = useOverlay();
  const trouble = useAppStore('sync', (sync) => sync.trouble);
  const tracking = useAppStore('tracking', ({ problem, cannotSave }) =>
    cannotSave ? 'cannot_save' : problem,
  );
  const noRadio = useAppStore('proximity', ({ unavailable }) => unavailable);

  const fixable = (tone: Tone, title: string, sheet: ReactElement) => (
    <Strip
      tone={tone}
      title={title}
      link={{ label: 'Fix', 'aria-label': `Fix: ${title}`, onPress: () => overlay.open(sheet) }}
    />
  );
  return (
    <>
      <OffRoadStrip />
      <InterruptionStrip />
      <ScanConfirmation />
      <StillWorkingStrip />
      {tracking && fixable('danger', TRACKING_PROBLEM_WORDS[tracking].title, <TrackingSheet />)}
      {noRadio &&
        fixable('warning', 'Proximity alerts unavailable', <RadioSheet problem={noRadio} />)}
      {trouble === 'needs_password' &&
        fixable('warning', 'Enter your password to sync', <PasswordSheet />)}
      <BreakStrip />
      {trouble === 'update_required' && (
        <Strip tone="warning" icon="download" title={UPDATE.title} detail={UPDATE.detail} />
      )}
    </>
  );
}
