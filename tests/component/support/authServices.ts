export function createTestAuth(isSignedIn) {
  let notify = (_user) => {};
  return {
    observeUser(onChange) {
      notify = onChange;
      onChange(isSignedIn ? { id: 'me', email: 'mina@example.test' } : null);
      return () => undefined;
    },
    signIn: jest.fn(async () => undefined),
    signUp: jest.fn(async () => undefined),
    signInWithToken: jest.fn(async () => notify({ id: 'me', email: 'mina@example.test' })),
    reauthenticate: jest.fn(async () => undefined),
    fetchSignInDetails: jest.fn(async () => ({
      isEmailVerified: true,
      hasPassword: true,
      signedInAt: 0,
    })),
    sendEmailVerification: jest.fn(async () => undefined),
    sendPasswordReset: jest.fn(async () => undefined),
    signOut: jest.fn(async () => notify(null)),
  };
}
