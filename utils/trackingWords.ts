import type { PhoneProblem } from '../domain/changes/telemetry';

type Problem = PhoneProblem | 'cannot_save';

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
  no_readings: {
    title: 'No GPS signal',
    advice:
      'Keep the phone where it can see the sky. If that does not help, restart tracking, or the phone.',
  },
  not_started: {
    title: 'Tracking has not started',
    advice:
      'Open Binnacle and keep it in front for a moment. If that does not help, restart the phone.',
  },
  app_closed: {
    title: 'Tracking has stopped',
    advice: 'The office cannot see your vehicle. Tap to resume.',
  },
  paused: {
    title: 'Tracking is paused',
    advice: 'It resumes when you say that you are still working.',
  },
  cannot_save: {
    title: 'Positions are not being saved',
    advice: 'The phone’s storage is full. Free some space, and keep Binnacle running meanwhile.',
  },
};
