import { sharedText } from '@/constants/text';
import { BackendError } from '@/lib/domain/errors';

/** Without a network, Firestore Lite fails as `unknown` and a callable as `internal`. */
const TRANSIENT_CODES = new Set([
  'aborted',
  'cancelled',
  'deadline-exceeded',
  'internal',
  'network-request-failed',
  'resource-exhausted',
  'unauthenticated',
  'unavailable',
  'unknown',
]);

/** Converts a Firebase SDK error. A function's own refusal carries `details.userMessage`. */
export function toBackendError(error: unknown, refusalMessage: string): BackendError {
  if (error instanceof BackendError) return error;
  const { code = 'unknown', details } = error as {
    code?: string;
    details?: { userMessage?: string };
  };
  const shortCode = String(code).replace(/^\w+\//, '');
  const isTransient = !details?.userMessage && TRANSIENT_CODES.has(shortCode);
  const userMessage =
    details?.userMessage ?? (isTransient ? sharedText.needsConnection : refusalMessage);
  return new BackendError(shortCode, isTransient, userMessage, { cause: error });
}
