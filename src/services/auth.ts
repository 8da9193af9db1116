export type SocialProvider = 'google' | 'apple';

export type AuthUser = {
  uid: string;
  email: string | null;
  provider: 'password' | SocialProvider;
};

export type SocialCredential = { provider: SocialProvider; idToken: string; rawNonce?: string };

export type SignInCredential =
  { provider: 'password'; email: string; password: string } | SocialCredential;

export type AuthService = {
  signUp(email: string, password: string): Promise<AuthUser>;
  signIn(credential: SignInCredential): Promise<AuthUser>;
  /** Renews the sign-in of the current user. Rejects if `credential` belongs to another user. */
  reauthenticate(credential: SignInCredential): Promise<void>;
  sendPasswordReset(email: string): Promise<void>;
  signOut(): Promise<void>;
  /** Deletes the current user's server data and login. Requires a recent sign-in. */
  deleteAccount(): Promise<void>;
};

export type SocialSignIn = {
  /** Shows the provider's sign-in prompt. Resolves to null if the user cancels. */
  requestCredential(provider: SocialProvider): Promise<SocialCredential | null>;
};
