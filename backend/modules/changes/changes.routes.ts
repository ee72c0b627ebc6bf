import { uploadRoute } from '../../core/route';
import { applyChanges } from './changes.service';
import { changesAnswer, documentedBatch, uncheckedBatch } from './changes.validation';

export const changeRoutes = [
  uploadRoute('POST /v1/changes', {
    summary: 'Apply what a driver did, in order and each id once',
    body: uncheckedBatch,
    documentedBody: documentedBatch,
    answer: changesAnswer,
    handle: applyChanges,
  }),
];
