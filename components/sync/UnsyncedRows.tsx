import { useServices } from '../../contexts/ServicesContext';
import { labelOf } from '../../domain/changes';
import { useAppStore } from '../../hooks/useAppStore';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import type { UnsyncedRecord } from '../../stores/syncStore';
import { dotted } from '../../utils/format';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { subjectOf } from './syncWords';

const MOST_LISTED = 30;

export function FailedRow({ title, reason }: { title: string; reason: string }) {
  const retry = <Button kind="link" label="Retry" onPress={useServices().sync.retryAll} />;
  return <Row icon="alert-circle" tone="danger" title={title} detail={reason} trailing={retry} />;
}

export function UnsyncedRows({ unsynced }: { unsynced: UnsyncedRecord[] }) {
  const [format, now] = [useFormat(), useNow()];
  const records = useAppStore('records', (all) => all);
  return (
    <>
      {unsynced.slice(0, MOST_LISTED).map(({ id, change, refusal }) => {
        const title = dotted(labelOf(change.type), subjectOf(change, records));
        const saved = `Saved ${format.when(change.at, now)}`;
        if (refusal) return <FailedRow key={id} title={title} reason={refusal} />;
        return <Row key={id} icon="time-outline" tone="neutral" title={title} detail={saved} />;
      })}
      {unsynced.length > MOST_LISTED && (
        <Text variant="small" muted centre>
          and {unsynced.length - MOST_LISTED} more
        </Text>
      )}
    </>
  );
}
