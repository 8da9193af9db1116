import type { AuthErrorKind, SocialProvider } from '@/services/auth';

export const PROVIDER_NAMES: Record<SocialProvider, string> = { google: 'Google', apple: 'Apple' };

/** The failures that the user can correct. `formatError` explains the others. */
export const AUTH_ERROR_MESSAGES: Partial<Record<AuthErrorKind, string>> = {
  invalidEmail: 'That email address doesn’t look right. Check it and try again.',
  invalidCredential: 'That email and password don’t match. Try again or reset your password.',
  emailInUse: 'That email already has an account. Sign in the way you did before.',
  weakPassword: 'That password is too easy to guess. Choose a longer one.',
  userDisabled: 'This account has been turned off and can’t sign in.',
  userMismatch: 'That’s a different account. Choose the one you use with Saltmark.',
  recentSignInRequired: 'Your sign-in couldn’t be confirmed. Please try again.',
  rateLimited: 'Too many tries. Wait a few minutes and try again.',
};
