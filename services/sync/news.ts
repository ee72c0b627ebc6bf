import { where } from '../../domain/collections';
import { isFinished, isOpen } from '../../domain/tasks';
import type { RecordState } from '../../stores/recordStore';
import type { Toast } from '../../stores/toastStore';
import { whySessionEnded } from '../../utils/sessionWords';
import type { Core } from '../core';

type Story = (before: RecordState, after: RecordState) => Toast | null;

const lostVehicle: Story = ({ workday: { session, vehicle } }, after) => {
  const ended = session && vehicle && !after.workday.session && after.sessions.get(session.id);
  return ended
    ? { tone: 'warning', text: `${whySessionEnded(ended, vehicle)}. Tracking has stopped.` }
    : null;
};

const lostTasks: Story = (before, after) => {
  const vehicleId = after.workday.session?.vehicleId;
  if (!vehicleId || before.tasks === after.tasks) return null;
  const lost = where(before.tasks, (task) => task.assignedVehicleId === vehicleId && isOpen(task))
    .flatMap(({ id }) => after.tasks.get(id) ?? [])
    .filter(
      (task) => !isFinished(task) && (task.cancelledAt || task.assignedVehicleId !== vehicleId),
    );
  const [task] = lost;
  if (!task) return null;
  const what = task.cancelledAt
    ? `cancelled ${task.customerName}`
    : `took ${task.customerName} off this vehicle`;
  return {
    tone: 'warning',
    text: `The office ${lost.length > 1 ? `took ${lost.length} tasks off your list` : what}.`,
  };
};

const officeReply: Story = (before, after) => {
  if (!before.day || before.messages === after.messages) return null;
  const replies = where(
    after.messages,
    ({ id, author }) => author === 'office' && !before.messages.has(id),
  );
  return replies.length > 0
    ? { tone: 'success', text: 'The office replied to your ticket.' }
    : null;
};

/** Tells the driver what a pull changed, so that news from an hour offline is heard as well. */
export function announceNews({ stores, device }: Core, before: RecordState, after: RecordState) {
  const toast =
    lostVehicle(before, after) ?? lostTasks(before, after) ?? officeReply(before, after);
  if (!toast) return;
  stores.toast.setState({ toast });
  if (toast.tone === 'warning') device.alerts.chime();
}
