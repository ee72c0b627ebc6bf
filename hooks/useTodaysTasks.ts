import { useMemo } from 'react';

import { asSeenOn, daysLater, daysSince, tasksOfTheDay, workingDayOf } from '../domain/tasks';
import { useAppStore, useTask, useWorkday } from './useAppStore';
import { useFromTime } from './useNow';

/** Today in the company's time zone. */
export function useCompanyDay() {
  const day = useAppStore('records', (records) => records.day);
  const days = useFromTime((now) => (day ? daysSince(day, now) : 0));
  return useMemo(() => day && daysLater(day, days), [day, days]);
}

export function useWorkingDay() {
  const [workday, day] = [useWorkday(), useCompanyDay()];
  return useMemo(() => workingDayOf(workday, day), [workday, day]);
}

export function useTodaysTasks() {
  const records = useAppStore('records', ({ tasks, photos, signatures }) => ({
    tasks,
    photos,
    signatures,
  }));
  const day = useWorkingDay();
  return useMemo(() => tasksOfTheDay(records, day), [records, day]);
}

/** A task, at the attempt that this driver has in hand. */
export function useTaskInHand(taskId: string) {
  const [task, day] = [useTask(taskId), useWorkingDay()];
  return task && asSeenOn(task, day);
}
