import { sortedBy, where } from '../../domain/collections';
import type { Task } from '../../domain/records';
import { useAppStore } from '../../hooks/useAppStore';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

export const useBinScans = (taskId: string) =>
  useAppStore('records', ({ binScans }) =>
    sortedBy(
      where(binScans, (scan) => scan.taskId === taskId),
      ({ scannedAt }) => scannedAt,
    ),
  );

/** The chips scanned for a task, then those still expected. */
export function BinList({ task }: { task: Task }) {
  const scans = useBinScans(task.id);
  const outstanding = task.expectedBinChips.filter(
    (chip) => !scans.some(({ chipCode }) => chipCode === chip),
  );
  if (scans.length + outstanding.length === 0) return null;

  return (
    <Card style={{ gap: 0 }}>
      <Text variant="strong">Bins</Text>
      {scans.map(({ id, chipCode, matched }) =>
        matched ? (
          <Row key={id} icon="checkmark-circle" tone="success" title={chipCode} detail="Scanned" />
        ) : (
          <Row
            key={id}
            icon="warning"
            tone="warning"
            title={chipCode}
            detail="Not expected at this site"
          />
        ),
      )}
      {outstanding.map((chip) => (
        <Row key={chip} icon="ellipse-outline" tone="neutral" title={chip} detail="Not scanned" />
      ))}
    </Card>
  );
}
