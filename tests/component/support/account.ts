/** A `prepare` function whose callable `name` resolves with each of `results` in turn. */
export function stubCallable(name, ...results) {
  return ({ database }) => {
    database.callables[name] = jest.fn(() => results.shift());
  };
}

/** Gives the user an archive, `old`, with Sora. */
export function seedArchive(database, fields = {}) {
  database.setDocument('users/me', { archivedCoupleIds: ['old'] });
  database.setDocument('couples/old', {
    memberA: 'me',
    memberB: 'former',
    memberIds: ['me', 'former'],
    profiles: { former: { displayName: 'Sora', avatarPath: null, timeZone: 'UTC' } },
    startDate: '2024-05-01',
    status: 'unlinked',
    purgeAt: new Date(2099, 1, 9, 12).getTime(),
    ...fields,
  });
}
