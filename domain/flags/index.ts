import { TASK_FLAGS } from './tasks';
import { UPLOAD_FLAGS } from './upload';
import { WEIGHING_FLAGS } from './weighing';
import { WORKDAY_FLAGS } from './workday';

/** What each flag tells the office. */
export const FLAG_MEANINGS = {
  ...UPLOAD_FLAGS,
  ...WORKDAY_FLAGS,
  ...TASK_FLAGS,
  ...WEIGHING_FLAGS,
};

export type FlagName = keyof typeof FLAG_MEANINGS;
