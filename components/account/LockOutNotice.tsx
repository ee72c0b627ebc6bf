import { useAppStore } from '../../hooks/useAppStore';
import { Notice } from '../ui/Notice';

/** Says why a driver finds Sign-in without having signed out. */
export function LockOutNotice() {
  const lockOut = useAppStore('account', (account) => account.lockOut);
  if (!lockOut) return null;
  return lockOut.reason === 'account_deactivated' ? (
    <Notice
      tone="danger"
      title={`The office has deactivated ${lockOut.name}’s account`}
      detail="Tracking has stopped, and any shift has ended. Ask the office."
    />
  ) : (
    <Notice
      tone="danger"
      title={`The office has signed ${lockOut.name} out of this phone`}
      detail="Tracking has stopped. Sign in again to carry on, or ask the office."
    />
  );
}
