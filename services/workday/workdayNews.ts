import { whySessionEnded } from '../../utils/sessionWords';
import type { NewsCheck } from '../sync/newsCheck';

export const lostVehicle: NewsCheck = ({ workday: { session, vehicle } }, after) => {
  const ended = session && vehicle && !after.workday.session && after.sessions.get(session.id);
  return ended
    ? { tone: 'warning', text: `${whySessionEnded(ended, vehicle)}. Tracking has stopped.` }
    : null;
};
