import { useOverlay } from '../../contexts/OverlayContext';
import { useAppStore } from '../../hooks/useAppStore';
import type { SyncState } from '../../stores/syncStore';
import { Button } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { colours } from '../ui/theme/tokens';
import { SyncSheet } from './SyncSheet';

function badgeOf({ unsynced, trouble, telemetryRefusal }: SyncState): {
  label: string;
  icon: IconName;
  failed?: true;
} {
  const failed = unsynced.filter(({ refusal }) => refusal).length + (telemetryRefusal ? 1 : 0);
  if (failed > 0) return { label: `${failed} failed`, icon: 'alert-circle', failed: true };
  if (unsynced.length > 0)
    return {
      label: `${unsynced.length} pending`,
      icon: trouble ? 'cloud-offline' : 'cloud-upload',
    };
  if (trouble)
    return { label: trouble === 'offline' ? 'Offline' : 'Paused', icon: 'cloud-offline' };
  return { label: 'Synced', icon: 'cloud-done' };
}

export function SyncBadge() {
  const overlay = useOverlay();
  const { label, icon, failed } = useAppStore('sync', badgeOf);
  return (
    <Button
      kind="glass"
      icon={icon}
      label={label}
      aria-label={`Sync: ${label}`}
      onPress={() => overlay.open(<SyncSheet />)}
      style={failed && { backgroundColor: colours.alarm }}
    />
  );
}
