import { useStore } from 'zustand';

import { usePhone, useSwitch } from '../../browser/phoneContext';

/** What the phone shows while it is locked or the app is dead: its notifications. */
export function LockScreen() {
  const { system, notificationTray } = usePhone();
  const { running } = useStore(system.app);
  const { shown } = useStore(notificationTray);
  const [locked, setLocked] = useSwitch('locked');
  if (running && !locked) return null;

  function openApp() {
    setLocked(false);
    system.app.setState({ running: true });
    void system.bringToFront();
  }

  return (
    <div className="system-prompt lock-screen">
      <div role="dialog" aria-label="Lock screen">
        <h2>{running ? 'The phone is locked' : 'Binnacle is not running'}</h2>
        {shown.length === 0 && <p>No notifications yet. Move the desk’s clock on.</p>}
        {shown.map(({ id, title, body }) => (
          <button key={id} className="notification" onClick={openApp}>
            <b>{title}</b> {body}
          </button>
        ))}
        <button onClick={openApp}>Open Binnacle</button>
      </div>
    </div>
  );
}
