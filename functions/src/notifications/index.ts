import { getFirestore } from 'firebase-admin/firestore';

import { deviceTokenSchema } from '@/lib/domain/notifications';

import { defineUserCallable } from '../shared/callable';
import { getDocument, runTransaction } from '../shared/firestore';

const NO_TOKEN = { pushToken: null, pushPlatform: null };

/** Takes the token from its previous account, whose pushes would otherwise reach this phone. */
const registerPushToken = defineUserCallable(deviceTokenSchema, ({ token, platform }, { user }) =>
  runTransaction(async (transaction) => {
    const ownerQuery = getFirestore().collection('users').where('pushToken', '==', token).limit(1);
    const [owner] = (await transaction.get(ownerQuery)).docs;
    if (owner && owner.id !== user.id) transaction.update(owner.ref, NO_TOKEN);
    transaction.update(getDocument(user.documentPath), {
      pushToken: token,
      pushPlatform: platform,
    });
  }),
);

/** Leaves a different token alone: it belongs to the user's other phone. */
const unregisterPushToken = defineUserCallable(deviceTokenSchema, ({ token }, { user }) =>
  runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getDocument(user.documentPath));
    if (snapshot.get('pushToken') === token) transaction.update(snapshot.ref, NO_TOKEN);
  }),
);

export function createNotificationFunctions() {
  return { registerPushToken, unregisterPushToken };
}
