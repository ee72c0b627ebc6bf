import { useEffect, useState } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';

interface Props {
  ok: boolean;
  title: string;
  fixLabel?: string;
  onFix?(): Promise<unknown>;
}

/** One thing that tracking depends on, with the button that puts it right. */
export function CheckRow({ ok, title, fixLabel = 'Fix', onFix }: Props) {
  const action = useAction();
  return (
    <Row
      icon={ok ? 'checkmark-circle' : 'alert-circle'}
      tone={ok ? 'success' : 'warning'}
      title={title}
      trailing={
        !ok &&
        onFix && (
          <Button
            kind="link"
            label={fixLabel}
            aria-label={`${fixLabel}: ${title}`}
            busy={action.busy}
            onPress={() => action.run(onFix)}
          />
        )
      }
    />
  );
}

export function BatteryCheck({ restricted }: { restricted: boolean }) {
  const { battery } = useServices().device;
  const title = restricted ? 'Battery saver may stop tracking' : 'No battery restrictions';
  return <CheckRow ok={!restricted} title={title} onFix={() => battery.openSettings()} />;
}

/** Shown only while they are refused. */
export function NotificationsCheck() {
  const { lifecycle, notifications } = useServices().device;
  const [allowed, setAllowed] = useState(true);
  useEffect(() => {
    const look = () => void notifications.areAllowed().then(setAllowed);
    look();
    return lifecycle.onForeground(look);
  }, [lifecycle, notifications]);
  if (allowed) return null;
  const title = 'Notifications are off, so nothing warns you if tracking stops';
  return <CheckRow ok={false} title={title} onFix={notifications.openSettings} />;
}
