import { endSession, noteStartOdometer, startSession } from './sessions.service';
import { sessionEnded, sessionOdometer, sessionStarted } from './sessions.validation';

export const sessionChanges = {
  'session.start': { data: sessionStarted, apply: startSession },
  'session.odometer': { data: sessionOdometer, apply: noteStartOdometer },
  'session.end': { data: sessionEnded, apply: endSession },
};
