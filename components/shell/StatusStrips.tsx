import { useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOverlay } from '../../contexts/OverlayContext';
import { useServices } from '../../contexts/ServicesContext';
import { openBreak } from '../../domain/shifts';
import { useAction } from '../../hooks/useAction';
import { useAppStore } from '../../hooks/useAppStore';
import { PasswordSheet } from '../account/PasswordSheet';
import { RadioSheet } from '../proximity/RadioSheet';
import { TRACKING_PROBLEM_WORDS } from '../tracking/problems';
import { TrackingSheet } from '../tracking/TrackingSheet';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { column, space, type Tone } from '../ui/theme/tokens';

/** Lasting warnings, under the header of every screen. */
export function StatusStrips() {
  const services = useServices();
  const overlay = useOverlay();
  const action = useAction();
  const needsPassword = useAppStore('sync', ({ trouble }) => trouble === 'needs_password');
  const tracking = useAppStore('tracking', ({ problem, cannotSave }) =>
    cannotSave ? 'cannot_save' : problem,
  );
  const noRadio = useAppStore('proximity', ({ unavailable }) => unavailable);
  const onShiftScreen = useRoute().name.startsWith('Shift');
  // A break that is forgotten costs the driver pay.
  const onBreak = useAppStore(
    'records',
    ({ workday: { shift } }) => !onShiftScreen && shift && openBreak(shift),
  );
  if (!needsPassword && !tracking && !noRadio && !onBreak) return null;

  const strip = (tone: Tone, title: string, sheet: ReactElement) => (
    <Notice
      tone={tone}
      title={title}
      action={
        <Button
          kind="link"
          label="Fix"
          aria-label={`Fix: ${title}`}
          onPress={() => overlay.open(sheet)}
        />
      }
    />
  );
  return (
    <View style={styles.strips}>
      {needsPassword && strip('warning', 'Enter your password to sync', <PasswordSheet />)}
      {tracking && strip('danger', TRACKING_PROBLEM_WORDS[tracking].title, <TrackingSheet />)}
      {noRadio &&
        strip('warning', 'Proximity alerts unavailable', <RadioSheet problem={noRadio} />)}
      {onBreak && (
        <Notice
          tone="info"
          icon="cafe"
          title="Your break is running"
          action={
            <Button
              kind="link"
              label="Back to work"
              onPress={() => action.run(services.shift.endBreak)}
            />
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strips: {
    ...column,
    zIndex: 1,
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingTop: space.sm,
  },
});
