export const TEST_PASSWORD = 'twofold-demo';

export const testLogins = {
  mina: { email: 'mina@example.test', displayName: 'Mina', description: 'linked with Jun' },
  jun: { email: 'jun@example.test', displayName: 'Jun', description: 'linked with Mina' },
  alex: { email: 'alex@example.test', displayName: 'Alex', description: 'not linked' },
  sam: { email: 'sam@example.test', displayName: 'Sam', description: 'not linked' },
};
