import {
  HttpsError,
  onCall,
  type CallableOptions,
  type CallableRequest,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import { z } from 'zod';

import { getUserPath } from '@/lib/domain/paths';
import type { Couple, User } from '@/types/account';

import { readActiveCouple, readRecord } from './firestore';

const MAX_REQUEST_BYTES = 16_384;

/** A final answer: the app shows `userMessage`, and the outbox does not retry. */
export function createRefusal(code: FunctionsErrorCode, userMessage: string): HttpsError {
  return new HttpsError(code, `Request refused with code "${code}"`, { userMessage });
}

function parseInput<Input>(schema: z.ZodType<Input>, request: CallableRequest): Input {
  if (request.rawRequest.rawBody.length > MAX_REQUEST_BYTES) {
    throw createRefusal('invalid-argument', "That's too much to send at once.");
  }
  const result = schema.safeParse(request.data);
  if (result.success) return result.data;
  const userMessage = result.error.issues[0]?.message;
  throw new HttpsError('invalid-argument', z.prettifyError(result.error), { userMessage });
}

export function requireAuth({ auth }: CallableRequest) {
  // Without `userMessage` the outbox retries, which is right while a token is being refreshed.
  if (!auth) throw new HttpsError('unauthenticated', 'The request has no ID token');
  return auth;
}

/** A deleted or revoked user's ID token stays valid for up to an hour, so this checks the profile. */
async function requireUser(request: CallableRequest): Promise<User> {
  const { uid, token } = requireAuth(request);
  const user = await readRecord<User>(getUserPath(uid));
  if (!user || token.auth_time < user.minimumAuthTime) {
    throw createRefusal('permission-denied', 'Your sign-in has ended. Sign in again to continue.');
  }
  return user;
}

export function createUnlinkedRefusal(): HttpsError {
  return createRefusal('permission-denied', "You're no longer linked with this partner.");
}

/** A callable that needs no profile. `handler` gets input that `schema` has parsed. */
export function definePublicCallable<Input, Output>(
  schema: z.ZodType<Input>,
  handler: (input: Input, request: CallableRequest) => Promise<Output>,
  options: CallableOptions = {},
) {
  return onCall(options, (request) => handler(parseInput(schema, request), request));
}

/** A callable for a signed-in user with a profile. */
export function defineUserCallable<Input, Output>(
  schema: z.ZodType<Input>,
  handler: (input: Input, caller: { user: User; request: CallableRequest }) => Promise<Output>,
  options: CallableOptions = {},
) {
  return onCall(options, async (request) => {
    const user = await requireUser(request);
    return handler(parseInput(schema, request), { user, request });
  });
}

/** A callable for a member of the active couple that `input.coupleId` names. */
export function defineCoupleCallable<Input extends { coupleId: string }, Output>(
  schema: z.ZodType<Input>,
  handler: (input: Input, caller: { user: User; couple: Couple }) => Promise<Output>,
  options: CallableOptions = {},
) {
  return defineUserCallable(
    schema,
    async (input, { user }) => {
      const couple = await readActiveCouple(input.coupleId);
      if (!couple?.memberIds.includes(user.id)) throw createUnlinkedRefusal();
      return handler(input, { user, couple });
    },
    options,
  );
}
