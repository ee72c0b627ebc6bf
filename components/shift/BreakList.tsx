import type { Break } from '../../domain/records';
import { minutesBetween } from '../../domain/shifts';
import { toEpochMs, toInstant } from '../../domain/time';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { hoursAndMinutes } from '../../utils/format';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

export function BreakList({ breaks }: { breaks: Break[] }) {
  const format = useFormat();
  const now = useNow();
  if (breaks.length === 0) return null;
  return (
    <Card style={{ gap: 0 }}>
      <Text variant="strong">Breaks</Text>
      {breaks.map(({ id, start, end }) => (
        <Row
          key={id}
          icon="cafe"
          title={format.span(start, end, toEpochMs(start))}
          trailing={
            <Text variant="label">
              {hoursAndMinutes(minutesBetween(start, end ?? toInstant(now)))}
            </Text>
          }
        />
      ))}
    </Card>
  );
}
