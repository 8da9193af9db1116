/** The reasons for which the sign-in service refuses what the user entered or chose. */
type CredentialErrorKind =
  | 'invalidEmail'
  /** The password is wrong, or the email has no account. */
  | 'invalidCredential'
  | 'emailInUse'
  | 'weakPassword'
  | 'userDisabled'
  /** The credential belongs to a user other than the expected one. */
  | 'userMismatch';

export type RemoteErrorKind =
  | CredentialErrorKind
  /** No connection, or a timeout. The request may or may not have been applied. */
  | 'unavailable'
  /** The sign-in has expired, was revoked, or is too old for this request. */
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

/** The error with which every service of the backend rejects. */
export class RemoteError extends Error {
  readonly kind: RemoteErrorKind;

  constructor(kind: RemoteErrorKind, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'RemoteError';
    this.kind = kind;
  }
}
