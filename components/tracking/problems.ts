import { useServices } from '../../contexts/ServicesContext';
import { useAction } from '../../hooks/useAction';

/** Asks with the system's prompt while it still will, and otherwise opens the right settings page. */
export function useFixLocation() {
  const { device, restartTracking } = useServices();
  const action = useAction();
  return () =>
    action.run(async () => {
      const before = await device.location.access();
      const after = await device.location.requestAccess();
      if (after !== 'granted' && after === before) await device.location.openSettings(after);
      await restartTracking();
    });
}
