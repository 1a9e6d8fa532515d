import { listRecordedPushes } from '@/dev/fakes/fakePushSender';
import { seedCouple, seedUser } from '@/dev/seed/accounts';
import { createMessageFields } from '@/dev/seed/chat';
import { seedRecords } from '@/dev/seed/records';
import { getCoupleCollection, getDocument } from '@/functions/src/shared/firestore';
import { notifyPartner } from '@/functions/src/shared/notifyPartner';
import { getUserPath } from '@/lib/domain/paths';
import { callMarkMessagesRead } from '@/lib/firestore/chat';
import { connectAs } from '@/tests/support/clients';
import { waitUntil } from '@/tests/support/waitUntil';

function seedUnreadMessages(coupleId, sender, contents) {
  const messages = contents.map((content) =>
    createMessageFields(coupleId, sender.id, { body: 'Hello', readAt: null, ...content }),
  );
  return seedRecords(coupleId, 'messages', messages);
}

async function listUnreadTimes(coupleId) {
  const { docs } = await getCoupleCollection(coupleId, 'messages')
    .where('readAt', '==', null)
    .get();
  return docs.map((document) => document.get('sentAt').toMillis());
}

const waitForPushes = (user, expected) =>
  waitUntil(async () => expect(await listRecordedPushes(user.id)).toEqual(expected));

describe('pushes', () => {
  test('a message sends the partner a push that opens the chat', async () => {
    const { coupleId, first, second } = await seedCouple();
    await seedUnreadMessages(coupleId, first, [{ body: 'Noodles?' }]);
    await waitForPushes(second, [{ title: 'Mina', body: 'Noodles?', route: '/chat' }]);
  });

  test('a call message sends no push', async () => {
    const { coupleId, first, second } = await seedCouple();
    await seedUnreadMessages(coupleId, first, [{ kind: 'missed_call', body: null }]);
    await seedUnreadMessages(coupleId, first, [{ kind: 'image', body: null }]);
    await waitForPushes(second, [{ title: 'Mina', body: 'Sent a photo', route: '/chat' }]);
  });

  test('a user who turned message notifications off gets no push', async () => {
    const { coupleId, first, second } = await seedCouple();
    await getDocument(getUserPath(second.id)).update({ notifyMessages: false });
    await seedUnreadMessages(coupleId, first, [{}]);

    // The reply's push shows that the earlier event has been handled.
    await seedUnreadMessages(coupleId, second, [{ body: 'Reply' }]);
    await waitForPushes(first, [{ title: 'Jun', body: 'Reply', route: '/chat' }]);

    expect(await listRecordedPushes(second.id)).toEqual([]);
  });

  test('an event that is delivered again sends no second push', async () => {
    const { coupleId, first, second } = await seedCouple();
    const [recordPath] = await seedUnreadMessages(coupleId, first, [{}]);
    await waitForPushes(second, [expect.anything()]);
    const send = jest.fn();

    await notifyPartner(
      { send },
      {
        coupleId,
        recordPath,
        senderId: first.id,
        preference: 'notifyMessages',
        body: '',
        route: '',
      },
    );

    expect(send).not.toHaveBeenCalled();
  });
});

describe('markMessagesRead', () => {
  test('leaves a message that arrived after the last one seen unread', async () => {
    const { coupleId, first, second } = await seedCouple();
    await seedUnreadMessages(coupleId, first, [{ sentAt: 1 }, { sentAt: 2 }, { sentAt: 3 }]);
    await callMarkMessagesRead(await connectAs(second), { coupleId, lastSeenAt: 2 });
    expect(await listUnreadTimes(coupleId)).toEqual([3]);
  });

  test("leaves the caller's own messages unread", async () => {
    const { coupleId, first } = await seedCouple();
    await seedUnreadMessages(coupleId, first, [{ sentAt: 1 }]);
    await callMarkMessagesRead(await connectAs(first), { coupleId, lastSeenAt: 2 });
    expect(await listUnreadTimes(coupleId)).toEqual([1]);
  });

  test('keeps the time of the first reading', async () => {
    const { coupleId, first, second } = await seedCouple();
    const [path] = await seedUnreadMessages(coupleId, first, [{ sentAt: 1, readAt: 5 }]);
    await callMarkMessagesRead(await connectAs(second), { coupleId, lastSeenAt: 9 });
    expect((await getDocument(path).get()).get('readAt').toMillis()).toBe(5);
  });

  test('marks more messages than one page holds', async () => {
    const { coupleId, first, second } = await seedCouple();
    // Call messages send no pushes, which would delay the other tests' triggers.
    await seedUnreadMessages(coupleId, first, Array(201).fill({ kind: 'missed_call', sentAt: 1 }));
    await callMarkMessagesRead(await connectAs(second), { coupleId, lastSeenAt: 1 });
    expect(await listUnreadTimes(coupleId)).toEqual([]);
  });

  test('refuses an outsider', async () => {
    const { coupleId } = await seedCouple();
    const outsider = await connectAs(await seedUser());
    await expect(callMarkMessagesRead(outsider, { coupleId, lastSeenAt: 1 })).rejects.toMatchObject(
      {
        code: 'permission-denied',
      },
    );
  });
});
