import type { ChangeHandler } from '../changes/changes.handler';

export const reportTracking: ChangeHandler<'tracking.report'> = async () => {};
