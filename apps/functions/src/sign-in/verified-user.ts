import { FirebaseAuthError, type Auth } from 'firebase-admin/auth';

/** Returns the uid of the account with `email`, which the caller has just proved to own. */
export async function findOrCreateVerifiedUser(auth: Auth, email: string): Promise<string> {
  const user = await auth.getUserByEmail(email).catch((error: unknown) => {
    if (error instanceof FirebaseAuthError && error.code === 'auth/user-not-found') return null;
    throw error;
  });
  if (!user) return (await auth.createUser({ email, emailVerified: true })).uid;

  if (!user.emailVerified) {
    // Whoever registered `email` without verifying it must not keep access to the account.
    const providersToUnlink = user.providerData.map(({ providerId }) => providerId);
    await auth.updateUser(user.uid, { emailVerified: true, providersToUnlink });
    await auth.revokeRefreshTokens(user.uid);
  }
  return user.uid;
}
