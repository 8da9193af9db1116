import { AuthError, type AuthService, type AuthUser, type SignInCredential } from '@/services/auth';

/** Accounts for tests that run without the Auth emulator. It tracks one current user. */
export function createMemoryAuth(): AuthService {
  const accounts = new Map<string, { user: AuthUser; password?: string }>();
  const deletedUids = new Set<string>();
  let currentUser: AuthUser | null = null;

  function addAccount(email: string, provider: AuthUser['provider'], password?: string): AuthUser {
    const user = { uid: `user-${accounts.size + deletedUids.size + 1}`, email, provider };
    accounts.set(email, { user, password });
    return user;
  }

  function verifyCredential(credential: SignInCredential): AuthUser {
    if (credential.provider !== 'password') {
      const email = `${credential.provider}@example.com`;
      return accounts.get(email)?.user ?? addAccount(email, credential.provider);
    }
    const account = accounts.get(credential.email);
    if (account?.password !== credential.password) {
      throw new AuthError('invalidCredential', `No account matches ${credential.email}`);
    }
    return account.user;
  }

  return {
    async signUp(email, password) {
      if (accounts.has(email)) throw new AuthError('emailInUse', `${email} has an account`);
      currentUser = addAccount(email, 'password', password);
      return currentUser;
    },
    async signIn(credential) {
      currentUser = verifyCredential(credential);
      return currentUser;
    },
    async reauthenticate(uid, credential) {
      const user = verifyCredential(credential);
      if (user.uid !== uid) throw new AuthError('userMismatch', `${user.uid} is not ${uid}`);
      currentUser = user;
    },
    async sendPasswordReset() {},
    async signOut() {
      currentUser = null;
    },
    async revokeAppleAuthorization() {},
    async deleteAccount() {
      if (!currentUser?.email) throw new AuthError('recentSignInRequired', 'currentUser is null');
      accounts.delete(currentUser.email);
      deletedUids.add(currentUser.uid);
    },
    resumeAccountDeletion: async (uid) => deletedUids.has(uid),
  };
}
