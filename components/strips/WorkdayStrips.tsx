import { StackActions, useNavigation, useRoute } from '@react-navigation/native';

import { useOverlay } from '../../contexts/OverlayContext';
import { useServices } from '../../contexts/ServicesContext';
import { canUndo } from '../../domain/sessions';
import { openBreak } from '../../domain/shifts';
import { useAction } from '../../hooks/useAction';
import { useAppStore, useOperator, useWorkday } from '../../hooks/useAppStore';
import { useFormat } from '../../hooks/useFormat';
import { useFromTime } from '../../hooks/useNow';
import { useDroveOffAt, useShiftDoubt } from '../../hooks/useShiftQuestions';
import { interruptionOf, offRoadWarning } from '../../utils/sessionWords';
import { StillOnBreakSheet } from '../shift/StillOnBreakSheet';
import { Strip } from './Strip';

/** Names driver and vehicle for as long as the scan can be undone. */
export function ScanConfirmation() {
  const services = useServices();
  const action = useAction();
  const name = useOperator()?.name;
  const { shift, session, vehicle } = useWorkday();
  const isRecent = useFromTime((now) => session !== null && canUndo(session, now));
  if (useRoute().name !== 'Tasks' || !isRecent || !session) return null;

  const verb = shift?.clockIn === session.startAt ? 'Clocked in' : 'Scanned';
  const taken = session.flags.includes('conflict') ? ', which another driver had' : '';
  return (
    <Strip
      tone={taken ? 'warning' : 'success'}
      title={`${verb} as ${name}. Not you?`}
      detail={vehicle ? `You are driving ${vehicle.registration}${taken}.` : undefined}
      link={{ label: 'Undo', onPress: () => action.run(services.shift.undoScan) }}
    />
  );
}

export function InterruptionStrip() {
  const { now } = useServices();
  const format = useFormat();
  const interruption = useAppStore('records', interruptionOf);
  if (useShiftDoubt() || !interruption) return null;
  const { cause, at, effect } = interruption;
  return <Strip tone="warning" title={`${cause} at ${format.when(at, now())}`} detail={effect} />;
}

export function OffRoadStrip() {
  const warning = useAppStore('records', offRoadWarning);
  return (
    warning && (
      <Strip tone="danger" icon="construct" title={warning.cause} detail={warning.effect} />
    )
  );
}

/** Home asks the question itself, but may lie under other screens. */
export function StillWorkingStrip() {
  const navigation = useNavigation();
  const isHome = useRoute().name === 'Home';
  if (!useShiftDoubt() || isHome) return null;
  return (
    <Strip
      tone="warning"
      icon="time"
      title="Are you still working?"
      link={{ label: 'Answer', onPress: () => navigation.dispatch(StackActions.popToTop()) }}
    />
  );
}

/** A break that is forgotten costs the driver pay. */
export function BreakStrip() {
  const services = useServices();
  const overlay = useOverlay();
  const action = useAction();
  const { shift } = useWorkday();
  const format = useFormat();
  const droveOffAt = useDroveOffAt();
  const onShiftScreen = useRoute().name.startsWith('Shift');
  // A shift in doubt is mended whole, breaks included.
  if (useShiftDoubt() || !shift || !openBreak(shift)) return null;

  if (droveOffAt) {
    const ask = () => overlay.open(<StillOnBreakSheet droveOffAt={droveOffAt} />);
    return (
      <Strip
        tone="warning"
        icon="cafe"
        title="Still on break?"
        detail={`You moved off at ${format.time(droveOffAt)}.`}
        link={{ label: 'Answer', onPress: ask }}
      />
    );
  }
  return onShiftScreen ? null : (
    <Strip
      tone="info"
      icon="cafe"
      title="Your break is running"
      link={{ label: 'Back to work', onPress: () => action.run(services.shift.endBreak) }}
    />
  );
}
