import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

import { seedUser } from '@/dev/seed/accounts';
import { createGatewayPushSender } from '@/functions/src/services/pushSender';
import { getDocument } from '@/functions/src/shared/firestore';
import { getUserPath } from '@/lib/domain/paths';

let requests;
let reply;

const gateway = createServer(async (request, response) => {
  requests.push({
    method: request.method,
    url: request.url,
    authorization: request.headers.authorization,
    body: await json(request),
  });
  if (reply) response.writeHead(reply.status).end(JSON.stringify(reply.body));
});

beforeAll(() => once(gateway.listen(0, '127.0.0.1'), 'listening'));

beforeEach(() => {
  requests = [];
  reply = { status: 200, body: { counts: 1, logs: [], success: 'ok' } };
});

afterAll(() => {
  gateway.closeAllConnections();
  gateway.close();
});

async function sendPush(pushPlatform) {
  const { id } = await seedUser();
  await getDocument(getUserPath(id)).update({ pushPlatform, pushToken: pushPlatform && 'token' });
  const url = `http://127.0.0.1:${(gateway.address() as AddressInfo).port}/`;
  const sender = createGatewayPushSender({ url, key: 'secret', iosTopic: 'app.twofold' });
  await sender.send(id, 'Mina', '<b>&"x"', '/chat');
}

function createExpectedRequest(fields) {
  const notification = { tokens: ['token'], title: 'Mina', message: '<b>&"x"', ...fields };
  return {
    method: 'POST',
    url: '/api/push',
    authorization: 'Bearer secret',
    body: { notifications: [notification] },
  };
}

test('an iOS push names the topic and nests its route under body', async () => {
  await sendPush('ios');
  const data = { body: { route: '/chat' } };
  expect(requests).toEqual([
    createExpectedRequest({ platform: 1, topic: 'app.twofold', sound: 'default', data }),
  ]);
});

test('an Android push names the channel and no topic', async () => {
  await sendPush('android');
  const android = {
    priority: 'high',
    notification: { channel_id: 'partner', tag: expect.stringMatching(/^\/chat#/) },
  };
  expect(requests).toEqual([
    createExpectedRequest({ platform: 2, android, data: { route: '/chat' } }),
  ]);
});

test('a user without a token causes no request', async () => {
  await sendPush(null);
  expect(requests).toEqual([]);
});

test('an error status rejects', async () => {
  reply = { status: 503, body: {} };
  await expect(sendPush('ios')).rejects.toThrow('status 503');
});

test('a refusal inside a successful reply rejects with its reason', async () => {
  reply.body.logs = [{ type: 'failed-push', error: 'BadDeviceToken' }];
  await expect(sendPush('ios')).rejects.toThrow('BadDeviceToken');
});

test('a gateway that never replies times out', async () => {
  reply = null;
  await expect(sendPush('ios')).rejects.toMatchObject({ name: 'TimeoutError' });
});
