import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

import { createChatCompletionsAnalyzer } from '@/functions/src/services/mealAnalyzer';

const input = {
  jpegBytes: Uint8Array.of(0xff, 0xd8, 0xff),
  mealType: 'lunch',
  note: 'Half the rice',
  otherMeals: [{ mealType: 'breakfast' }],
  workouts: [{ type: 'run', durationMin: 32, distanceKm: 5.2 }],
};
const analysis = {
  dishes: ['Bibimbap'],
  kcal: 610,
  proteinG: 24,
  carbsG: 86,
  fatG: 18,
  coaching: 'Lots of vegetables.',
};

let server, origin, requests, respond;

beforeEach(async () => {
  requests = [];
  respondWithContent(createReply());
  server = createServer(async (request, response) => {
    requests.push({ path: request.url, headers: request.headers, body: await json(request) });
    respond(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  origin = `http://127.0.0.1:${server.address().port}`;
});

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

function createReply(overrides = {}) {
  return JSON.stringify({ hasFood: true, ...analysis, ...overrides });
}

function respondWithContent(content, finishReason = 'stop') {
  const choices = [{ finish_reason: finishReason, message: { role: 'assistant', content } }];
  respond = (response) => response.end(JSON.stringify({ choices }));
}

function analyzeMeal({ path = '/v1', key = undefined, timeoutMs = 10_000 } = {}) {
  const analyzer = createChatCompletionsAnalyzer({ url: origin + path, model: 'vision', key });
  return analyzer.analyze(input, AbortSignal.timeout(timeoutMs));
}

describe('the request', () => {
  test.each(['/v1', '/v1/', '/v1/chat/completions'])(
    'reaches the endpoint from %s',
    async (path) => {
      await analyzeMeal({ path });
      expect(requests[0].path).toBe('/v1/chat/completions');
    },
  );

  test('names the model and the reply schema', async () => {
    await analyzeMeal();
    expect(requests[0].body).toMatchObject({
      model: 'vision',
      response_format: { type: 'json_schema', json_schema: { schema: { type: 'object' } } },
    });
  });

  test('carries the photo as a data URL', async () => {
    await analyzeMeal();
    expect(requests[0].body.messages[1].content).toContainEqual({
      type: 'image_url',
      image_url: { url: 'data:image/jpeg;base64,/9j/' },
    });
  });

  test("carries the note and the day's records as JSON data", async () => {
    await analyzeMeal();
    const [{ text }] = requests[0].body.messages[1].content;
    expect(JSON.parse(text)).toEqual({ ...input, jpegBytes: undefined });
  });

  test.each([
    ['secret', 'Bearer secret'],
    [undefined, undefined],
  ])('with key %s has authorization %s', async (key, expectedHeader) => {
    await analyzeMeal({ key });
    expect(requests[0].headers.authorization).toBe(expectedHeader);
  });

  test('does not follow a redirect', async () => {
    respond = (response) => response.writeHead(307, { Location: '/moved' }).end();
    await expect(analyzeMeal()).rejects.toThrow();
    expect(requests).toHaveLength(1);
  });
});

describe('an accepted reply', () => {
  test.each([
    ['plain JSON', createReply()],
    ['a Markdown fence', `Here you go:\n\`\`\`json\n${createReply()}\n\`\`\``],
    ['fractional numbers', createReply({ proteinG: 23.6 })],
    ['an extra field', createReply({ confidence: 0.8 })],
  ])('with %s gives the analysis', async (_, content) => {
    respondWithContent(content);
    expect(await analyzeMeal()).toEqual(analysis);
  });

  test('without food gives no analysis', async () => {
    respondWithContent(createReply({ hasFood: false }));
    expect(await analyzeMeal()).toBeNull();
  });
});

describe('a rejected reply', () => {
  test.each([
    ['prose', 'That looks tasty!', /no JSON object/],
    ['a missing field', createReply({ fatG: undefined }), /fatG/],
    ['a number as text', createReply({ kcal: 'about 600' }), /kcal/],
    ['negative grams', createReply({ carbsG: -5 }), /carbsG/],
    ['impossible calories', createReply({ kcal: 61_000 }), /kcal/],
    ['oversized coaching', createReply({ coaching: 'x'.repeat(601) }), /coaching/],
    ['food but no dishes', createReply({ dishes: [] }), /empty dishes/],
  ])('with %s names the cause', async (_, content, expectedError) => {
    respondWithContent(content);
    await expect(analyzeMeal()).rejects.toThrow(expectedError);
  });

  test('was truncated at the token limit', async () => {
    respondWithContent(createReply(), 'length');
    await expect(analyzeMeal()).rejects.toThrow(/truncated/);
  });

  test('has a body that is not a completion', async () => {
    respond = (response) => response.end('{"choices":[]}');
    await expect(analyzeMeal()).rejects.toThrow(/choices/);
  });

  test.each([429, 500])('has HTTP status %i', async (status) => {
    respond = (response) => response.writeHead(status).end('<html>Busy</html>');
    await expect(analyzeMeal()).rejects.toThrow(`HTTP status ${status}`);
  });

  test.each([
    ['never starts', () => {}],
    ['never ends', (response) => response.write('{"choices":')],
  ])('%s, and the signal aborts it', async (_, handleResponse) => {
    respond = handleResponse;
    await expect(analyzeMeal({ timeoutMs: 200 })).rejects.toMatchObject({ name: 'TimeoutError' });
  });
});
