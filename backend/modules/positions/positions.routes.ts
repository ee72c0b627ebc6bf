import type { Context } from '../../core/context';
import { type Route, uploadRoute } from '../../core/route';
import { createFixIntake } from './positions.service';
import { documentedFixes, fixesAnswer, uncheckedFixes } from './positions.validation';

export const positionRoutes = (context: Context): Route[] => [
  uploadRoute('POST /v1/fixes', {
    summary: "Store a session's position fixes, each time once",
    body: uncheckedFixes,
    documentedBody: documentedFixes,
    answer: fixesAnswer,
    handle: createFixIntake(context),
  }),
];
