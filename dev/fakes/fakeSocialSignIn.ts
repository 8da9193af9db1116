import type { SocialSignIn } from '@/services/auth';

/** The Auth emulator accepts an ID token that is plain JSON. */
export function createFakeSocialSignIn(subject: string): SocialSignIn {
  return {
    async requestCredential(provider) {
      const claims = {
        sub: subject,
        email: `${provider}-${subject}@example.com`,
        email_verified: true,
      };
      return { provider, idToken: JSON.stringify(claims) };
    },
  };
}
