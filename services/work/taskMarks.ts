import { z } from 'zod';

import { isOpen } from '../../domain/tasks';
import type { RecordState } from '../../stores/recordStore';
import type { TaskMark } from '../../stores/taskMarkStore';
import type { Core } from '../core';
import { KEYS } from '../store/format';
import { readStored, writeJson } from '../store/json';
import { listChanges } from './taskNews';

const storedMarks = z.record(z.string(), z.enum(['new', 'changed']));

/** Marks tasks New or Changed until the driver has looked at them, across restarts. */
export function createTaskMarks({ device: { storage }, stores, errors }: Core) {
  const current = () => stores.taskMarks.getState().marks;
  const storageKey = () => {
    const { operator } = stores.account.getState();
    return operator && KEYS.of(operator.id).taskMarks;
  };

  async function load() {
    const key = storageKey();
    stores.taskMarks.setState({ marks: {} });
    if (!key) return;
    const stored = await readStored(storage, key, storedMarks).catch(
      errors.noting('taskMarks.load'),
    );
    if (key === storageKey()) stores.taskMarks.setState({ marks: { ...stored, ...current() } });
  }

  function keep(entries: [string, TaskMark][]) {
    const { tasks } = stores.records.getState();
    const marks = Object.fromEntries(
      entries.filter(([id]) => tasks.has(id) && isOpen(tasks.get(id)!)),
    );
    const key = storageKey();
    stores.taskMarks.setState({ marks });
    if (key) void writeJson(storage, key, marks).catch(errors.noting('taskMarks.save'));
  }

  function markChanges(after: RecordState, before: RecordState) {
    const added = listChanges(before, after).map(({ task, news }): [string, TaskMark] => [
      task.id,
      news === 'new' ? news : (current()[task.id] ?? 'changed'),
    ]);
    if (added.length > 0) keep([...Object.entries(current()), ...added]);
  }

  const subscriptions = [
    stores.records.subscribe(markChanges),
    stores.account.subscribe((now, before) => now.operator?.id !== before.operator?.id && load()),
  ];

  function clear(taskId: string) {
    if (current()[taskId]) keep(Object.entries(current()).filter(([id]) => id !== taskId));
  }

  return {
    /** New goes at once. Changed goes when the result is called, so that the screen can say it. */
    open(taskId: string) {
      if (current()[taskId] === 'new') clear(taskId);
      return () => clear(taskId);
    },
    close: () => subscriptions.forEach((unsubscribe) => unsubscribe()),
  };
}
