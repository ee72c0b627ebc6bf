import { where } from '../../domain/collections';
import { typedChipCode } from '../../domain/input/codes';
import { typedText } from '../../domain/input/text';
import { LIMITS } from '../../domain/limits';
import { signaturePath, type Stroke } from '../../domain/signature';
import { chipMatches } from '../../domain/tasks';
import { attachPhotos } from './photos';
import type { WorkContext } from './workContext';

export function createProofActions(context: WorkContext) {
  const { commit, device, records, task, whereabouts } = context;

  return {
    async addPhoto(taskId: string, photoId: string) {
      await commit(...attachPhotos(context, { parentType: 'task', parentId: taskId }, [photoId]));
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
        signerName,
        svgPath: signaturePath(strokes),
      };
      await commit({ type: 'signature.add', data });
    },

    async scanBin(taskId: string, code: string) {
      const chipCode = typedChipCode(code);
      const matched = chipMatches(task(taskId), chipCode);
      const earlier = where(
        records().binScans,
        (scan) => scan.taskId === taskId && scan.chipCode === chipCode,
      );
      const isRepeat = earlier.length > 0;
      const data = { scanId: device.newId(), taskId, chipCode, ...whereabouts.lately() };
      if (!isRepeat) await commit({ type: 'bin.scan', data });
      return { chipCode, matched, isRepeat };
    },
  };
}
