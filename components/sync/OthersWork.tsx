import { Fragment } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { useAppStore, useOperator } from '../../hooks/useAppStore';
import { counted } from '../../utils/format';
import { Notice } from '../ui/Notice';
import { LeaveWithOffice } from './LeaveWithOffice';

/** Says whose work is waiting on this phone after they signed out, and nothing of what it is. */
export function OthersWork() {
  const [{ sync }, signedIn] = [useServices(), useOperator()];
  const waiting = useAppStore('account', ({ waitingWork }) => waitingWork);
  return waiting.map(({ operatorId, driver, records, needsSignIn }) => {
    const what = records > 0 ? counted(records, 'item') : 'Positions';
    return (
      <Fragment key={operatorId}>
        <Notice
          tone={needsSignIn ? 'warning' : 'info'}
          icon="cloud-upload"
          title={`${driver?.name ?? 'Another driver'} has work waiting on this phone`}
          detail={
            needsSignIn
              ? `${what} cannot be sent until they sign in here. Tell them, or the office.`
              : `${what} will be sent as soon as possible.`
          }
        />
        {signedIn && needsSignIn && (
          <LeaveWithOffice
            advice="Only if they can no longer sign in: the office then has to enter it by hand."
            label="Leave their work with the office"
            leave={() => sync.leaveWorkOf(operatorId)}
          />
        )}
      </Fragment>
    );
  });
}
