import type { TaskWithSteps } from '../../backend/modules/tasks/tasks.model';
import type { Task } from '../../domain/records';
import { LEEDS, photoOf, signatureFor } from './samples';
import { today, type TestBackend } from './testBackend';

/** A driver who has held a lorry since the morning, and a skip for it to deliver in Leeds. */
export async function oneTask(backend: TestBackend, fields: Partial<Task> = {}) {
  const company = await backend.addCompany();
  const { office } = company;

  async function atWork() {
    const [driver, lorry] = [await company.signedInDriver(), await company.addVehicle()];
    return { driver, lorry, scan: await driver.scans(lorry, today('06:00')) };
  }
  const first = await atWork();
  const { id: taskId } = await company.addTask(first.lorry, { ...LEEDS, ...fields });

  return {
    ...first,
    company,
    office,
    taskId,
    atWork,
    task: () => office.get<TaskWithSteps>(`/tasks/${taskId}`),
    edit: (edits: object) => office.patch<Task>(`/tasks/${taskId}`, edits),
    reopen: (plan = {}) => office.post<Task>(`/tasks/${taskId}/reopen`, plan),
    async complete(at?: string, data = {}, driver = first.driver) {
      await driver.does('photo.add', { ...photoOf('task', taskId), ...data }, at);
      await driver.does('signature.add', { ...signatureFor(taskId), ...data }, at);
      await driver.does('task.complete', { taskId, ...data }, at);
    },
  };
}
