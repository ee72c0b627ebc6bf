import { useServices } from '../../contexts/ServicesContext';
import type { BinScan, Task } from '../../domain/records';
import { isFinished, isMatched, scansOf } from '../../domain/tasks';
import { useAction } from '../../hooks/useAction';
import { useAppStore, useOperator } from '../../hooks/useAppStore';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

const MATCHED = { icon: 'checkmark-circle', tone: 'success', detail: 'Scanned' } as const;
const UNMATCHED = {
  icon: 'warning',
  tone: 'warning',
  detail: 'Not expected at this site',
} as const;

export const useBinScans = (task: Task | undefined) =>
  useAppStore('records', (records) => (task ? scansOf(records, task) : []));

function ScanRow({ task, scan }: { task: Task; scan: BinScan }) {
  const { proof } = useServices();
  const action = useAction();
  const isOwn = useOperator()?.id === scan.operatorId;
  const remove = (
    <Button
      kind="link"
      round
      icon="trash-outline"
      label={`Remove scan ${scan.chipCode}`}
      onPress={() => action.run(() => proof.removeScan(task.id, scan.id))}
    />
  );
  return (
    <Row
      {...(isMatched(task, scan) ? MATCHED : UNMATCHED)}
      title={scan.chipCode}
      trailing={isOwn && !isFinished(task) && remove}
    />
  );
}

/** The chips scanned for a task, then those still expected. */
export function BinList({ task }: { task: Task }) {
  const scans = useBinScans(task);
  const outstanding = task.expectedBinChips.filter(
    (chip) => !scans.some(({ chipCode }) => chipCode === chip),
  );
  if (scans.length + outstanding.length === 0) return null;

  return (
    <Card style={{ gap: 0 }}>
      <Text variant="strong">Bins</Text>
      {scans.map((scan) => (
        <ScanRow key={scan.id} task={task} scan={scan} />
      ))}
      {outstanding.map((chip) => (
        <Row key={chip} icon="ellipse-outline" tone="neutral" title={chip} detail="Not scanned" />
      ))}
    </Card>
  );
}
