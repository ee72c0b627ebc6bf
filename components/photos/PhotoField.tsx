import { useOverlay } from '../../contexts/OverlayContext';
import { Button } from '../ui/Button';
import { Labelled } from '../ui/Field';
import { CameraOverlay } from './CameraOverlay';
import { PhotoStrip } from './PhotoStrip';

interface Props {
  label: string;
  most: number;
  photoIds: string[];
  onChange(photoIds: string[]): void;
  error?: Error;
}

/** Photos for a form that has not been saved yet. */
export function PhotoField({ label, most, photoIds, onChange, error }: Props) {
  const overlay = useOverlay();
  const openCamera = () =>
    overlay.open(<CameraOverlay onPhoto={(photoId) => onChange([...photoIds, photoId])} />);
  return (
    <Labelled label={`${label} (${photoIds.length} of ${most})`} error={error}>
      <PhotoStrip
        photoIds={photoIds}
        onRemove={(photoId) => onChange(photoIds.filter((id) => id !== photoId))}
      />
      {photoIds.length < most && (
        <Button kind="plain" icon="camera" label="Add photo" onPress={openCamera} />
      )}
    </Labelled>
  );
}
