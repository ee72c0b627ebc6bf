import { View } from 'react-native';

import { PhotoStrip, usePhotoIds } from '../../components/photos/PhotoStrip';
import { Screen } from '../../components/shell/Screen';
import { SyncBadge } from '../../components/sync/SyncBadge';
import { BinList } from '../../components/tasks/BinList';
import { ProofTiles } from '../../components/tasks/ProofTiles';
import { SignatureCard } from '../../components/tasks/SignatureCard';
import { jobOf, TASK_STATUS_CHIPS, taskIcon } from '../../components/tasks/taskLook';
import { TaskSteps } from '../../components/tasks/TaskSteps';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Chip } from '../../components/ui/Chip';
import { EmptyState } from '../../components/ui/EmptyState';
import { Icon } from '../../components/ui/Icon';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { colours, inRow, space } from '../../components/ui/theme/tokens';
import { Toggle } from '../../components/ui/Toggle';
import { useServices } from '../../contexts/ServicesContext';
import type { Task } from '../../domain/records';
import { isFinished, needsSignature } from '../../domain/tasks';
import { useAction } from '../../hooks/useAction';
import { useTask, useWorkday } from '../../hooks/useAppStore';
import type { ScreenProps } from '../routes';

function Brief({ task }: { task: Task }) {
  return (
    <Card>
      <View style={{ ...inRow, gap: space.sm }}>
        <Icon name={taskIcon(task.type)} colour={colours.accent} />
        <Text variant="label" colour={colours.accent} style={{ flex: 1 }}>
          {jobOf(task)}
        </Text>
        <Chip {...TASK_STATUS_CHIPS[task.status]} />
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
      {isFinished(task) && task.noOneOnSite && <Notice tone="neutral" title="No one was on site" />}
    </Card>
  );
}

export function TaskScreen({ route, navigation }: ScreenProps<'Task'>) {
  const { taskId } = route.params;
  const { tasks } = useServices();
  const action = useAction();
  const task = useTask(taskId);
  const photoIds = usePhotoIds(taskId);
  const { vehicle } = useWorkday();
  const isWithdrawn =
    !task ||
    (!isFinished(task) && (task.cancelledAt !== null || task.assignedVehicleId !== vehicle?.id));
  const whyWithdrawn = task?.cancelledAt
    ? 'The office cancelled this task'
    : 'This task is no longer on your list';

  // A driver already on site may have done the work, and must still be able to record it.
  if (!task || (isWithdrawn && task.status !== 'on_site')) {
    return (
      <Screen
        back
        title="Task"
        subtitle={task?.customerName}
        footer={<Button label="Back to tasks" onPress={navigation.goBack} />}
      >
        <EmptyState
          picture="close-circle"
          tone="warning"
          title={whyWithdrawn}
          text="Anything you recorded for it is kept."
        />
      </Screen>
    );
  }

  return (
    <Screen
      back
      title="Task"
      action={<SyncBadge />}
      footer={!isFinished(task) && <TaskSteps task={task} onFinished={navigation.goBack} />}
    >
      {isWithdrawn && (
        <Notice
          tone="warning"
          title={whyWithdrawn}
          detail="Complete it only if the work is already done."
        />
      )}
      <Brief task={task} />
      <ProofTiles task={task} onOpen={(screen) => navigation.navigate(screen, { taskId })} />
      <PhotoStrip photoIds={photoIds} />
      <SignatureCard taskId={taskId} />
      {!isFinished(task) && needsSignature(task) && (
        <Card>
          <Toggle
            title="No one on site"
            detail="A photo stands in for the signature"
            on={task.noOneOnSite}
            onChange={(on) => action.run(() => tasks.markNoOneOnSite(taskId, on))}
          />
        </Card>
      )}
      <BinList task={task} />
      <Button
        kind="link"
        icon="chatbubble-ellipses-outline"
        label="Raise a ticket about this task"
        onPress={() => navigation.navigate('NewTicket', { taskId })}
      />
    </Screen>
  );
}
