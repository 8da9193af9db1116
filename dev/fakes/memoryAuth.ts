import { type AuthService, type AuthUser, type SignInCredential } from '@/services/auth';
import { RemoteError } from '@/services/RemoteError';

type MemoryAuth = AuthService & {
  /** The verification and address change emails, oldest first. */
  sentEmails: { recipient: string; openLink(): void }[];
};

/** Accounts for tests that run without the Auth emulator. It tracks one current user. */
export function createMemoryAuth(): MemoryAuth {
  const accounts = new Map<string, { user: AuthUser; password?: string }>();
  const deletedUids = new Set<string>();
  const sentEmails: MemoryAuth['sentEmails'] = [];
  let currentUser: AuthUser | null = null;

  function getAccount(uid: string | undefined) {
    const entry = [...accounts].find(([, { user }]) => user.uid === uid);
    if (!entry) throw new RemoteError('unauthenticated', `No account has the uid ${uid}`);
    return { email: entry[0], ...entry[1] };
  }

  async function sendLink(newEmail?: string): Promise<void> {
    const { email, user, password } = getAccount(currentUser?.uid);
    const recipient = newEmail ?? email;
    function openLink(): void {
      accounts.delete(email);
      const verifiedUser = { ...user, email: recipient, isEmailVerified: true };
      accounts.set(recipient, { user: verifiedUser, password });
    }
    sentEmails.push({ recipient, openLink });
  }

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
      throw new RemoteError('invalidCredential', `No account matches ${credential.email}`);
    }
    return account.user;
  }

  return {
    async signUp(email, password) {
      if (accounts.has(email)) throw new RemoteError('emailInUse', `${email} has an account`);
      currentUser = addAccount(email, 'password', password);
      return currentUser;
    },
    async signIn(credential) {
      currentUser = verifyCredential(credential);
      return currentUser;
    },
    async reauthenticate(uid, credential) {
      const user = verifyCredential(credential);
      if (user.uid !== uid) throw new RemoteError('userMismatch', `${user.uid} is not ${uid}`);
      currentUser = user;
      return user;
    },
    async sendPasswordReset() {},
    sentEmails,
    sendVerificationEmail: () => sendLink(),
    sendEmailChangeLink: sendLink,
    async readEmailStatus(uid) {
      const { email, user } = getAccount(uid);
      return { email, isEmailVerified: user.isEmailVerified };
    },
    async signOut() {
      currentUser = null;
    },
    async revokeAppleAuthorization() {},
    async deleteAccount() {
      const { email, user } = getAccount(currentUser?.uid);
      accounts.delete(email);
      deletedUids.add(user.uid);
    },
    resumeAccountDeletion: async (uid) => deletedUids.has(uid),
  };
}
