import * as logger from 'firebase-functions/logger';

import type { PushConfiguration } from '../configuration';
import type { PushSender } from '../shared/notifyPartner';

export function createGatewayPushSender(_configuration: PushConfiguration | null): PushSender {
  return { send: async () => logger.info('PUSH_GATEWAY_URL is not set; no push was sent') };
}
