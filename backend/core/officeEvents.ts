import type { Write } from './companyWrite';
import type { OfficeChangeKind } from './live';

/** Sends `office:changed` for each record, once the write has committed. */
export const tellOffice = (write: Write, kind: OfficeChangeKind, ...ids: string[]) =>
  write.announce((live) => live.changesToOffice(write.companyId, kind, ids));
