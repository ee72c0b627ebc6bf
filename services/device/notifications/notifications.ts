export interface LocalNotification {
  /** One notification replaces another with the same id. */
  id: string;
  title: string;
  body: string;
  /** It waits in the list, with no sound, buzz or lit screen. */
  silent?: boolean;
  /** It comes again at the same interval, which must be a minute or more. */
  repeats?: boolean;
}

/**
 * The system keeps these, so they come even if the app has died. None is shown while the app is in
 * front, and a tap opens the app. Like alerts, they never throw.
 */
export interface Notifications {
  areAllowed(): Promise<boolean>;
  /** Shows the system's prompt if it still can be shown. */
  requestAccess(): Promise<void>;
  openSettings(): Promise<void>;
  /** With no delay, it comes at once. */
  schedule(notification: LocalNotification, delayMs?: number): Promise<void>;
  /** Also takes it off the list, if it has come. */
  cancel(id: string): Promise<void>;
}
