import { View } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { phoneNumbersIn } from '../../domain/input/phoneNumbers';
import type { Task } from '../../domain/records';
import { isFinished } from '../../domain/tasks';
import { useAction } from '../../hooks/useAction';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { colours, rowWords, space, wrappingRow } from '../ui/theme/tokens';
import { jobOf, statusChip, taskIcon } from './taskLook';

/** What the job is and where, with the ways to get there and to ring ahead. */
export function TaskBrief({ task }: { task: Task }) {
  const { links } = useServices().device;
  const action = useAction();
  return (
    <Card>
      <View style={{ ...wrappingRow, gap: space.sm }}>
        <Icon name={taskIcon(task.type)} colour={colours.accent} />
        <Text variant="label" colour={colours.accent} style={rowWords}>
          {jobOf(task)}
        </Text>
        <Chip {...statusChip(task.status)} />
      </View>
      <View>
        <Text role="heading" variant="heading">
          {task.customerName}
        </Text>
        <Text selectable>{task.address}</Text>
        {task.orderRef ? (
          <Text variant="small" muted>
            Order {task.orderRef}
          </Text>
        ) : null}
      </View>
      {task.instructions ? (
        <Notice tone="info" title="Instructions" detail={task.instructions} />
      ) : null}
      {task.failReason ? (
        <Notice tone="danger" title="Could not be done" detail={task.failReason} />
      ) : null}
      {task.status !== 'on_site' && !isFinished(task) && (
        <Button
          kind="plain"
          icon="navigate"
          label="Directions"
          onPress={() => action.run(() => links.showDirections(task))}
        />
      )}
      {phoneNumbersIn(task.instructions).map(({ written, dialled }) => (
        <Button
          key={written}
          kind="plain"
          icon="call"
          label={`Call ${written}`}
          onPress={() => action.run(() => links.dial(dialled))}
        />
      ))}
    </Card>
  );
}
