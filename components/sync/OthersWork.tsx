import { useAppStore } from '../../hooks/useAppStore';
import { counted } from '../../utils/format';
import { Notice } from '../ui/Notice';

/** Says whose work is waiting on this phone after they signed out, and nothing of what it is. */
export function OthersWork() {
  const waiting = useAppStore('account', ({ waitingWork }) => waitingWork);
  return waiting.map(({ operatorId, driver, records, needsSignIn }) => {
    const what = records > 0 ? counted(records, 'item') : 'Positions';
    return (
      <Notice
        key={operatorId}
        tone={needsSignIn ? 'warning' : 'info'}
        icon="cloud-upload"
        title={`${driver?.name ?? 'Another driver'} has work waiting on this phone`}
        detail={
          needsSignIn
            ? `${what} cannot be sent until they sign in here. Tell them, or the office.`
            : `${what} will be sent as soon as possible.`
        }
      />
    );
  });
}
