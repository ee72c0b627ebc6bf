import { Refusal } from '../../domain/refusal';
import { SYNC_TROUBLES, type SyncTrouble } from '../../stores/syncStore';
import { ApiFailure, type ApiFailureKind } from '../api/api';
import { NOT_SAVED } from '../store/json';

const TROUBLE_BY_KIND: Partial<Record<ApiFailureKind, SyncTrouble>> = {
  unauthorised: 'needs_password',
  outdated: 'update_required',
  unreachable: 'no_answer',
};

export function troubleOf(error: unknown): SyncTrouble {
  if (error instanceof ApiFailure) return TROUBLE_BY_KIND[error.kind] ?? 'server';
  return error instanceof Refusal && error.code === NOT_SAVED ? 'phone_storage' : 'app_fault';
}

/** Only the phone itself can say that it is offline. A silent server proves nothing about that. */
export function worstTrouble(loops: { trouble: SyncTrouble | null }[], networkIsUp: boolean) {
  const troubles = [...loops.map((loop) => loop.trouble), networkIsUp ? null : 'offline'];
  return SYNC_TROUBLES.find((each) => troubles.includes(each)) ?? null;
}
