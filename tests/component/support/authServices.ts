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
    sendPasswordReset: jest.fn(async () => undefined),
    signOut: jest.fn(async () => notify(null)),
  };
}
