import type { Action } from '../../domain/changes';
import { typedChipCode } from '../../domain/input/codes';
import { typedText } from '../../domain/input/text';
import { LIMITS } from '../../domain/limits';
import { Refusal } from '../../domain/refusal';
import { signaturePath, type Stroke } from '../../domain/signature';
import { attemptOf, chipMatches, isFinished, scansOf, tasksOfTheDay } from '../../domain/tasks';
import { attachPhotos } from './photos';
import { hereOnTask } from './taskActions';
import type { WorkContext } from './workContext';

export interface ChipRead {
  taskId: string;
  chipCode: string;
  matched: boolean;
  isRepeat: boolean;
}

export function createProofActions(context: WorkContext) {
  const { commit, device, records, task, workingDay } = context;

  function unfinished(taskId: string) {
    const current = task(taskId);
    if (isFinished(current))
      throw new Refusal('task_closed', `${current.customerName} is already finished.`);
    return current;
  }

  /** Reading one of a task's own chips also shows that the driver has arrived. */
  async function scanBin(taskId: string, code: string): Promise<ChipRead> {
    const [current, chipCode] = [unfinished(taskId), typedChipCode(code)];
    const here = hereOnTask(context, taskId);
    const isRepeat = scansOf(records(), current).some((scan) => scan.chipCode === chipCode);
    const actions: Action<'task.arrive' | 'bin.scan'>[] = [];
    if (current.status !== 'on_site' && current.expectedBinChips.includes(chipCode))
      actions.push({ type: 'task.arrive', data: here });
    if (!isRepeat)
      actions.push({ type: 'bin.scan', data: { ...here, scanId: device.newId(), chipCode } });
    if (actions.length > 0) await commit(...actions);
    return { taskId, chipCode, matched: chipMatches(current, chipCode), isRepeat };
  }

  return {
    async addPhoto(parentId: string, photoId: string) {
      const parent = { parentType: 'task', parentId, attempt: attemptOf(task(parentId)) } as const;
      await commit(...attachPhotos(context, parent, [photoId]));
    },

    async removePhoto(taskId: string, photoId: string) {
      await commit({ type: 'photo.remove', data: { taskId: unfinished(taskId).id, photoId } });
    },

    async addSignature(taskId: string, typedName: string, strokes: Stroke[]) {
      const signerName = typedText(typedName, {
        field: 'signerName',
        name: 'the signer’s name',
        max: LIMITS.name,
      });
      const data = {
        signatureId: device.newId(),
        taskId,
        attempt: attemptOf(task(taskId)),
        signerName,
        svgPath: signaturePath(strokes),
      };
      await commit({ type: 'signature.add', data });
    },

    scanBin,

    /** Scans a chip for the first open task of the day that expects it. */
    async scanBinOnRound(code: string) {
      const chipCode = typedChipCode(code);
      const { open, done } = tasksOfTheDay(records(), workingDay());
      const owner = [...open, ...done].find((each) => each.expectedBinChips.includes(chipCode));
      if (!owner) throw new Refusal('no_task', `None of today’s tasks expects bin ${chipCode}.`);
      return scanBin(owner.id, chipCode);
    },

    async removeScan(taskId: string, scanId: string) {
      await commit({ type: 'bin.remove', data: { taskId: unfinished(taskId).id, scanId } });
    },
  };
}
