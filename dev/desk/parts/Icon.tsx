import Ionicons from '@expo/vector-icons/Ionicons';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Takes its colour from the text around it, and is hidden from screen readers unless labelled. */
export function Icon({ name, label }: { name: IconName; label?: string }) {
  return (
    <span className="icon" role="img" aria-label={label} aria-hidden={!label} title={label}>
      <Ionicons name={name} size={18} color="currentColor" />
    </span>
  );
}
