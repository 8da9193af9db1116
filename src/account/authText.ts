import type { AuthErrorKind, SocialProvider } from '@/services/auth';

export const PROVIDER_NAMES: Record<SocialProvider, string> = { google: 'Google', apple: 'Apple' };

export const AUTH_ERROR_MESSAGES: Record<Exclude<AuthErrorKind, 'unknown'>, string> = {
  unavailable: 'Saltmark can’t reach its server. Check your connection and try again.',
  invalidEmail: 'That email address doesn’t look right. Check it and try again.',
  invalidCredential: 'That email and password don’t match. Try again or reset your password.',
  emailInUse: 'That email already has an account. Sign in the way you did before.',
  weakPassword: 'That password is too easy to guess. Choose a longer one.',
  userDisabled: 'This account has been turned off and can’t sign in.',
  userMismatch: 'That’s a different account. Choose the one you use with Saltmark.',
  recentSignInRequired: 'Your sign-in couldn’t be confirmed. Please try again.',
  serverError: 'Saltmark’s server had a problem. Try again in a few minutes.',
  rateLimited: 'Too many tries. Wait a few minutes and try again.',
};
