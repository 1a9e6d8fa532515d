import { randomUUID } from 'node:crypto';

import { seedUser } from '@/dev/seed/accounts';
import { createRequestMagicLink } from '@/functions/src/account/magicLink';
import { previewInvite } from '@/functions/src/account/pairing';
import { getDocument } from '@/functions/src/shared/firestore';
import { hashToDocumentId } from '@/functions/src/shared/hash';
import { createEmail } from '@/tests/support/accounts';
import { findDocumentsContaining } from '@/tests/support/scanDatabase';

const createMailer = () => ({ sendMagicLink: jest.fn(async () => undefined) });

/** Each request has its own `clientAddress` by default, so that tests do not share that limit. */
function createRequest(data, clientAddress = randomUUID()) {
  return { data, rawRequest: { rawBody: '', get: () => clientAddress } };
}

function requestLink(mailer, email, clientAddress) {
  return createRequestMagicLink(mailer).run(createRequest({ email }, clientAddress));
}

function seedAttemptCount(key, count) {
  const expiresAt = new Date(Date.now() + 30 * 60_000);
  return getDocument(`rateLimits/${hashToDocumentId(key)}`).set({ count, expiresAt });
}

const RETRY_REFUSAL = {
  details: { userMessage: expect.stringMatching(/Try again in \d+ minutes/) },
};

test('a typed address is trimmed and lowercased', async () => {
  const mailer = createMailer();
  const email = createEmail();
  await requestLink(mailer, ` ${email.toUpperCase()} `);
  expect(mailer.sendMagicLink).toHaveBeenCalledWith(email, expect.stringMatching(/^[0-9a-f]{64}$/));
});

test('the reply does not reveal whether the address has an account', async () => {
  const { email } = await seedUser();
  expect(await requestLink(createMailer(), email)).toEqual(
    await requestLink(createMailer(), createEmail()),
  );
});

test('the sixth link to an address within an hour is refused', async () => {
  const mailer = createMailer();
  const email = createEmail();
  for (let count = 0; count < 5; count++) await requestLink(mailer, email);
  await expect(requestLink(mailer, email)).rejects.toMatchObject(RETRY_REFUSAL);
  expect(mailer.sendMagicLink).toHaveBeenCalledTimes(5);
});

test('the 51st link from an IP address within an hour is refused', async () => {
  const clientAddress = randomUUID();
  await seedAttemptCount(`magicLink:address:${clientAddress}`, 49);
  await requestLink(createMailer(), createEmail(), clientAddress);
  await expect(requestLink(createMailer(), createEmail(), clientAddress)).rejects.toMatchObject(
    RETRY_REFUSAL,
  );
});

test('the 51st wrong invite code from an IP address within an hour is refused', async () => {
  const clientAddress = randomUUID();
  await seedAttemptCount(`invite:address:${clientAddress}`, 49);
  const auth = { uid: (await seedUser()).id, token: { auth_time: 1 } };
  const request = { ...createRequest({ inviteCode: '222222' }, clientAddress), auth };
  await expect(previewInvite.run(request)).rejects.toMatchObject({ code: 'not-found' });
  await expect(previewInvite.run(request)).rejects.toMatchObject(RETRY_REFUSAL);
});

test('a failed delivery is reported and leaves no link', async () => {
  const email = createEmail();
  const mailer = { sendMagicLink: () => Promise.reject(new Error('SMTP connection refused')) };
  await expect(requestLink(mailer, email)).rejects.toMatchObject({ code: 'unavailable' });
  expect(await findDocumentsContaining(email)).toEqual([]);
});

test('without a mail server, the user is told to use a password', async () => {
  await expect(requestLink(null, createEmail())).rejects.toMatchObject({
    details: { userMessage: "Sign-in links aren't available. Use a password." },
  });
});
