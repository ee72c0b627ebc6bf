import { useOverlay } from '../../contexts/OverlayContext';
import { useServices } from '../../contexts/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useAppStore } from '../../hooks/useAppStore';
import { Notice } from '../ui/Notice';

export function useSignOut() {
  const { shift } = useServices();
  const overlay = useOverlay();
  const action = useAction();
  return () => action.run(() => shift.signOut().then(overlay.close));
}

/** Shown wherever a driver can sign out. */
export function OfflineWarning() {
  if (!useAppStore('sync', ({ trouble }) => trouble === 'offline')) return null;
  return (
    <Notice
      tone="warning"
      icon="cloud-offline"
      title="You are offline"
      detail="If you sign out, nobody can sign in on this phone until it has a connection."
    />
  );
}
