import type { PhoneError } from '../../domain/records/diagnostics';
import type { Vehicle } from '../../domain/records';
import type { LeftWork } from '../../domain/refusedWork';
import type { Instant } from '../../domain/time';
import type {
  AddressSuggestion,
  ChangesAnswer,
  ChangesRequest,
  FixesAnswer,
  FixesRequest,
  PasswordChange,
  SignInAnswer,
  SignInRequest,
  SyncPage,
  WireError,
} from '../../domain/wire';

/** Each call resolves only with a well-formed answer from our API, and rejects with `ApiFailure`. */
export interface Api {
  readTime(): Promise<{ serverTime: Instant; databaseId: string }>;
  signIn(request: SignInRequest): Promise<SignInAnswer>;
  signOut(token: string): Promise<void>;
  changePassword(token: string, change: PasswordChange): Promise<void>;
  sendChanges(token: string, request: ChangesRequest): Promise<ChangesAnswer>;
  sendFixes(token: string, request: FixesRequest): Promise<FixesAnswer>;
  sendPhotoFile(token: string, photoId: string, jpeg: Uint8Array): Promise<void>;
  sendErrors(token: string, errors: PhoneError[]): Promise<void>;
  leaveWork(token: string, work: LeftWork, jpeg: Uint8Array | null): Promise<void>;
  pull(token: string, cursor: string | null): Promise<SyncPage>;
  findAddresses(token: string, text: string): Promise<AddressSuggestion[]>;
  findVehicle(
    token: string,
    query: { id: string } | { nfcTagUid: string },
  ): Promise<Vehicle | null>;
  /** Makes every request that is under way fail at once. */
  abortRequests(): void;
  /** What an image view needs to fetch a photo's `remoteUrl`. */
  photoSource(token: string, remoteUrl: string): { uri: string; headers: Record<string, string> };
}

export type ApiFailureKind =
  /** No answer, or one that did not come from our API. */
  | 'unreachable'
  | 'server_trouble'
  | 'unauthorised'
  | 'throttled'
  | 'too_large'
  | 'outdated'
  | 'restored'
  | 'refused';

export class ApiFailure extends Error {
  readonly code: string;

  constructor(
    readonly kind: ApiFailureKind,
    error: WireError = { code: kind, message: 'The server did not take this.' },
    readonly retryAfterMs = 0,
  ) {
    super(error.message);
    this.code = error.code;
  }
}
