import { View } from 'react-native';

import type { Shift } from '../../domain/records';
import { breakMinutes, openBreak, workedMinutes } from '../../domain/shifts';
import { toInstant } from '../../domain/time';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { hoursAndMinutes } from '../../utils/format';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Stats } from '../ui/Stats';
import { Text } from '../ui/Text';
import { centred, space } from '../ui/theme/tokens';

/** Times on `dayInView`, which is today unless given, go without their day. */
export function ShiftFigures({ shift, dayInView }: { shift: Shift; dayInView?: number }) {
  const format = useFormat();
  const now = useNow();
  const resting = openBreak(shift);

  return (
    <Card>
      <View style={{ ...centred, gap: space.xs }}>
        {resting ? (
          <Chip tone="warning" label={`On break since ${format.when(resting.start, now)}`} />
        ) : (
          <Chip tone="success" label={shift.clockOut ? 'Worked' : 'Working'} />
        )}
        <Text variant="display" centre>
          {hoursAndMinutes(workedMinutes(shift, toInstant(now)))}
        </Text>
      </View>
      <Stats
        figures={{
          'clocked in': format.when(shift.clockIn, dayInView ?? now),
          breaks: hoursAndMinutes(breakMinutes(shift, toInstant(now))),
          ...(shift.clockOut && { 'clocked out': format.when(shift.clockOut, dayInView ?? now) }),
        }}
      />
    </Card>
  );
}
