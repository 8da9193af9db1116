export type RemoteErrorKind =
  /** No connection, or a timeout. The request may or may not have been applied. */
  | 'unavailable'
  /** The sign-in has expired or was revoked. */
  | 'unauthenticated'
  | 'rateLimited'
  /** The account has reached its limit of stored photos. */
  | 'quotaExceeded'
  /** The server refused the request; repeating it unchanged fails again. */
  | 'rejected'
  /** The server was reached and failed, such as with HTTP 500. */
  | 'serverError'
  /** A fault in the app or in one of its libraries. */
  | 'unexpected';

/** The error with which every Firestore and Cloud Functions service rejects. */
export class RemoteError extends Error {
  readonly kind: RemoteErrorKind;

  constructor(kind: RemoteErrorKind, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'RemoteError';
    this.kind = kind;
  }
}
