import { useOverlay } from '../../contexts/OverlayContext';
import { useAppStore } from '../../hooks/useAppStore';
import type { SyncState } from '../../stores/syncStore';
import { Button } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { colours } from '../ui/theme/tokens';
import { SyncSheet } from './SyncSheet';
import { TROUBLE_WORDS } from './syncWords';

function badgeOf(state: SyncState): { words: string; icon: IconName; failed?: true } {
  const { unsynced, telemetryRefusal, trouble } = state;
  const pending = unsynced.filter(({ refusal }) => !refusal).length;
  // Failed positions count as one item, however many they are.
  const failed = unsynced.length - pending + (telemetryRefusal ? 1 : 0);
  const counts = [pending > 0 && `${pending} pending`, failed > 0 && `${failed} failed`];
  const words = counts.filter(Boolean).join(', ');
  if (failed > 0) return { words, icon: 'alert-circle', failed: true };
  if (trouble) return { words: words || TROUBLE_WORDS[trouble].badge, icon: 'cloud-offline' };
  return words ? { words, icon: 'cloud-upload' } : { words: 'Synced', icon: 'cloud-done' };
}

export function SyncBadge() {
  const overlay = useOverlay();
  const { words, icon, failed } = useAppStore('sync', badgeOf);
  return (
    <Button
      kind="glass"
      icon={icon}
      // A header has room for two lines, but not for both counts on one.
      label={words.replace(', ', '\n')}
      aria-label={`Sync: ${words}`}
      onPress={() => overlay.open(<SyncSheet />)}
      style={failed && { backgroundColor: colours.alarm }}
    />
  );
}
