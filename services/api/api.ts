import type { Instant } from '../../domain/time';
import type {
  AddressSuggestion,
  ChangesAnswer,
  ChangesRequest,
  FixesAnswer,
  FixesRequest,
  SignInAnswer,
  SignInRequest,
  SyncPage,
  WireError,
} from '../../domain/wire';

/** Each call resolves only with a well-formed answer from our API, and rejects with `ApiFailure`. */
export interface Api {
  readTime(): Promise<{ serverTime: Instant }>;
  signIn(request: SignInRequest): Promise<SignInAnswer>;
  signOut(token: string): Promise<void>;
  sendChanges(token: string, request: ChangesRequest): Promise<ChangesAnswer>;
  sendFixes(token: string, request: FixesRequest): Promise<FixesAnswer>;
  sendPhotoFile(token: string, photoId: string, jpeg: Uint8Array): Promise<void>;
  pull(token: string, cursor: string | null): Promise<SyncPage>;
  findAddresses(token: string, text: string): Promise<AddressSuggestion[]>;
  /** What an image view needs to fetch a photo's `remoteUrl`. */
  photoSource(token: string, remoteUrl: string): { uri: string; headers: Record<string, string> };
}

export type ApiFailureKind =
  /** No answer, or one that did not come from our API. */
  'unreachable' | 'server_trouble' | 'unauthorised' | 'throttled' | 'too_large' | 'refused';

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
