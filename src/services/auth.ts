import type { ComponentType } from 'react';

export type SocialProvider = 'google' | 'apple';

export const PROVIDER_NAMES: Record<SocialProvider, string> = { google: 'Google', apple: 'Apple' };

type EmailStatus = { email: string | null; isEmailVerified?: boolean };

export type AuthUser = EmailStatus & { uid: string; provider: 'password' | SocialProvider };

/** A single-use code that Apple issued to the app `bundleId`. It expires after five minutes. */
export type AppleAuthorization = { code: string; bundleId: string };

export type SocialCredential = {
  provider: SocialProvider;
  idToken: string;
  rawNonce?: string;
  appleAuthorization?: AppleAuthorization;
};

export type SignInCredential =
  { provider: 'password'; email: string; password: string } | SocialCredential;

/** Every method has a timeout and rejects only with `RemoteError`. */
export type AuthService = {
  signUp(email: string, password: string): Promise<AuthUser>;
  signIn(credential: SignInCredential): Promise<AuthUser>;
  /** Renews the sign-in of `uid`, even if it has expired. Never signs in another user. */
  reauthenticate(uid: string, credential: SignInCredential): Promise<AuthUser>;
  /** Also resolves if `email` has no account. */
  sendPasswordReset(email: string): Promise<void>;
  sendVerificationEmail(): Promise<void>;
  /**
   * Opening the link makes `newEmail` the current user's address and expires every sign-in. Can
   * also resolve if `newEmail` has an account. Requires a recent sign-in.
   */
  sendEmailChangeLink(newEmail: string): Promise<void>;
  /** Asks the server for the current user's address. Rejects if that user is not `uid`. */
  readEmailStatus(uid: string): Promise<EmailStatus>;
  signOut(): Promise<void>;
  /** Disconnects the app from the current user's Apple Account. */
  revokeAppleAuthorization(authorization: AppleAuthorization): Promise<void>;
  /** Deletes the current user's server data and login. Requires a recent sign-in. */
  deleteAccount(): Promise<void>;
  /**
   * Completes a deletion of `uid` that the server has accepted, and resolves to false if there is
   * none. Requires no sign-in, because the login may already be deleted.
   */
  resumeAccountDeletion(uid: string): Promise<boolean>;
};

export type SocialSignIn = {
  /** Shows the provider's sign-in prompt. Resolves to null if the user cancels. */
  requestCredential(provider: SocialProvider): Promise<SocialCredential | null>;
};

export type SignInButtonProps = { provider: SocialProvider; isDark: boolean; onPress(): void };

/** The provider's own button, which follows its brand rules. */
export type SignInButton = ComponentType<SignInButtonProps>;
