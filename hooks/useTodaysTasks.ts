import { useMemo } from 'react';

import { tasksOfTheDay } from '../domain/tasks';
import { DAY, toEpochMs, toInstant } from '../domain/time';
import { useAppStore, useWorkday } from './useAppStore';
import { useFromTime } from './useNow';

/** Today in the company's time zone. Offline, the last day heard from the server rolls forward. */
export function useCompanyDay() {
  const day = useAppStore('records', (records) => records.day);
  const daysSince = useFromTime((now) =>
    day ? Math.max(0, Math.floor((now - toEpochMs(day.end)) / DAY) + 1) : 0,
  );
  return useMemo(() => {
    if (!day || daysSince === 0) return day;
    const end = toEpochMs(day.end) + daysSince * DAY;
    return { start: toInstant(end - DAY), end: toInstant(end) };
  }, [day, daysSince]);
}

export function useTodaysTasks() {
  const tasks = useAppStore('records', (records) => records.tasks);
  const { shift, lastSession } = useWorkday();
  const day = useCompanyDay();
  return useMemo(() => {
    if (!shift || !lastSession || !day) return { open: [], done: [] };
    const { operatorId, vehicleId } = lastSession;
    return tasksOfTheDay(tasks.values(), { ...day, operatorId, vehicleId, clockIn: shift.clockIn });
  }, [tasks, shift, lastSession, day]);
}
