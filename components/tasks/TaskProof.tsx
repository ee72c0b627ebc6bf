import { useServices } from '../../contexts/ServicesContext';
import type { Task } from '../../domain/records';
import { isFinished, needsSignature, photosOf, signatureOf } from '../../domain/tasks';
import { useAction } from '../../hooks/useAction';
import { useAppStore, useOperator } from '../../hooks/useAppStore';
import { PhotoStrip } from '../photos/PhotoStrip';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Toggle } from '../ui/Toggle';
import { SignatureCard } from './SignatureCard';

export function TaskPhotos({ task }: { task: Task }) {
  const { proof } = useServices();
  const action = useAction();
  const operatorId = useOperator()?.id;
  const photos = useAppStore('records', (records) => photosOf(records, task));
  const fixed = photos.filter((photo) => isFinished(task) || photo.operatorId !== operatorId);
  return (
    <PhotoStrip
      photoIds={photos.map(({ id }) => id)}
      fixedIds={fixed.map(({ id }) => id)}
      onRemove={(photoId) => action.run(() => proof.removePhoto(task.id, photoId))}
    />
  );
}

/** Who signed, or else that no one was there to. */
export function TaskSignature({ task }: { task: Task }) {
  const { tasks } = useServices();
  const action = useAction();
  const signature = useAppStore('records', (records) => signatureOf(records, task));
  if (signature) return <SignatureCard signature={signature} />;
  if (isFinished(task))
    return task.noOneOnSite && <Notice tone="neutral" title="No one was on site" />;
  if (!needsSignature(task)) return null;
  return (
    <Card>
      <Toggle
        title="No one on site"
        detail="A photo stands in for the signature"
        on={task.noOneOnSite}
        onChange={(on) => action.run(() => tasks.markNoOneOnSite(task.id, on))}
      />
    </Card>
  );
}
