import type { Clock } from '../../services/device/clock/clock';
import type { Notifications } from '../../services/device/notifications/notifications';
import { createNotificationCentre } from '../notificationCentre';
import type { Hardware } from './hardware';
import type { System } from './system';

export function createNotifications(hardware: Hardware, system: System, clock: Clock) {
  const areAllowed = () => !hardware.getState().notificationsRefused;
  const isAppInFront = () => system.app.getState().running && !hardware.getState().locked;
  const centre = createNotificationCentre(clock, isAppInFront);

  const notifications: Notifications = {
    areAllowed: async () => areAllowed(),
    requestAccess: async () => {},
    openSettings: () => system.openSettings('Allow notifications', { notificationsRefused: false }),
    schedule: async (...wanted) => (areAllowed() ? centre.schedule(...wanted) : undefined),
    cancel: centre.cancel,
  };
  return { notifications, tray: centre.tray };
}
