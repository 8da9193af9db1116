export type RemoteErrorKind =
  /** No connection, a timeout or a server fault. The request may or may not have been applied. */
  | 'unavailable'
  /** The sign-in has expired or was revoked. */
  | 'unauthenticated'
  | 'rateLimited'
  /** The server refused the request; repeating it unchanged fails again. */
  | 'rejected';

/** The error with which every Firestore and Cloud Functions service rejects. */
export class RemoteError extends Error {
  readonly kind: RemoteErrorKind;

  constructor(kind: RemoteErrorKind, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'RemoteError';
    this.kind = kind;
  }
}
