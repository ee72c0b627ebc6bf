import type { RecordState } from '../../stores/recordStore';
import type { Toast } from '../../stores/toastStore';

/** Compares the records before and after a pull, for something that the driver should hear. */
export type NewsCheck = (before: RecordState, after: RecordState) => Toast | null;
