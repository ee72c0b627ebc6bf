import { useEffect } from 'react';

import { Screen } from '../../components/shell/Screen';
import { SyncBadge } from '../../components/sync/SyncBadge';
import { BinList } from '../../components/tasks/BinList';
import { ProofTiles } from '../../components/tasks/ProofTiles';
import { TaskBrief } from '../../components/tasks/TaskBrief';
import { TaskPhotos, TaskSignature } from '../../components/tasks/TaskProof';
import { TaskSteps } from '../../components/tasks/TaskSteps';
import { useChipReads, useHasReader, useScanFeedback } from '../../components/tasks/useChipReads';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Notice } from '../../components/ui/Notice';
import { useServices } from '../../contexts/ServicesContext';
import type { Task } from '../../domain/records';
import { isFinished, mayBeDone, withdrawalOf } from '../../domain/tasks';
import { useAppStore, useWorkday } from '../../hooks/useAppStore';
import { useTaskInHand, useWorkingDay } from '../../hooks/useTodaysTasks';
import type { Toast } from '../../stores/toastStore';
import type { ScreenProps } from '../routes';

const WITHDRAWALS = {
  cancelled: 'The office cancelled this task',
  postponed: 'The office moved this task to a later day',
  reassigned: 'This task is no longer on your list',
};

/** Why the task is off the driver's list, and whether they may have done the work all the same. */
function useWithdrawal(task: Task | undefined) {
  const [{ session }, day] = [useWorkday(), useWorkingDay()];
  const canFinish = useAppStore('records', (all) => !!task && mayBeDone(all, task, day));
  if (task && isFinished(task)) return null;
  const why = task && session && day ? withdrawalOf(task, day) : 'reassigned';
  return why && { title: WITHDRAWALS[why], canFinish };
}

/** The other bins of a stop are read with no tap. */
function useBinsAtStop(task: Task | undefined) {
  const { proof, stores } = useServices();
  const withFeedback = useScanFeedback();
  const say = (toast: Toast) => stores.toast.setState({ toast });
  const expectsBins = !!task && !isFinished(task) && task.expectedBinChips.length > 0;
  useChipReads(useHasReader() && expectsBins, async (code) => {
    const { read, problem } = await withFeedback(proof.scanBin(task!.id, code));
    if (problem) say({ tone: 'danger', text: problem });
    if (read?.matched === false)
      say({ tone: 'warning', text: `Bin ${read.chipCode} is not expected here.` });
  });
}

export function TaskScreen({ route, navigation }: ScreenProps<'Task'>) {
  const { taskId } = route.params;
  const { taskMarks } = useServices();
  const task = useTaskInHand(taskId);
  const withdrawal = useWithdrawal(task);
  const isGone = withdrawal?.canFinish === false;
  const isChanged = useAppStore('taskMarks', ({ marks }) => marks[taskId] === 'changed');
  useEffect(() => taskMarks.open(taskId), [taskMarks, taskId]);
  useBinsAtStop(isGone ? undefined : task);

  if (!task || isGone) {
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
          title={withdrawal!.title}
          text="Anything you recorded for it is kept."
        />
      </Screen>
    );
  }

  const steps = (
    <>
      {withdrawal && (
        <Notice
          tone="warning"
          title={withdrawal.title}
          detail="Complete it only if the work is already done."
        />
      )}
      <TaskSteps task={task} onFinished={navigation.goBack} />
    </>
  );

  return (
    <Screen back title="Task" action={<SyncBadge />} footer={!isFinished(task) && steps}>
      {isChanged && !withdrawal && (
        <Notice tone="warning" title="The office has changed this task" />
      )}
      <TaskBrief task={task} />
      <ProofTiles task={task} onOpen={(screen) => navigation.navigate(screen, { taskId })} />
      <TaskPhotos task={task} />
      <TaskSignature task={task} />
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
