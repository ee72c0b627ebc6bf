import { useServices } from '../../contexts/ServicesContext';
import type { TrackingReport } from '../../domain/changes';
import { useAction } from '../../hooks/useAction';

type Problem = NonNullable<TrackingReport['problem']> | 'cannot_save';

export const TRACKING_PROBLEM_WORDS: Record<Problem, { title: string; advice: string }> = {
  permission_refused: {
    title: 'Location is not allowed',
    advice: 'Allow location for Binnacle in Settings. “While using the app” is enough.',
  },
  approximate_only: {
    title: 'Location is only approximate',
    advice: 'Switch on precise location for Binnacle in Settings.',
  },
  location_off: {
    title: 'Location is switched off',
    advice: 'Switch on the phone’s location in Settings.',
  },
  no_play_services: {
    title: 'Google Play services are missing',
    advice: 'An Android phone cannot track without them. Ask the office for another phone.',
  },
  no_readings: {
    title: 'No GPS signal',
    advice:
      'Keep the phone where it can see the sky. If that does not help, restart tracking, or the phone.',
  },
  cannot_save: {
    title: 'Positions are not being saved',
    advice: 'The phone’s storage is full. Free some space, and keep Binnacle running meanwhile.',
  },
};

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
